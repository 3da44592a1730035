import * as v from 'valibot';
import {
  LANGUAGE_CHOICES,
  SORT_DIRECTIONS,
  SORT_KEYS,
  VIEW_MODES,
} from '#models/settings/settings';
import { idSchema } from '#models/book/field-rules';
import { type Kind, KINDS } from '#models/storage/record-kinds';

export const BACKUP_FORMAT = 'personal-book-library';
export const BACKUP_VERSION = 6;

/** In a backup, a book's collections are a list of their own. */
export type BackupList = Kind | 'bookCollections';
export const BACKUP_LISTS: BackupList[] = [...KINDS, 'bookCollections'];

/** The version from which a list must be there. Any other list may be missing. */
export const REQUIRED_SINCE: Partial<Record<BackupList, number>> = {
  books: 1,
  collections: 1,
  bookCollections: 1,
  covers: 1,
  badges: 2,
  dismissedWorks: 2,
};

export const BACKUP_LIMITS = {
  depth: 32,
  /** Several times the largest cover. It keeps one endless value from filling the memory. */
  recordBytes: 32 * 2 ** 20,
} as const;

export const BACKUP_VALUES = ['format', 'version', 'exportedAt', 'settings'] as const;

/** A top-level value of a backup, or one record of one of its lists. Not yet checked. */
export interface BackupItem {
  key: (typeof BACKUP_VALUES)[number] | BackupList;
  value: unknown;
}

export const linkSchema = v.object({ bookId: idSchema, collectionId: idSchema });

export const settingsSchema = v.object({
  language: v.picklist(LANGUAGE_CHOICES),
  viewMode: v.picklist(VIEW_MODES),
  sortKey: v.picklist(SORT_KEYS),
  sortDir: v.picklist(SORT_DIRECTIONS),
});
