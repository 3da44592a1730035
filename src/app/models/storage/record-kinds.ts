import * as v from 'valibot';
import { BADGE_IDS } from '#models/achievements/badges';
import { BOOK_LIMITS } from '#models/book/book';
import { storedBookSchema } from '#models/book/book-schema';
import { editStampsRule } from '#models/book/edit-stamps';
import { idSchema, optional, timeSchema, wholeNumber } from '#models/book/field-rules';
import { COVER_KINDS, COVER_LIMITS } from '#models/covers/cover';

interface RecordKind {
  /** The primary key and the indexes, as Dexie writes them. */
  keys: string;
  schema: v.GenericSchema<unknown, object>;
}

const MAX_GOAL = 10_000_000;
const side = wholeNumber(COVER_LIMITS.longSide);

/** The kinds that are few enough to be read, and copied, as one list. */
const LISTS = {
  collections: {
    keys: 'id',
    schema: v.object({
      id: idSchema,
      name: v.string(),
      sortIndex: v.pipe(v.number(), v.safeInteger()),
      createdAt: timeSchema,
      edits: editStampsRule,
    }),
  },
  badges: { keys: 'id', schema: v.object({ id: v.picklist(BADGE_IDS), earnedAt: timeSchema }) },
  dismissedWorks: {
    keys: 'id',
    schema: v.object({ id: idSchema, author: v.string(), titles: v.array(v.string()) }),
  },
  goals: {
    keys: 'year',
    schema: v.object({
      year: wholeNumber(BOOK_LIMITS.publishedYear),
      books: optional(wholeNumber(MAX_GOAL)),
      pages: optional(wholeNumber(MAX_GOAL)),
      edits: editStampsRule,
    }),
  },
  /** Two books that look alike, and that the reader wants both of. */
  keptPairs: {
    keys: 'id',
    schema: v.object({ id: idSchema, bookIds: v.pipe(v.array(idSchema), v.length(2)) }),
  },
} satisfies Record<string, RecordKind>;

export type ListKind = keyof typeof LISTS;
export const LIST_KINDS = Object.keys(LISTS) as ListKind[];

/** All that a library holds. The tables, the backup and the safety copy follow this list. */
export const RECORD_KINDS = {
  books: { keys: 'id, isbn13, revision', schema: storedBookSchema },
  covers: {
    keys: 'id, bookId',
    schema: v.object({
      id: idSchema,
      bookId: idSchema,
      kind: v.picklist(COVER_KINDS),
      width: side,
      height: side,
      addedAt: timeSchema,
    }),
  },
  ...LISTS,
  deletions: {
    keys: '[kind+id], revision',
    schema: v.object({
      kind: v.picklist(['books', 'covers', ...LIST_KINDS]),
      id: v.pipe(v.string(), v.maxLength(36)),
      deletedAt: timeSchema,
      /** Marks of the edits that the record had, by which a merge knows it as untouched. */
      seen: optional(v.array(v.string())),
      /** The namesake that a merge joined a collection into. */
      into: optional(idSchema),
    }),
  },
} satisfies Record<string, RecordKind>;

export type Kind = keyof typeof RECORD_KINDS;
export type RecordOf<K extends Kind> = v.InferOutput<(typeof RECORD_KINDS)[K]['schema']>;
export type Deletion = RecordOf<'deletions'>;

export const KINDS = Object.keys(RECORD_KINDS) as Kind[];

/** The id by which a deletion names the record. A goal's is its year. */
export function idOf(record: { id: string } | { year: number }): string {
  return 'id' in record ? record.id : String(record.year);
}

/** The key of the row that holds the record with that id. */
export function keyOf(kind: Kind, id: string): string | number {
  return kind === 'goals' ? Number(id) : id;
}

/** The rows that are not damaged, as records. */
export function soundRecords<K extends Kind>(kind: K, rows: readonly unknown[]): RecordOf<K>[] {
  return rows.flatMap((row) => {
    const { success, output } = v.safeParse(RECORD_KINDS[kind].schema, row);
    return success ? [output] : [];
  });
}
