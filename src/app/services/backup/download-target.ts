import { EXPORT_LIFE_MS, type ExportTarget, newExportName } from '#models/backup/export-target';
import { Problem } from '#models/failures/problem';

/** A browser may refuse more than 500 MB of blobs, so a larger backup goes through a file. */
const IN_MEMORY_BYTES = 200e6;
const FOLDER = 'exports';

interface SpillFile {
  handle: FileSystemFileHandle;
  stream: FileSystemWritableFileStream;
  remove(): Promise<void>;
}

async function openSpillFile(): Promise<SpillFile> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(FOLDER, { create: true });
  const handle = await folder.getFileHandle(newExportName(), { create: true });
  return {
    handle,
    stream: await handle.createWritable(),
    remove: () => folder.removeEntry(handle.name),
  };
}

function noRoom(): never {
  throw new Problem('errors.storageFull');
}

export function downloadTarget(fileName: string, type: string): ExportTarget {
  const pieces: Blob[] = [];
  let size = 0;
  let spill: SpillFile | undefined;
  return {
    async append(content) {
      const piece = new Blob([content]);
      pieces.push(piece);
      size += piece.size;
      if (size > IN_MEMORY_BYTES && navigator.storage) {
        spill ??= await openSpillFile();
        await spill.stream.write(new Blob(pieces.splice(0))).catch(noRoom);
      }
    },
    async deliver() {
      await spill?.stream.close();
      const file = spill ? await spill.handle.getFile() : new Blob(pieces, { type });
      // A piece that found no room fails only when it is read.
      await file.slice(-1).arrayBuffer().catch(noRoom);
      const href = URL.createObjectURL(file);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      setTimeout(() => {
        URL.revokeObjectURL(href);
        spill?.remove().catch(console.warn);
      }, EXPORT_LIFE_MS);
      return 'taken';
    },
  };
}

export async function deleteSpillFiles(isKept: (name: string) => boolean): Promise<void> {
  try {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle(FOLDER);
    for await (const name of folder.keys()) if (!isKept(name)) await folder.removeEntry(name);
  } catch {
    // Usually there are none, and a private window has no such files at all.
  }
}
