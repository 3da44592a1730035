import { Directory, Encoding } from '@capacitor/filesystem';
import type { BookRecord } from '#models/book/book';
import type { LibraryInfo } from '#models/storage/library-info';
import { hash } from '#models/text/text';
import type { Deletion, ListKind } from '#models/storage/record-kinds';
import { PrivateFiles } from '#services/platform/private-files';

// <root>/<copyId>/head/<revision>.json    settings, short lists, and the packs of a whole copy
// <root>/<copyId>/<pack>/<revision>.json  the books and deletions of one pack
// <root>/<copyId>/<pack>/<coverId>.jpg    their images

export const SAFETY_COPY_VERSION = 6;
export const HEAD_FOLDER = 'head';
/** A save then rewrites only a small part of a large library. */
const PACK_COUNT = 256;

export interface CopyHead extends LibraryInfo, Partial<Record<ListKind, object[]>> {
  version: number;
  savedAt: string;
  /** Only version 1 needs it, since it names no packs. */
  bookCount?: number;
  /** The revision of each pack, by its number. */
  packs?: Record<string, number>;
  /** The folders of the copies that this one takes over from. */
  replaces?: string[];
}

export interface CopyPack {
  version: number;
  deletions?: Deletion[];
  records: BookRecord[];
}

/** iOS takes this folder into the phone's own backup. */
const HOME = { files: new PrivateFiles(Directory.Library), root: 'library-copy' };
const VERSION_1_HOME = { files: new PrivateFiles(Directory.LibraryNoCloud), root: 'safety-copy' };

export function packOf(id: string): string {
  return String(hash(id) % PACK_COUNT);
}

/** A list of a file that may be damaged. */
export function listIn<T>(list: T[] | undefined): T[] {
  return Array.isArray(list) ? list.filter(Boolean) : [];
}

export function imageName(coverId: string): string {
  return `${coverId}.jpg`;
}

export function recordsName(revision: number): string {
  return `${revision}.json`;
}

/** The files of one safety copy. */
export class CopyFolder {
  readonly files: PrivateFiles;
  readonly path: string;
  /** How often a file was read, and how often that failed. */
  readonly reads = { tried: 0, failed: 0 };
  highestRevision = 0;

  constructor(
    readonly copyId: string,
    home = HOME,
  ) {
    this.files = home.files;
    this.path = `${home.root}/${copyId}`;
  }

  /** The newest records of a part that can be read, if any. */
  private async readRecords<T>(
    part: string,
  ): Promise<{ revision: number; content: T } | undefined> {
    const names = await this.files.list(`${this.path}/${part}`);
    const revisions = names.filter((name) => /^\d+\.json$/.test(name)).map(parseFloat);
    this.highestRevision = Math.max(this.highestRevision, ...revisions);
    for (const revision of revisions.sort((a, b) => b - a)) {
      const json = await this.read(part, recordsName(revision), Encoding.UTF8);
      try {
        return { revision, content: JSON.parse(json) as T };
      } catch (error) {
        console.warn(error);
      }
    }
    return undefined;
  }

  async readHead(): Promise<CopyHead | undefined> {
    return (await this.readRecords<CopyHead>(HEAD_FOLDER))?.content ?? undefined;
  }

  async packs(): Promise<string[]> {
    return (await this.files.folders(this.path)).filter((part) => part !== HEAD_FOLDER);
  }

  async readPack(pack: string): Promise<{ revision: number; content: CopyPack } | undefined> {
    const file = await this.readRecords<CopyPack | BookRecord[]>(pack);
    if (!file) return undefined;
    const { revision, content } = file;
    // Version 1 stored the bare list.
    return {
      revision,
      content: Array.isArray(content) ? { version: 1, records: content } : content,
    };
  }

  /** Whether a part has these files, and nothing left of an update that broke off. */
  async holds(part: string, names: string[]): Promise<boolean> {
    const present = new Set(await this.files.list(`${this.path}/${part}`));
    const hasAll = names.every((name) => present.delete(name));
    return hasAll && [...present].every((name) => name.endsWith('.jpg'));
  }

  /** The old records, and the images that only they name, go once the new ones are whole. */
  async writeRecords(
    part: string,
    revision: number,
    content: CopyHead | CopyPack,
    imageNames: string[] = [],
  ): Promise<void> {
    const [folder, name] = [`${this.path}/${part}`, recordsName(revision)];
    await this.files.create(`${folder}/${name}`, JSON.stringify(content), Encoding.UTF8);
    const kept = new Set([name, ...imageNames]);
    await this.files.prune(folder, (other) => kept.has(other));
  }

  /** Empty if the file is missing or cannot be read. */
  read(part: string, name: string, encoding?: Encoding): Promise<string> {
    this.reads.tried++;
    return this.files.read(`${this.path}/${part}/${name}`, encoding).catch(() => {
      this.reads.failed++;
      return '';
    });
  }
}

export function isNewer(file: { version: number } | undefined): boolean {
  return Number(file?.version) > SAFETY_COPY_VERSION;
}

export async function allCopies(): Promise<CopyFolder[]> {
  const copies: CopyFolder[] = [];
  for (const home of [HOME, VERSION_1_HOME]) {
    for (const id of await home.files.folders(home.root)) copies.push(new CopyFolder(id, home));
  }
  return copies;
}

export interface Copy {
  folder: CopyFolder;
  head: CopyHead | undefined;
  packs: string[];
}

/** One without a head counts as just begun, unless another says that it replaces it. */
export async function copiesNewestFirst(): Promise<Copy[]> {
  const copies: Copy[] = [];
  for (const folder of await allCopies()) {
    copies.push({ folder, head: await folder.readHead(), packs: await folder.packs() });
  }
  const replaced = new Set(copies.flatMap(({ head }) => head?.replaces ?? []));
  const rank = ({ folder, head }: Copy): string =>
    `${Number(!replaced.has(folder.path))}${head?.savedAt ?? '9'}`;
  return copies.sort((a, b) => (rank(a) < rank(b) ? 1 : -1));
}
