import * as v from 'valibot';
import { bookFieldRules, idSchema, timeSchema } from '../book/book-schema';
import { COVER_KINDS, COVER_LIMITS } from '../covers/cover';
import { LANGUAGE_CHOICES, SORT_DIRECTIONS, SORT_KEYS, VIEW_MODES } from '../settings/settings';

export const BACKUP_FORMAT = 'personal-book-library';
export const BACKUP_VERSION = 1;

export const BACKUP_LIMITS = {
  gigabytes: 4,
  bytes: 4 * 2 ** 30,
  depth: 32,
  /** Several times the largest cover. It keeps one endless value from filling the memory. */
  recordBytes: 32 * 2 ** 20,
} as const;

export const BACKUP_VALUES = ['format', 'version', 'exportedAt', 'settings'] as const;
export const BACKUP_LISTS = ['books', 'collections', 'bookCollections', 'covers'] as const;
export type BackupList = (typeof BACKUP_LISTS)[number];

/** A top-level value of a backup, or one record of one of its lists. Not yet checked. */
export interface BackupItem {
  key: (typeof BACKUP_VALUES)[number] | BackupList;
  value: unknown;
}

const side = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1, 'invalid.tooSmall'),
  v.maxValue(COVER_LIMITS.longSide, 'invalid.tooLarge'),
);

export const backupSchemas = {
  settings: v.object({
    language: v.picklist(LANGUAGE_CHOICES),
    viewMode: v.picklist(VIEW_MODES),
    sortKey: v.picklist(SORT_KEYS),
    sortDir: v.picklist(SORT_DIRECTIONS),
  }),
  books: v.object({
    id: idSchema,
    ...bookFieldRules,
    createdAt: timeSchema,
    updatedAt: timeSchema,
  }),
  collections: v.object({
    id: idSchema,
    name: v.string(),
    sortIndex: v.pipe(v.number(), v.safeInteger()),
    createdAt: timeSchema,
  }),
  bookCollections: v.object({ bookId: idSchema, collectionId: idSchema }),
  covers: v.object({
    id: idSchema,
    bookId: idSchema,
    kind: v.picklist(COVER_KINDS),
    width: side,
    height: side,
    addedAt: timeSchema,
    jpeg: v.string(),
  }),
};
