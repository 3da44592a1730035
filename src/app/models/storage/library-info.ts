import { EMPTY_TALLY, type Tally } from '#models/achievements/tally';
import { DEFAULT_SETTINGS, type Settings } from '#models/settings/settings';

/** The one row that describes a library. A database without it has been evicted. */
export interface LibraryInfo {
  /** Names the database. */
  id: string;
  /** Names the safety copy. Unlike `id`, it survives a restore from that copy. */
  copyId: string;
  builtAt: string;
  /** Rises with every write. */
  revision: number;
  bookCount: number;
  tally: Tally;
  settings: Settings;
  lastExportAt: string | null;
  /** How often a book was saved or deleted since the last export or import. */
  unexportedChanges: number;
  reminderDismissedAt: string | null;
}

export function newLibraryInfo(id: string): LibraryInfo {
  return {
    id,
    copyId: id,
    builtAt: new Date().toISOString(),
    revision: 0,
    bookCount: 0,
    tally: EMPTY_TALLY,
    settings: DEFAULT_SETTINGS,
    lastExportAt: null,
    unexportedChanges: 0,
    reminderDismissedAt: null,
  };
}
