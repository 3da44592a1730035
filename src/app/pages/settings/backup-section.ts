import { Component, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { Counts } from '../../models/backup/backup-checker';
import { describeFailure, type Message, Problem } from '../../models/text/problem';
import { BackupExport } from '../../services/backup/backup-export';
import { BackupImport, type Replacement } from '../../services/backup/backup-import';
import { isList } from '../../services/lists/list-files';
import { MissingCovers } from '../../services/lists/missing-covers';
import { Language } from '../../services/settings/language';
import type { Progress } from '../../services/storage/database';
import { LibrarySummary } from '../../services/storage/library-summary';
import { Dialogs } from '../../shared/dialogs';
import { FileButton } from '../../shared/file-button';
import { Outcome } from '../../shared/outcome';
import { ProgressDialog } from '../../shared/progress-dialog';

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

@Component({
  selector: 'app-backup-section',
  imports: [FileButton, IonButton, Outcome, ProgressDialog, RouterLink, TranslatePipe],
  templateUrl: './backup-section.html',
  styles: `
    .actions > * {
      flex: 1 1 auto;
    }
  `,
})
export class BackupSection {
  private readonly backupExport = inject(BackupExport);
  private readonly backupImport = inject(BackupImport);
  private readonly dialogs = inject(Dialogs);
  private readonly missingCovers = inject(MissingCovers);
  private isBusy = false;
  protected readonly head = inject(LibrarySummary).head;
  protected readonly language = inject(Language);

  protected readonly progress = signal<Progress | null>(null);
  protected readonly outcome = signal<{ message: Message; isFailure: boolean } | null>(null);

  protected export(): Promise<void> {
    return this.run('backup.exported', () => {
      const onProgress = this.showing('backup.exporting');
      onProgress(0);
      return this.backupExport.run({ onProgress, confirmSaved: () => this.confirmSaved() });
    });
  }

  protected import(file: File): Promise<void> {
    return this.run('backup.imported', () =>
      this.backupImport
        .run(file, {
          onChecking: this.showing('backup.checking'),
          confirm: (replacement) => this.confirmReplacing(replacement),
          onWriting: this.showing('backup.importing'),
        })
        .catch(async (error: unknown) => {
          const isForeign = error instanceof Problem && error.key === 'backup.notRecognized';
          throw isForeign && (await isList(file)) ? new Problem('backup.isList') : error;
        }),
    );
  }

  private showing(label: string): (fraction: number) => void {
    return (fraction) => this.progress.set({ label, fraction });
  }

  private confirmSaved(): Promise<boolean> {
    this.progress.set(null);
    return this.dialogs.confirm({
      title: 'backup.savedTitle',
      message: 'backup.savedMessage',
      yes: 'backup.saved',
      no: 'backup.notSaved',
    });
  }

  private confirmReplacing({ current, incoming, exportedAt }: Replacement): Promise<boolean> {
    this.progress.set(null);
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

  private async run(success: string, work: () => Promise<boolean>): Promise<void> {
    if (this.isBusy) return;
    this.isBusy = true;
    this.outcome.set(null);
    // A backup needs a library that holds still.
    await this.missingCovers.stop();
    try {
      if (await work()) this.outcome.set({ message: { key: success }, isFailure: false });
    } catch (error) {
      this.outcome.set({ message: describeFailure(error), isFailure: true });
    }
    this.progress.set(null);
    this.isBusy = false;
  }
}
