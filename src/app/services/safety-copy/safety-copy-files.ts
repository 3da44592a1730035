import { Directory, Encoding } from '@capacitor/filesystem';
import type { BookRecord } from '#models/book/book';
import type { LibraryInfo } from '#models/storage/library-info';
import { FORMAT_VERSION } from '#models/storage/migrations';
import type { ListKind } from '#models/storage/record-kinds';
import { PrivateFiles } from '#services/platform/private-files';

// <root>/<copyId>/head/<revision>.json    settings, short lists, and the packs of a whole copy
// <root>/<copyId>/<pack>/<revision>.json  the books of one pack
// <root>/<copyId>/<pack>/<coverId>.jpg    their images

export const HEAD_FOLDER = 'head';

export interface CopyHead extends LibraryInfo, Partial<Record<ListKind, object[]>> {
  version: number;
  savedAt: string;
  /** The revision of each pack, by its number. Version 1 has none. */
  packs?: Record<string, number>;
  /** The folders of the copies that this one takes over from. */
  replaces?: string[];
}

export interface CopyPack {
  version: number;
  records: BookRecord[];
}

/** iOS takes this folder into the phone's own backup. */
const HOME = { files: new PrivateFiles(Directory.Library), root: 'library-copy' };
const VERSION_1_HOME = { files: new PrivateFiles(Directory.LibraryNoCloud), root: 'safety-copy' };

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
  async readRecords<T>(part: string): Promise<{ revision: number; content: T } | undefined> {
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
  return Number(file?.version) > FORMAT_VERSION;
}

export async function allCopies(): Promise<CopyFolder[]> {
  const copies: CopyFolder[] = [];
  for (const home of [HOME, VERSION_1_HOME]) {
    for (const id of await home.files.folders(home.root)) copies.push(new CopyFolder(id, home));
  }
  return copies;
}
