import { type Collection, withFreeNames } from '#models/book/collection';
import type { StepKind } from '#models/storage/kept';
import type { Message } from '#models/text/message';
import type { ReplacedLibrary } from '#services/deleted/replaced-libraries';
import type { PlannedStep } from '#services/deleted/steps';

// What taking something back would do, and what becomes of the changes that were made since.

export const STEP_TITLES: Record<StepKind, string> = {
  merge: 'deleted.lastMerge',
  list: 'deleted.lastList',
  duplicates: 'deleted.lastDuplicates',
  collections: 'deleted.lastCollections',
};

const NOTHING_LOST: Message = { key: 'deleted.costNothing' };

function counted(key: string, count: number): Message[] {
  return count > 0 ? [{ key, params: { count } }] : [];
}

export function stepCost({ books, collections }: PlannedStep): Message[] {
  const staying = counted('deleted.costStaying', books.staying.length);
  return [
    { key: 'deleted.costIf' },
    ...counted('deleted.costLeaving', books.leaving.length),
    ...counted('deleted.costReverting', books.reverting.length),
    ...counted('deleted.costReturning', books.returning.length),
    ...counted('deleted.costCollections', collections.returning.length),
    staying[0] ?? NOTHING_LOST,
  ];
}

export function libraryCost({ books }: ReplacedLibrary, changes: number): Message[] {
  return [
    books === null
      ? { key: 'deleted.costUnreadable' }
      : { key: 'deleted.costLibrary', params: { count: books } },
    { key: 'deleted.costSwap' },
    ...counted('deleted.costChanges', changes),
  ];
}

/** Its size is unknown until the books have loaded. */
export function collectionCost(
  collection: Collection,
  others: readonly Collection[],
  size: number | undefined,
): Message[] {
  const [{ name } = collection] = withFreeNames([collection], others);
  const renamed = name === collection.name ? [] : [{ key: 'deleted.costName', params: { name } }];
  return [...counted('deleted.costMembers', size ?? 0), renamed[0] ?? NOTHING_LOST];
}
