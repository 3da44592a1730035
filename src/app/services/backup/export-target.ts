import { Capacitor } from '@capacitor/core';
import { Directory, Encoding } from '@capacitor/filesystem';
import { Share } from '@capacitor/share';
import { fromUint8Array } from 'js-base64';
import { type ExportTarget, mayBeInUse, newExportName } from '#models/backup/export-target';
import { Problem } from '#models/failures/problem';
import { saveOnDevice } from './device-folder';
import { deleteSpillFiles, downloadTarget } from './download-target';
import { PrivateFiles } from '#services/platform/private-files';

/** Android shares files from the cache folder only. */
const cache = new PrivateFiles(Directory.Cache);
const FOLDER = 'exports';

function phoneTarget(fileName: string): ExportTarget {
  const path = `${FOLDER}/${newExportName()}/${fileName}`;
  let isCreated = false;
  return {
    async append(piece) {
      const [data, encoding] =
        typeof piece === 'string' ? [piece, Encoding.UTF8] : [fromUint8Array(piece)];
      await (isCreated ? cache.append(path, data, encoding) : cache.create(path, data, encoding));
      isCreated = true;
    },
    async deliver(destination) {
      if (destination === 'device') return { path: await saveOnDevice(path, fileName) };
      try {
        await Share.share({ files: [await cache.uriOf(path)] });
        // Android also reports success when the reader opened another app and backed out.
        return Capacitor.getPlatform() === 'android' ? 'unknown' : 'taken';
      } catch (error) {
        if ((error as Error).message === 'Share canceled') return 'refused';
        throw new Problem('backup.shareFailed');
      }
    },
  };
}

export async function openExportTarget(fileName: string, type: string): Promise<ExportTarget> {
  await deleteExports(mayBeInUse);
  return Capacitor.isNativePlatform() ? phoneTarget(fileName) : downloadTarget(fileName, type);
}

export function deleteExports(isKept: (name: string) => boolean): Promise<void> {
  return Capacitor.isNativePlatform() ? cache.prune(FOLDER, isKept) : deleteSpillFiles(isKept);
}
