import { Capacitor } from '@capacitor/core';
import { Directory, Filesystem } from '@capacitor/filesystem';
import { Problem } from '#models/failures/problem';

/** Android's share sheet cannot save a file. iOS's can. */
export const HAS_DEVICE_FOLDER = Capacitor.getPlatform() === 'android';

/** In the phone's Documents, which outlast an uninstall. */
const FOLDER = 'Book Library';
const DENIED = 'OS-PLUG-FILE-0007';

function refuseIfDenied(error: unknown): void {
  if ((error as { code?: string }).code === DENIED) throw new Problem('backup.storageDenied');
}

/** An earlier file must not be overwritten, and after a reinstall it cannot be. */
function withTime(fileName: string): string {
  const time = new Date().toTimeString().slice(0, 8).replaceAll(':', '');
  return fileName.replace(/\.\w+$/, `-${time}$&`);
}

/** Copies a file from the app's cache. Gives the path at which the reader finds it. */
export async function saveOnDevice(cachePath: string, fileName: string): Promise<string> {
  const [directory, path] = [Directory.Documents, `${FOLDER}/${withTime(fileName)}`];
  // This also fails if the folder is there already.
  await Filesystem.mkdir({ path: FOLDER, directory, recursive: true }).catch(refuseIfDenied);
  try {
    const from = { from: cachePath, directory: Directory.Cache };
    await Filesystem.copy({ ...from, to: path, toDirectory: directory });
  } catch (error) {
    refuseIfDenied(error);
    // Half a backup must not pass for a whole one.
    await Filesystem.deleteFile({ path, directory }).catch(() => undefined);
    throw new Problem('errors.files');
  }
  return `Documents/${path}`;
}
