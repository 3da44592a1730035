export type StoredRecord = Record<string, unknown>;

/**
 * How the records of each kind change in one format version. A step must leave a newer record as
 * it is: a backup may name its version only after its records.
 */
type Migration = Record<string, (record: StoredRecord) => StoredRecord>;

/** Append only. Each entry is a format version, from 2 on, and also rebuilds the derived tables. */
const MIGRATIONS: Migration[] = [
  { books: (book) => ({ earlierReadings: [], ...book }) },
  // Sorting by the day finished, and near matches.
  {},
  // Packs by column.
  {},
  // Standings, in place of the table of links.
  {},
];

/** Of the database, the backup and the safety copy alike. */
export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** A record of any version, in today's shape. It is not checked yet. */
export function migrated(kind: string, record: unknown): unknown {
  if (typeof record !== 'object' || record === null) return record;
  return MIGRATIONS.reduce((old, step) => step[kind]?.(old) ?? old, record as StoredRecord);
}
