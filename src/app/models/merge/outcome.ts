import type { Conflict } from './conflicts';
import type { ComparedField } from './compared-field';
import { isSame } from '#models/book/book-change';
import { fieldOf, partsOf } from '#models/book/edit-stamps';
import type { ListKind } from '#models/storage/record-kinds';
import { READING_PARTS } from './conflicts';

/** `stays` and `returns`: it was deleted on one side, and changed on the other. */
export type Effect = 'added' | 'changed' | 'deleted' | 'stays' | 'returns';

/** What a merge does to one record. */
export interface Outcome<T extends object = object> {
  kind: ListKind | 'books';
  id: string;
  /** Either side's copy, for its title or name. */
  named: object;
  /** As this library has it, and as it will be. */
  before?: T;
  after?: T;
  /** There is none if the reader would notice nothing. */
  effect?: Effect;
  /** The present and the coming values, apart from the conflicts. */
  changes: ComparedField[];
  conflicts: Conflict[];
}

export function changesBetween(
  before: object,
  after: object,
  conflicts: Conflict[],
): ComparedField[] {
  const asked = conflicts.flatMap(({ name }) => (name === 'reading' ? READING_PARTS : name));
  const [was, is] = [partsOf(before), partsOf(after)];
  return [...new Set([...was.keys(), ...is.keys()])]
    .filter((name) => !asked.includes(name) && !isSame(was.get(name), is.get(name)))
    .filter((name) => !['collectionIds', 'mainCoverId'].includes(fieldOf(name)))
    .map((name) => ({ name, values: [was.get(name), is.get(name)] }));
}

export function effectOf(
  { before, after, changes }: Pick<Outcome, 'before' | 'after' | 'changes'>,
  wasDeleted: boolean,
): Effect | undefined {
  if (!after) return before && 'deleted';
  if (wasDeleted) return before ? 'stays' : 'returns';
  if (!before) return 'added';
  return changes.length > 0 ? 'changed' : undefined;
}

export function isWritten({ before, after }: Outcome): boolean {
  return !isSame(before, after);
}
