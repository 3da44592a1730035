import { Directory, Encoding, type FileInfo, Filesystem } from '@capacitor/filesystem';
import { Problem } from '#models/failures/problem';

const UNFINISHED = '.part';

function fail(cause: unknown): never {
  console.warn(cause);
  throw new Problem('errors.files');
}

/** One of the app's own folders on a phone. */
export class PrivateFiles {
  constructor(private readonly directory: Directory) {}

  /** The files in a folder, but for those that a power cut left empty. A missing folder is made. */
  async list(folder: string): Promise<string[]> {
    const entries = await this.entries(folder);
    return entries.filter(({ type, size }) => type === 'file' && size > 0).map(({ name }) => name);
  }

  async folders(folder: string): Promise<string[]> {
    const entries = await this.entries(folder);
    return entries.filter(({ type }) => type === 'directory').map(({ name }) => name);
  }

  /** Without an encoding, data is base64. */
  async read(path: string, encoding?: Encoding): Promise<string> {
    const { data } = await Filesystem.readFile({ path, directory: this.directory, encoding }).catch(
      fail,
    );
    return data as string;
  }

  /** Creates or replaces a file, which gets its name only once it is whole. */
  async create(path: string, data: string, encoding?: Encoding): Promise<void> {
    const { directory } = this;
    const from = path + UNFINISHED;
    await Filesystem.writeFile({ path: from, data, directory, encoding, recursive: true }).catch(
      fail,
    );
    const rename = (): Promise<void> =>
      Filesystem.rename({ from, to: path, directory, toDirectory: directory });
    // Not every system renames over a file that is there.
    await rename()
      .catch(() => Filesystem.deleteFile({ path, directory }).then(rename))
      .catch(fail);
  }

  async append(path: string, data: string, encoding?: Encoding): Promise<void> {
    const { directory } = this;
    await Filesystem.appendFile({ path, data, directory, encoding }).catch(fail);
  }

  async uriOf(path: string): Promise<string> {
    return (await Filesystem.getUri({ path, directory: this.directory }).catch(fail)).uri;
  }

  async deleteFolder(path: string): Promise<void> {
    await Filesystem.rmdir({ path, directory: this.directory, recursive: true }).catch(fail);
  }

  /** Deletes every file and folder in a folder, but for those to keep. */
  async prune(folder: string, isKept: (name: string) => boolean): Promise<void> {
    const { directory } = this;
    for (const { name, type } of await this.entries(folder)) {
      if (isKept(name)) continue;
      const path = `${folder}/${name}`;
      if (type === 'directory') await this.deleteFolder(path);
      else await Filesystem.deleteFile({ path, directory }).catch(fail);
    }
  }

  private async entries(path: string): Promise<FileInfo[]> {
    const { directory } = this;
    try {
      return (await Filesystem.readdir({ path, directory })).files;
    } catch {
      // Making a folder fails if it exists, so one that cannot be read never passes for empty.
      await Filesystem.mkdir({ path, directory, recursive: true }).catch(fail);
      return [];
    }
  }
}
