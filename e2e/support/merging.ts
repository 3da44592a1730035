// Several devices under Vitest, each with a storage and a clock of its own.
import { NodeApp } from './node-app';
import Dexie from 'dexie';
import { IDBFactory } from 'fake-indexeddb';
import { vi } from 'vitest';
import { conflictKey } from '#models/merge/library-merge';
import { BackupImport } from '#services/backup/backup-import';
import { Steps } from '#services/deleted/steps';
import { BackupMerge } from '#services/merge/backup-merge';
import { putBack } from '#services/storage/kept/put-back';
import { backup, TIME } from './records';

const ignore = () => undefined;
let time = Date.parse(TIME);

export class Copy {
  private storage = new IDBFactory();
  private running;

  /** Its clock is wrong by that many milliseconds. */
  constructor(public clockError = 0) {}

  /** Each use takes the clock on by a second. */
  get app() {
    Dexie.dependencies.indexedDB = this.storage;
    vi.setSystemTime((time += 1000) + this.clockError);
    return (this.running ??= new NodeApp());
  }

  static async of(parts, clockError = 0) {
    const copy = new Copy(clockError);
    await copy.replace(new Blob([JSON.stringify(backup(parts))]));
    return copy;
  }

  file = () => this.app.export();
  edit = (id, fields) => this.app.books.update(id, { fields });
  book = async (id) => (await this.app.books.find(id))?.book;
  putBack = (id) => this.app.database.write((db, info) => putBack(db, info, 'books', [id]));
  count = (table) => this.app.database.read((db) => db.table(table).count());

  async takeBackLastStep() {
    const { injector, database } = this.app;
    const name = await database.read(async (db, { id }) => {
      const { revision } = await db.steps.toCollection().last();
      return { id, revision };
    });
    await injector.get(Steps).takeBack(name);
  }

  /** Gives the preview. `choose` may answer a conflict, and `onPreview` may decline with false. */
  async merge(content, { choose = ignore, onPreview = ignore } = {}) {
    const { injector } = this.app;
    let applied;
    const decide = async (preview, earlier) => {
      if ((await onPreview(preview, earlier)) === false) return null;
      const answers = preview.conflicts.flatMap((entry) =>
        entry.fields.map((field) => [conflictKey(entry, field.name), choose(field)]),
      );
      return new Map(answers);
    };
    const steps = { comparing: () => ignore, decide, writing: () => ignore };
    const file = content instanceof Blob ? content : new Blob([JSON.stringify(content)]);
    await injector.get(BackupImport).run(file, {
      onChecking: ignore,
      onWriting: ignore,
      async confirm({ backup: checked }) {
        applied = await injector.get(BackupMerge).run(checked, steps);
        return false;
      },
    });
    return applied;
  }

  async replace(file) {
    const steps = { onChecking: ignore, onWriting: ignore, confirm: async () => true };
    await this.app.injector.get(BackupImport).run(file, steps);
    // It has to open the new library before another device takes its turn.
    await this.app.info();
  }

  mergeFrom = async (other, options) => this.merge(await other.file(), options);
}

/** All that two libraries have to agree on. */
export function libraryIn(file) {
  const keyOf = ({ kind, id, year, bookId, collectionId }) =>
    [kind, id, year, bookId, collectionId].join();
  const lists = Object.entries(file).filter(([, value]) => Array.isArray(value));
  return Object.fromEntries(
    lists.map(([name, records]) => [
      name,
      records.toSorted((a, b) => keyOf(a).localeCompare(keyOf(b))),
    ]),
  );
}
