import { DEFAULT_SETTINGS, SETTING_CHOICES, type Settings } from '#models/settings/settings';

export const DATABASE_VERSION = 6;

/** The one row that describes a library. */
export interface LibraryInfo {
  /** Names the database. */
  id: string;
  formatVersion: number;
  /** Names the safety copy, and survives a restore from it. Null if it was lost. */
  copyId: string | null;
  builtAt: string;
  /** Rises with every write. Each row holds the revision that wrote it. */
  revision: number;
  settings: Settings;
  lastExportAt: string | null;
  /** How often a book was saved or deleted since the last export or import. */
  unexportedChanges: number;
  reminderDismissedAt: string | null;
}

export function newLibraryInfo(id: string): LibraryInfo {
  return {
    id,
    formatVersion: DATABASE_VERSION,
    copyId: id,
    builtAt: new Date().toISOString(),
    revision: 0,
    settings: DEFAULT_SETTINGS,
    lastExportAt: null,
    unexportedChanges: 0,
    reminderDismissedAt: null,
  };
}

/** Stands in for what is damaged. The clock is above any revision that was counted up. */
export function spareLibraryInfo(id: string): LibraryInfo {
  return { ...newLibraryInfo(id), copyId: null, revision: Date.now() };
}

type Test = (value: unknown) => boolean;

const isCount: Test = (value) => Number.isSafeInteger(value) && Number(value) >= 0;
const isTime: Test = (value) => typeof value === 'string' && !Number.isNaN(Date.parse(value));

const INFO_TESTS: Record<Exclude<keyof LibraryInfo, 'id' | 'settings'>, Test> = {
  formatVersion: isCount,
  copyId: (value) => typeof value === 'string' && /^[\da-f-]{36}$/.test(value),
  builtAt: isTime,
  revision: isCount,
  lastExportAt: isTime,
  unexportedChanges: isCount,
  reminderDismissedAt: isTime,
};

/** A damaged field costs only that field. Every start runs this, so it does without a schema. */
export function repairedInfo(row: unknown, spare: LibraryInfo): LibraryInfo {
  const stored = Object(row) as Record<string, unknown>;
  const settings = Object(stored['settings']) as Record<string, unknown>;
  const soundFields = Object.entries(INFO_TESTS).filter(([name, test]) => test(stored[name]));
  const soundSettings = Object.entries<readonly unknown[]>(SETTING_CHOICES).filter(
    ([name, choices]) => choices.includes(settings[name]),
  );
  return {
    ...spare,
    ...Object.fromEntries(soundFields.map(([name]) => [name, stored[name]])),
    settings: {
      ...spare.settings,
      ...Object.fromEntries(soundSettings.map(([name]) => [name, settings[name]])),
    },
  };
}
