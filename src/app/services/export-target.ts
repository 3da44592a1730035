import { Capacitor } from '@capacitor/core';
import { Directory, Encoding } from '@capacitor/filesystem';
import { Share } from '@capacitor/share';
import { Problem } from '../models/problem';
import { PrivateFiles } from './private-files';

/** Where a backup is written, piece by piece. */
interface ExportTarget {
  /** Gives the number of bytes that were added. */
  append(text: string): Promise<number>;
  /** Hands the file to the reader. False if they did not take it. */
  deliver(): Promise<boolean>;
}

/** Android shares files from the cache folder only. */
const cache = new PrivateFiles(Directory.Cache);
const FOLDER = 'exports';
/** The browser reads the file from its URL some time after the click. */
const DOWNLOAD_GRACE_MS = 60_000;

function download(fileName: string): ExportTarget {
  const pieces: Blob[] = [];
  return {
    async append(text) {
      const piece = new Blob([text]);
      pieces.push(piece);
      // Reading fails if the browser had no room to keep the piece.
      await piece
        .slice(-1)
        .arrayBuffer()
        .catch(() => {
          throw new Problem('errors.storageFull');
        });
      return piece.size;
    },
    deliver() {
      const href = URL.createObjectURL(new Blob(pieces, { type: 'application/json' }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
      return Promise.resolve(true);
    },
  };
}

async function shareSheet(fileName: string): Promise<ExportTarget> {
  const path = `${FOLDER}/${fileName}`;
  await deleteSharedExports();
  let isCreated = false;
  return {
    async append(text) {
      await (isCreated ? cache.appendText(path, text) : cache.create(path, text, Encoding.UTF8));
      isCreated = true;
      return new Blob([text]).size;
    },
    async deliver() {
      try {
        await Share.share({ files: [await cache.uriOf(path)] });
        return true;
      } catch (error) {
        if ((error as Error).message === 'Share canceled') return false;
        throw new Problem('backup.shareFailed');
      }
    },
  };
}

export async function openExportTarget(fileName: string): Promise<ExportTarget> {
  return Capacitor.isNativePlatform() ? shareSheet(fileName) : download(fileName);
}

/** A shared file must outlive the share sheet, since the other app may read it later. */
export async function deleteSharedExports(): Promise<void> {
  if (Capacitor.isNativePlatform()) await cache.prune(FOLDER);
}
