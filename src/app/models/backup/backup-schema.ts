import * as v from 'valibot';
import {
  LANGUAGE_CHOICES,
  SORT_DIRECTIONS,
  SORT_KEYS,
  VIEW_MODES,
} from '#models/settings/settings';
import type { Kind } from '#models/storage/record-kinds';

export const BACKUP_FORMAT = 'personal-book-library';

export const BACKUP_LIMITS = {
  depth: 32,
  /** Several times the largest cover. It keeps one endless value from filling the memory. */
  recordBytes: 32 * 2 ** 20,
} as const;

export const BACKUP_VALUES = ['format', 'version', 'exportedAt', 'settings'] as const;

/** A top-level value of a backup, or one record of one of its lists. Not yet checked. */
export interface BackupItem {
  key: (typeof BACKUP_VALUES)[number] | Kind;
  value: unknown;
}

export const settingsSchema = v.object({
  language: v.picklist(LANGUAGE_CHOICES),
  viewMode: v.picklist(VIEW_MODES),
  sortKey: v.picklist(SORT_KEYS),
  sortDir: v.picklist(SORT_DIRECTIONS),
});
