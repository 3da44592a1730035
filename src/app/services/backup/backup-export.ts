import { inject, Injectable } from '@angular/core';
import type { Delivery, Destination, ExportTarget } from '#models/backup/export-target';
import { localDay } from '#models/book/reading-dates';
import { Problem } from '#models/failures/problem';
import type { OnProgress } from '#models/text/message';
import { Database } from '#services/storage/database';
import { unrecordedDeletions } from '#services/storage/deletions';
import { withOldLibrary } from '#services/storage/opening/migration';
import { type BackupSource, BackupWriter } from './backup-writer';
import { openExportTarget } from './export-target';

interface ExportSteps {
  destination?: Destination;
  onProgress: OnProgress;
  /** Asks the reader, where the system does not tell whether the file was saved. */
  confirmSaved: () => Promise<boolean>;
}

/** What was too damaged to go into the backup. */
export interface LeftOut {
  records: number;
  images: number;
}

export interface Exported {
  delivery: Delivery;
  leftOut: LeftOut;
}

async function writeBackup(
  source: BackupSource,
  exportedAt: string,
  onProgress: OnProgress,
): Promise<[ExportTarget, LeftOut]> {
  const deletions = unrecordedDeletions(source.info).length;
  const lostCoverIds = new Set<string>();
  let target: ExportTarget;
  let writer: BackupWriter;
  // Books come before their images, so a lost main cover takes a second round without it.
  do {
    target = await openExportTarget(
      `book-library-${localDay(exportedAt)}.json`,
      'application/json',
    );
    writer = new BackupWriter(source, lostCoverIds, onProgress);
    for await (const piece of writer.pieces(exportedAt)) await target.append(piece);
  } while (writer.hasDanglingCover);
  // A deletion from a full storage raises no revision.
  if (unrecordedDeletions(source.info).length !== deletions)
    throw new Problem('backup.changedMeanwhile');
  return [target, { records: writer.damagedRecords, images: lostCoverIds.size }];
}

@Injectable({ providedIn: 'root' })
export class BackupExport {
  private readonly database = inject(Database);

  /** Null if the reader did not take the file. */
  async run({ destination, onProgress, confirmSaved }: ExportSteps): Promise<Exported | null> {
    const exportedAt = new Date().toISOString();
    const [target, leftOut] = await this.withSource((source) =>
      writeBackup(source, exportedAt, onProgress),
    );
    const delivery = await target.deliver(destination);
    if (delivery === 'refused' || (delivery === 'unknown' && !(await confirmSaved()))) return null;
    // The reader has the file, even if the storage is too full to note the date.
    await this.database
      .write((_, info) => Object.assign(info, { lastExportAt: exportedAt, unexportedChanges: 0 }))
      .catch(console.warn);
    return { delivery, leftOut };
  }

  /** A library that could not be migrated is exported as it is. */
  private async withSource<T>(work: (source: BackupSource) => Promise<T>): Promise<T> {
    const info = await this.database
      .read((_, current) => current)
      .catch((error: unknown) => {
        if (error instanceof Problem && error.key === 'errors.noRoomToUpdate') return null;
        throw error;
      });
    if (info) return work({ info, read: this.database.readerOf(info, 'id', 'revision') });
    return withOldLibrary((old) => work({ ...old, upgraded: (row) => old.rows.upgraded(row) }));
  }
}
