import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { Counts } from '#models/backup/backup-checker';
import { Problem } from '#models/failures/problem';
import type { Message } from '#models/text/message';
import { BackupExport, type LeftOut } from '#services/backup/backup-export';
import { BackupImport, type Replacement } from '#services/backup/backup-import';
import { Catalog } from '#services/catalog/catalog';
import { isList } from '#services/lists/list-files';
import { MissingCovers } from '#services/lookup/missing-covers';
import { Language } from '#services/settings/language';
import { LibrarySummary } from '#services/storage/library-summary';
import { Dialogs } from '#shared/dialogs/dialogs';
import { FileButton } from '#shared/controls/file-button';
import { Outcome } from '#shared/tasks/outcome';
import { ProgressDialog } from '#shared/dialogs/progress-dialog';
import { Task } from '#shared/tasks/task';

function summary({ books, collections, covers }: Counts): Message {
  return {
    key: 'backup.summary',
    params: {
      books: { key: 'library.count', params: { count: books } },
      collections: { key: 'collections.count', params: { count: collections } },
      covers: { key: 'covers.count', params: { count: covers } },
    },
  };
}

function exported({ records, images }: LeftOut): Message {
  if (records + images === 0) return { key: 'backup.exported' };
  return { key: 'backup.exportedInPart', params: { records, images } };
}

@Component({
  selector: 'app-backup-section',
  imports: [FileButton, IonButton, Outcome, ProgressDialog, RouterLink, TranslatePipe],
  templateUrl: './backup-section.html',
})
export class BackupSection {
  private readonly backupExport = inject(BackupExport);
  private readonly backupImport = inject(BackupImport);
  private readonly catalog = inject(Catalog);
  private readonly dialogs = inject(Dialogs);
  private readonly missingCovers = inject(MissingCovers);
  protected readonly info = inject(LibrarySummary).info;
  protected readonly language = inject(Language);

  protected readonly task = new Task();

  protected export(): Promise<void> {
    return this.run(async () => {
      const leftOut = await this.backupExport.run({
        onProgress: this.task.showProgress('backup.exporting'),
        confirmSaved: () => this.confirmSaved(),
      });
      if (leftOut) this.task.succeed(exported(leftOut));
    });
  }

  protected import(file: File): Promise<void> {
    return this.run(async () => {
      const isReplaced = await this.backupImport
        .run(file, {
          onChecking: this.task.showProgress('backup.checking'),
          confirm: (replacement) => this.confirmReplacing(replacement),
          onWriting: (fraction) => this.task.progress.set({ label: 'backup.importing', fraction }),
        })
        .catch(async (error: unknown) => {
          const isForeign = error instanceof Problem && error.key === 'backup.notRecognized';
          throw isForeign && (await isList(file)) ? new Problem('backup.isList') : error;
        });
      if (!isReplaced) return;
      await this.catalog.settle();
      this.task.succeed({ key: 'backup.imported' });
    });
  }

  private confirmSaved(): Promise<boolean> {
    this.task.progress.set(null);
    return this.dialogs.confirm({
      title: 'backup.savedTitle',
      message: 'backup.savedMessage',
      yes: 'backup.saved',
      no: 'backup.notSaved',
    });
  }

  private confirmReplacing({ current, incoming, exportedAt }: Replacement): Promise<boolean> {
    this.task.progress.set(null);
    return this.dialogs.confirm({
      title: 'backup.replaceTitle',
      message: {
        key: 'backup.replaceMessage',
        params: {
          current: current ? summary(current) : { key: 'errors.cannotRead' },
          incoming: summary(incoming),
          backup: exportedAt
            ? { key: 'backup.dated', params: { day: this.language.day(exportedAt) } }
            : { key: 'backup.undated' },
        },
      },
      yes: 'backup.replace',
      isDestructive: true,
    });
  }

  private run(work: () => Promise<void>): Promise<void> {
    return this.task.run(async () => {
      // A backup needs a library that holds still.
      await this.missingCovers.stop();
      await work();
    });
  }
}
