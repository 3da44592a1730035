/** Where a file for the reader is written, piece by piece. */
export interface ExportTarget {
  append(piece: string | Uint8Array<ArrayBuffer>): Promise<void>;
  /** Hands the file to the reader. Not every system tells whether they took it. */
  deliver(): Promise<'taken' | 'refused' | 'unknown'>;
}

/** The browser, or another app, may go on reading an exported file for this long. */
export const EXPORT_LIFE_MS = 600_000;

/** For what holds one export. It begins with the time. */
export function newExportName(): string {
  return `${Date.now()}-${crypto.randomUUID()}`;
}

/** Writing a large one takes minutes too. */
export function mayBeInUse(exportName: string): boolean {
  return Math.abs(Date.now() - parseInt(exportName)) < 3 * EXPORT_LIFE_MS;
}
