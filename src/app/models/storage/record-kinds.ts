import * as v from 'valibot';
import { BADGE_IDS } from '#models/achievements/badges';
import { bookSchema } from '#models/book/book-schema';
import { idSchema, timeSchema } from '#models/book/field-rules';
import { COVER_KINDS, COVER_LIMITS } from '#models/covers/cover';

interface RecordKind {
  /** The format version that brought it. Older data has none. */
  since: number;
  /** The primary key and the indexes, as Dexie writes them. */
  keys: string;
  schema: v.GenericSchema<unknown, object>;
  /** Its records are kept with their book. Any other kind is a short list, with `id` as its key. */
  isOfBook?: true;
}

const side = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1, 'invalid.tooSmall'),
  v.maxValue(COVER_LIMITS.longSide, 'invalid.tooLarge'),
);

/** All that a library holds. The tables, the backup and the safety copy follow this list. */
export const RECORD_KINDS = {
  books: { since: 1, keys: 'id, isbn13', isOfBook: true, schema: bookSchema },
  collections: {
    since: 1,
    keys: 'id',
    schema: v.object({
      id: idSchema,
      name: v.string(),
      sortIndex: v.pipe(v.number(), v.safeInteger()),
      createdAt: timeSchema,
    }),
  },
  bookCollections: {
    since: 1,
    keys: '[bookId+collectionId]',
    isOfBook: true,
    schema: v.object({ bookId: idSchema, collectionId: idSchema }),
  },
  covers: {
    since: 1,
    keys: 'id, bookId',
    isOfBook: true,
    schema: v.object({
      id: idSchema,
      bookId: idSchema,
      kind: v.picklist(COVER_KINDS),
      width: side,
      height: side,
      addedAt: timeSchema,
    }),
  },
  badges: {
    since: 2,
    keys: 'id',
    schema: v.object({ id: v.picklist(BADGE_IDS), earnedAt: timeSchema }),
  },
  dismissedWorks: {
    since: 2,
    keys: 'id',
    schema: v.object({ id: idSchema, author: v.string(), titles: v.array(v.string()) }),
  },
} satisfies Record<string, RecordKind>;

type Kinds = typeof RECORD_KINDS;

export type Kind = keyof Kinds;
export type RecordOf<K extends Kind> = v.InferOutput<Kinds[K]['schema']>;
export type ListKind = { [K in Kind]: Kinds[K] extends { isOfBook: true } ? never : K }[Kind];

export const KINDS = Object.keys(RECORD_KINDS) as Kind[];
export const LIST_KINDS = KINDS.filter((kind) => !('isOfBook' in RECORD_KINDS[kind])) as ListKind[];
