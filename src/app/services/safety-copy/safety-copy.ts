import { inject, Injectable } from '@angular/core';
import { fromUint8Array } from 'js-base64';
import { Problem } from '#models/failures/problem';
import type { LibraryInfo } from '#models/storage/library-info';
import { Database } from '#services/storage/database';
import { unrecordedDeletions } from '#services/storage/deletions';
import { type Reader, readImages } from '#services/storage/row-reads';
import { nextLists, nextPack } from './next-files';
import { allKeys, changedKeys, type KeysByPack, noKeys } from './pack-keys';
import {
  allCopies,
  copiesNewestFirst,
  CopyFolder,
  type CopyHead,
  type CopyPack,
  HEAD_FOLDER,
  imageName,
  isNewer,
  listIn,
  recordsName,
  SAFETY_COPY_VERSION,
} from './safety-copy-files';

/** One update of a copy. */
class CopyUpdate {
  private everyKey?: Promise<KeysByPack>;

  constructor(
    private readonly copy: CopyFolder,
    private readonly info: LibraryInfo,
    private readonly read: Reader,
  ) {}

  /** A thorough one also looks at the packs that have not changed, and mends them. */
  async run(isThorough: boolean, replaces: string[]): Promise<void> {
    const { copy, info, read } = this;
    const known = await copy.readHead();
    if (isNewer(known)) throw new Problem('errors.newerLibrary');
    const since = known && known.revision <= info.revision ? known.revision : -1;
    const changed = await read((db) => changedKeys(db, info, since));
    const looksAtAll = isThorough || since < 0;

    const packs = { ...known?.packs };
    const found = looksAtAll ? [...(await this.allKeys()).keys(), ...(await copy.packs())] : [];
    for (const pack of found) packs[pack] ??= info.revision;
    for (const pack of changed.keys()) packs[pack] = info.revision;

    // The head goes first and names every pack, so a restore can tell where an update stopped.
    if (since < info.revision || changed.size > 0) {
      const lists = await read((db) => nextLists(db, info, known));
      const savedAt = new Date().toISOString();
      const head: CopyHead = {
        ...info,
        ...lists,
        version: SAFETY_COPY_VERSION,
        savedAt,
        packs,
        replaces,
      };
      await copy.writeRecords(HEAD_FOLDER, info.revision, head);
    }

    for (const [pack, revision] of Object.entries(packs)) {
      const isDue = changed.has(pack) || (looksAtAll && !(await this.isInOrder(pack, revision)));
      if (!isDue) continue;
      const last = await copy.readPack(pack);
      // Without its last file, a pack needs the books that have not changed as well.
      const isInStep = !looksAtAll && last?.revision === known?.packs?.[pack];
      const keys = (isInStep ? changed : await this.allKeys()).get(pack) ?? noKeys();
      await this.writePack(
        pack,
        revision,
        await read((db) => nextPack(db, info, keys, last?.content)),
      );
    }
  }

  private allKeys(): Promise<KeysByPack> {
    return (this.everyKey ??= this.read((db) => allKeys(db, this.info)));
  }

  private async isInOrder(pack: string, revision: number): Promise<boolean> {
    const { images } = (await this.allKeys()).get(pack) ?? noKeys();
    return this.copy.holds(pack, [recordsName(revision), ...images]);
  }

  private async writePack(pack: string, revision: number, content: CopyPack): Promise<void> {
    const { copy } = this;
    const coverIds = content.records.flatMap(({ covers }) => listIn(covers).map(({ id }) => id));
    const present = await copy.files.list(`${copy.path}/${pack}`);
    for (const id of coverIds.filter((coverId) => !present.includes(imageName(coverId)))) {
      // It may have been deleted just now; the next update then rewrites this pack.
      const [image] = await this.read((db) => readImages(db.images, [id]));
      const path = `${copy.path}/${pack}/${imageName(id)}`;
      if (image) await copy.files.create(path, fromUint8Array(new Uint8Array(image)));
    }
    await copy.writeRecords(pack, revision, content, coverIds.map(imageName));
  }
}

/** Keeps a copy of the library in the phone's private files, in case IndexedDB is evicted. */
@Injectable({ providedIn: 'root' })
export class SafetyCopy {
  private readonly database = inject(Database);
  /** The library as the last update found it, if that got to its end. */
  private copied?: { id: string; state: string };

  /** Writes what the copy lacks. One update must end before the next. The first is thorough. */
  async update(isThorough: boolean): Promise<void> {
    const info = await this.database.read((_, current) => current);
    const state = [info.revision, unrecordedDeletions(info).length].join();
    const isInStep = !isThorough && this.copied?.id === info.id;
    if (isInStep && this.copied?.state === state) return;
    this.copied = undefined;

    const copyId = info.copyId ?? (await copiesNewestFirst())[0]?.folder.copyId ?? info.id;
    const copy = new CopyFolder(copyId);
    const others = (await allCopies()).filter(({ path }) => path !== copy.path);
    const update = new CopyUpdate(copy, info, this.database.readerOf(info, 'id'));
    await update.run(
      !isInStep,
      others.map(({ path }) => path),
    );

    // What the copy replaces goes only now that it is whole.
    for (const other of others) {
      if (!isNewer(await other.readHead())) await other.files.deleteFolder(other.path);
    }
    this.copied = { id: info.id, state };
  }
}
