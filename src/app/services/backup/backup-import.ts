import { inject, Injectable } from '@angular/core';
import type { Counts } from '#models/backup/backup-checker';
import { BackupParser } from '#models/backup/backup-parser';
import { newLibraryInfo } from '#models/storage/library-info';
import { ImageResizer } from '#services/covers/image-resizer';
import { bytesOf } from '#services/platform/file-bytes';
import type { OnProgress } from '#models/text/message';
import { Database } from '#services/storage/database';
import { LibraryBuilder } from './library-builder';
import { LibrarySummary } from '#services/storage/library-summary';
import { switchToNewLibrary } from '#services/storage/opening/library-switch';

const PIECE_BYTES = 2 * 2 ** 20;

export interface Replacement {
  /** Null if the present library cannot be read. */
  current: Counts | null;
  incoming: Counts;
  exportedAt: string | null;
}

interface ImportSteps {
  onChecking: OnProgress;
  confirm: (replacement: Replacement) => Promise<boolean>;
  onWriting: OnProgress;
}

async function check(file: Blob, builder: LibraryBuilder, onProgress: OnProgress): Promise<void> {
  const parser = new BackupParser();
  for (let start = 0; start < file.size; start += PIECE_BYTES) {
    onProgress(start / file.size);
    const items = parser.write(await bytesOf(file.slice(start, start + PIECE_BYTES)));
    if (builder.problems.length === 0) await builder.add(items);
    if (start + PIECE_BYTES >= file.size) await builder.imagesStored;
    // Until the format is known, a bad record may only mean another app's file or a newer version.
    if (builder.problems[0] && parser.isRecognized) throw builder.problems[0];
  }
  parser.end();
  builder.checker.checkReferences();
}

@Injectable({ providedIn: 'root' })
export class BackupImport {
  private readonly database = inject(Database);
  private readonly summary = inject(LibrarySummary);
  private readonly images = inject(ImageResizer);

  /** Answers whether the library was replaced. If it throws, the library is unchanged. */
  async run(file: Blob, steps: ImportSteps): Promise<boolean> {
    const isReplaced = await switchToNewLibrary(async (db, id) => {
      const builder = new LibraryBuilder(db, this.images);
      await check(file, builder, steps.onChecking);
      const { counts: incoming, exportedAt } = builder.checker;
      const current = await this.countCurrent();
      if (!(await steps.confirm({ current, incoming, exportedAt }))) return false;
      steps.onWriting(0);
      const lastExportAt = this.summary.info()?.lastExportAt ?? null;
      await builder.finish({ ...newLibraryInfo(id), lastExportAt }, steps.onWriting);
      return true;
    });
    if (isReplaced) await this.database.followSwitch();
    return isReplaced;
  }

  /** An import is the way out of a library that does not open, so it must not depend on it. */
  private async countCurrent(): Promise<Counts | null> {
    if (this.summary.failure()) return null;
    return this.database
      .read(async (db) => ({
        books: this.summary.bookCount(),
        collections: await db.collections.count(),
        covers: await db.covers.count(),
      }))
      .catch(() => null);
  }
}
