import { Directory, Filesystem } from '@capacitor/filesystem';

const OWN_FOLDERS = [Directory.Cache, Directory.ExternalCache, Directory.Temporary];

/** iOS names one folder with and without `/private`; Android gives a path without its scheme. */
function plainPath(uri: string): string {
  return new URL(uri, 'file:///').pathname.replace(/^\/private\b|\/+$/g, '');
}

/** Deletes the plugin's copy of a photo, which still has its EXIF data. Never the original. */
export async function deleteCachedPhoto(uri: string): Promise<void> {
  const photo = plainPath(uri);
  for (const directory of OWN_FOLDERS) {
    const folder = await Filesystem.getUri({ directory, path: '' }).catch(() => null);
    const prefix = folder && `${plainPath(folder.uri)}/`;
    if (!prefix || !photo.startsWith(prefix)) continue;
    return Filesystem.deleteFile({ directory, path: decodeURI(photo.slice(prefix.length)) });
  }
}
