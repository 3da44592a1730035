import type { BookRecord, StoredBook } from '#models/book/book';
import { isSame } from '#models/book/book-change';
import { toStoredBook } from '#models/book/book-edit';
import { type EditStamps, joinedStamps } from '#models/book/edit-stamps';
import type { Cover } from '#models/covers/cover';
import type { ComparedField } from './compared-field';
import type { Referee } from './conflicts';
import type { DeletionRecords } from './deletion-records';
import { mergeCovers } from './merge-covers';
import { type MergeContext, presentIdOf } from './merge-lists';
import { mergeRecords } from './merge-record';
import { changesBetween, effectOf, type Outcome } from './outcome';

/** At least one of `here` and `there` is given. */
export interface BookCopies {
  here?: BookRecord;
  there?: BookRecord;
  /** This library's, from Recently deleted. If the book returns, so does what was typed here. */
  waiting?: BookRecord;
}

export interface BookOutcome extends Outcome<StoredBook> {
  addedCovers: Cover[];
  removedCoverIds: string[];
  coversLeftOut: number;
}

export const MEMBERSHIP = 'collectionIds.';

/** The book with the present ids of collections that have become one. */
export function withPresentIds(record: BookRecord, deletions: DeletionRecords): StoredBook {
  const book = toStoredBook(record);
  book.collectionIds = [...new Set(book.collectionIds.map((id) => presentIdOf(id, deletions)))];
  if (!book.edits) return book;
  const edits: EditStamps = {};
  for (const [name, stamps] of Object.entries(book.edits)) {
    const isMembership = name.startsWith(MEMBERSHIP);
    const present = isMembership
      ? MEMBERSHIP + presentIdOf(name.slice(MEMBERSHIP.length), deletions)
      : name;
    edits[present] = joinedStamps(edits[present] ?? [], stamps);
  }
  return Object.assign(book, { edits });
}

function mergeRows(
  copies: BookCopies,
  deletions: DeletionRecords,
  referee: Referee,
): StoredBook | undefined {
  const [here, there, waiting] = [copies.here, copies.there, copies.waiting].map(
    (record) => record && withPresentIds(record, deletions),
  );
  // The main cover follows from the covers.
  const merged = (ours: StoredBook, theirs: StoredBook): StoredBook =>
    mergeRecords(ours, { ...theirs, mainCoverId: ours.mainCoverId }, referee);
  if (here && there) return merged(here, there);
  const record = (here ?? there) as StoredBook;
  const deletion = deletions.find('books', record.id, here ? 'there' : 'here');
  if (!deletion) return record;
  // A photo that was deleted before its book is no news.
  const covers = (copies.here ?? copies.there)?.covers.filter(
    ({ id }) => !deletions.find('covers', id),
  );
  const survivor = deletions.survivor(
    { record, covers, side: here ? 'here' : 'there' },
    deletion,
    referee,
  );
  return survivor && waiting ? merged(waiting, survivor) : survivor;
}

function linkChanges(
  before: StoredBook,
  after: StoredBook,
  coverCounts: [number, number],
  coversDiffer: boolean,
): ComparedField[] {
  const [was, is] = [before.collectionIds.toSorted(), after.collectionIds.toSorted()];
  const changes: ComparedField[] = [];
  if (!isSame(was, is)) changes.push({ name: 'collectionIds', values: [was, is] });
  if (coversDiffer || before.mainCoverId !== after.mainCoverId)
    changes.push({ name: 'covers', values: coverCounts });
  return changes;
}

export function mergeBook(copies: BookCopies, context: MergeContext): BookOutcome {
  const { here, there, waiting } = copies;
  const { deletions } = context;
  const { book } = (here ?? there) as BookRecord;
  const { id } = book;
  const outcome: BookOutcome = {
    kind: 'books',
    id,
    named: book,
    before: here && toStoredBook(here),
    changes: [],
    conflicts: [],
    addedCovers: [],
    removedCoverIds: [],
    coversLeftOut: 0,
  };
  const after = mergeRows(copies, deletions, context.refereeOf(outcome));
  if (after) {
    const { covers, mainCoverId, leftOut } = mergeCovers(
      [here, waiting, there].filter((record) => record !== undefined),
      (coverId) => deletions.find('covers', coverId) !== undefined,
    );
    const [hadIds, hasIds] = [here?.covers ?? [], covers].map((list) =>
      list.map((cover) => cover.id),
    ) as [string[], string[]];
    outcome.after = Object.assign(after, { mainCoverId });
    outcome.addedCovers = covers.filter((cover) => !hadIds.includes(cover.id));
    outcome.removedCoverIds = hadIds.filter((coverId) => !hasIds.includes(coverId));
    outcome.coversLeftOut = leftOut;
    deletions.drop('books', id);
    if (here) {
      const before = withPresentIds(here, deletions);
      outcome.changes = [
        ...changesBetween(before, after, outcome.conflicts),
        ...linkChanges(before, after, [hadIds.length, hasIds.length], changesCovers(outcome)),
      ];
    }
  }
  const deletion = here && there ? undefined : deletions.find('books', id, here ? 'there' : 'here');
  outcome.effect = effectOf(outcome, deletion !== undefined);
  return outcome;
}

export function changesCovers({ addedCovers, removedCoverIds }: BookOutcome): boolean {
  return addedCovers.length + removedCoverIds.length > 0;
}
