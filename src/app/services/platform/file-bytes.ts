import { Problem } from '#models/failures/problem';

/** For a file that the reader chose, which may have been changed or withdrawn since. */
export async function bytesOf(file: Blob): Promise<Uint8Array<ArrayBuffer>> {
  try {
    return new Uint8Array(await file.arrayBuffer());
  } catch {
    throw new Problem('backup.unreadable');
  }
}
