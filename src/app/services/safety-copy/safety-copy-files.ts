import { Directory, Encoding } from '@capacitor/filesystem';
import type { BookRecord } from '../../models/book/book';
import type { Collection } from '../../models/book/collection';
import type { Head } from '../storage/tables';
import { PrivateFiles } from '../platform/private-files';

// safety-copy/<copyId>/head/<n>.json        settings, collections, and how far the copy has come
// safety-copy/<copyId>/<pack>/<n>.json      the books of one pack
// safety-copy/<copyId>/<pack>/<coverId>.jpg their images

export const COPY_ROOT = 'safety-copy';
export const HEAD_FOLDER = 'head';

export interface CopyHead extends Head {
  version: 1;
  savedAt: string;
  collections: Collection[];
}

export type CopyPack = BookRecord[];

export const copyFiles = new PrivateFiles(Directory.LibraryNoCloud);

export function folderOf(copyId: string, part: number | string): string {
  return `${COPY_ROOT}/${copyId}/${part}`;
}

export function imageName(coverId: string): string {
  return `${coverId}.jpg`;
}

async function recordNumbers(folder: string): Promise<number[]> {
  const names = (await copyFiles.list(folder)).filter((name) => /^\d+\.json$/.test(name));
  return names.map((name) => parseInt(name)).sort((a, b) => b - a);
}

/** The newest records of a folder that are whole. Undefined if it has none, null if all are damaged. */
export async function readRecords<T>(folder: string): Promise<T | null | undefined> {
  const numbers = await recordNumbers(folder);
  for (const number of numbers) {
    const json = await copyFiles.read(`${folder}/${number}.json`, Encoding.UTF8);
    try {
      return JSON.parse(json) as T;
    } catch (error) {
      console.warn(error);
    }
  }
  return numbers.length > 0 ? null : undefined;
}

/** The old records, and the images that only they name, go once the new ones are whole. */
export async function writeRecords(
  folder: string,
  records: CopyHead | CopyPack,
  imageNames: string[] = [],
): Promise<void> {
  const [newest = 0] = await recordNumbers(folder);
  const name = `${newest + 1}.json`;
  await copyFiles.create(`${folder}/${name}`, JSON.stringify(records), Encoding.UTF8);
  await copyFiles.prune(folder, new Set([name, ...imageNames]));
}
