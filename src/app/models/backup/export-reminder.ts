import type { LibraryInfo } from '#models/storage/library-info';

const MANY_CHANGES = 25;
const QUIET_MS = 30 * 24 * 3600 * 1000;

/** Many changes are in no backup, and the reader has neither exported nor waved this off lately. */
export function isExportDue(info: LibraryInfo, now: number): boolean {
  const isRecent = (time: string | null): boolean => now - Date.parse(time ?? '') < QUIET_MS;
  return (
    info.unexportedChanges >= MANY_CHANGES &&
    ![info.lastExportAt, info.reminderDismissedAt].some(isRecent)
  );
}
