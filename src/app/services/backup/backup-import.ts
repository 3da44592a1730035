import { inject, Injectable } from '@angular/core';
import type { BackupChecker } from '../../models/backup/backup-checker';
import { BackupParser } from '../../models/backup/backup-parser';
import { BACKUP_LIMITS } from '../../models/backup/backup-schema';
import { Problem } from '../../models/text/problem';
import { Database } from '../storage/database';
import { ImageResizer } from '../covers/image-resizer';
import { emptyHead } from '../storage/tables';
import { LibraryBuilder, type OnProgress } from '../storage/library-builder';

const PIECE_BYTES = 2 * 2 ** 20;

export type Counts = BackupChecker['counts'];

interface ImportSteps {
  onChecking: OnProgress;
  confirm: (current: Counts, incoming: Counts) => Promise<boolean>;
  onWriting: OnProgress;
}

async function readPiece(file: Blob, start: number): Promise<Uint8Array> {
  try {
    return new Uint8Array(await file.slice(start, start + PIECE_BYTES).arrayBuffer());
  } catch {
    throw new Problem('backup.unreadable');
  }
}

async function check(file: Blob, builder: LibraryBuilder, onProgress: OnProgress): Promise<void> {
  const parser = new BackupParser();
  let problem: Problem | undefined;
  for (let start = 0; start < file.size; start += PIECE_BYTES) {
    onProgress(start / file.size);
    const items = parser.write(await readPiece(file, start));
    if (!problem) {
      try {
        await builder.add(items);
        if (start + PIECE_BYTES >= file.size) await builder.imagesStored;
        [problem] = builder.damagedCovers.values();
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
        problem = error;
      }
    }
    // Until the format is known, a bad record may only mean another app's file or a newer version.
    if (problem && parser.isRecognized) throw problem;
  }
  parser.end();
  builder.checker.checkReferences();
}

@Injectable({ providedIn: 'root' })
export class BackupImport {
  private readonly database = inject(Database);
  private readonly images = inject(ImageResizer);

  /** Answers whether the library was replaced. If it throws, the library is unchanged. */
  async run(file: Blob, steps: ImportSteps): Promise<boolean> {
    if (file.size > BACKUP_LIMITS.bytes) {
      throw new Problem('backup.fileTooLarge', { limit: BACKUP_LIMITS.gigabytes });
    }
    return this.database.replace(async (db, id) => {
      const builder = new LibraryBuilder(db, this.images);
      await check(file, builder, steps.onChecking);
      const { lastExportAt, ...current } = await this.database.read(async (old, head) => ({
        lastExportAt: head.lastExportAt,
        books: head.bookCount,
        collections: await old.collections.count(),
        covers: await old.covers.count(),
      }));
      if (!(await steps.confirm(current, builder.checker.counts))) return false;
      steps.onWriting(0);
      await builder.finish({ ...emptyHead(id), lastExportAt }, steps.onWriting);
      return true;
    });
  }
}
