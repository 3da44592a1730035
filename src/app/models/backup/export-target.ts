/** `device` is a folder of the phone's. `usual` is its share sheet, or a browser's download. */
export type Destination = 'usual' | 'device';

/** Not every system tells whether the reader took the file. One on the device has a path. */
export type Delivery = 'taken' | 'refused' | 'unknown' | { path: string };

/** Where a file for the reader is written, piece by piece. */
export interface ExportTarget {
  append(piece: string | Uint8Array<ArrayBuffer>): Promise<void>;
  deliver(destination?: Destination): Promise<Delivery>;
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
