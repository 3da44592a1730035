import type { ExportTarget } from '#models/backup/export-target';

/** A browser may refuse more than 500 MB of blobs, so a larger backup goes through a file. */
const IN_MEMORY_BYTES = 200e6;
const FOLDER = 'exports';
/** The browser reads the backup from its URL for some time after the click. */
const DOWNLOAD_GRACE_MS = 600_000;

interface SpillFile {
  handle: FileSystemFileHandle;
  stream: FileSystemWritableFileStream;
  remove(): Promise<void>;
}

async function openSpillFile(): Promise<SpillFile> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(FOLDER, { create: true });
  const handle = await folder.getFileHandle(`${crypto.randomUUID()}.json`, { create: true });
  return {
    handle,
    stream: await handle.createWritable(),
    remove: () => folder.removeEntry(handle.name),
  };
}

export function downloadTarget(fileName: string, type: string): ExportTarget {
  const pieces: Blob[] = [];
  let size = 0;
  let spill: SpillFile | undefined;
  return {
    async append(text) {
      const piece = new Blob([text]);
      pieces.push(piece);
      size += piece.size;
      if (size > IN_MEMORY_BYTES && navigator.storage) {
        spill ??= await openSpillFile();
        await spill.stream.write(new Blob(pieces.splice(0)));
      }
    },
    async deliver() {
      await spill?.stream.close();
      const file = spill ? await spill.handle.getFile() : new Blob(pieces, { type });
      // Throws if the browser had no room to keep a piece.
      await file.slice(-1).arrayBuffer();
      const href = URL.createObjectURL(file);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      setTimeout(() => {
        URL.revokeObjectURL(href);
        spill?.remove().catch(console.warn);
      }, DOWNLOAD_GRACE_MS);
      return 'taken';
    },
  };
}

export async function deleteSpillFiles(): Promise<void> {
  await navigator.storage
    ?.getDirectory()
    .then((root) => root.removeEntry(FOLDER, { recursive: true }))
    // Usually there are none, and a private window has no such files at all.
    .catch(() => undefined);
}
