import { MAX_BOOKS, type StoredBook } from '#models/book/book';
import { revived, stamped } from '#models/book/edit-stamps';
import { checked, type Rule } from '#models/book/field-rules';
import { Problem } from '#models/failures/problem';
import type { LibraryInfo } from '#models/storage/library-info';
import { idOf, type Kind, RECORD_KINDS, type RecordOf } from '#models/storage/record-kinds';
import { awardBadges } from './award-badges';
import type { LibraryDb } from './tables';
import { adjustTally, readTally } from './tally';

export interface Change<Record> {
  /** Absent for a new record. */
  before?: Record;
  after: Record;
  /** For a record from another copy, or from what was kept. Its stamps stay as they are. */
  isStamped?: boolean;
}

async function countIn(
  db: LibraryDb,
  info: LibraryInfo,
  changes: readonly Change<StoredBook>[],
): Promise<void> {
  const replaced = changes.flatMap(({ before }) => before ?? []);
  const saved = changes.map(({ after }) => after);
  await adjustTally(db, saved, replaced);
  info.unexportedChanges += changes.length;
  const mayBeFull = ((await readTally(db))?.books ?? Infinity) > MAX_BOOKS;
  if (saved.length > replaced.length && mayBeFull && (await db.books.count()) > MAX_BOOKS) {
    throw new Problem('errors.libraryFull', { limit: MAX_BOOKS });
  }
}

/** It never goes back, even under a wrong clock, or an older backup would look newer. */
function updateTime(before: StoredBook | undefined, now: Date): string {
  return before && Date.parse(before.updatedAt) > now.getTime() ? before.updatedAt : now.toJSON();
}

/** A goal is named by its year, so even a new one may have been deleted, here or elsewhere. */
function asNew(kind: Kind, record: object, now: Date): object {
  return kind === 'goals' ? revived(record, now.getTime()) : record;
}

/**
 * The only way in which a record is saved: checked against its schema, with a stamp on each field
 * that changed, and under the revision of the write that this runs in.
 */
export async function saveRecords<K extends Exclude<Kind, 'deletions'>>(
  db: LibraryDb,
  info: LibraryInfo,
  kind: K,
  changes: readonly Change<RecordOf<K>>[],
): Promise<void> {
  const now = new Date();
  const { revision } = info;
  const sound = changes.map(({ before, after, isStamped }) => {
    const record = checked(RECORD_KINDS[kind].schema as Rule<object>, after);
    if (isStamped) return { before, after: Object.assign(record, { revision }) };
    const row = before ? stamped<object>(before, record, now.getTime()) : asNew(kind, record, now);
    if (kind === 'books') Object.assign(row, { updatedAt: updateTime(before as StoredBook, now) });
    return { before, after: Object.assign(row, { revision }) };
  });
  await db.table(kind).bulkPut(sound.map(({ after }) => after));
  const back = changes.filter(
    ({ before, isStamped }) => !before && (isStamped || kind === 'goals'),
  );
  await db.deletions.bulkDelete(back.map(({ after }) => [kind, idOf(after)]));
  if (kind === 'books') await countIn(db, info, sound as unknown as Change<StoredBook>[]);
  if (kind === 'books' || kind === 'collections') await awardBadges(db);
}
