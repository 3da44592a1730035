import { Component, DestroyRef, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { Destination } from '#models/backup/export-target';
import { Problem } from '#models/failures/problem';
import type { Choices } from '#models/merge/library-merge';
import type { MergePreview } from '#models/merge/merge-preview';
import type { Message } from '#models/text/message';
import { BackupExport, type Exported } from '#services/backup/backup-export';
import { BackupImport, ForeignFile, type Replacement } from '#services/backup/backup-import';
import type { LibraryBuilder } from '#services/backup/library-builder';
import { Catalog } from '#services/catalog/catalog';
import { isList } from '#services/lists/list-files';
import { MissingCovers } from '#services/lookup/missing-covers';
import { BackupMerge } from '#services/merge/backup-merge';
import { Language } from '#services/settings/language';
import { LibrarySummary } from '#services/storage/library-summary';
import { SaveOnDevice } from '#shared/controls/save-on-device';
import { Dialogs } from '#shared/dialogs/dialogs';
import { DuplicatesOffer } from '#shared/duplicates/duplicates-offer';
import { FileButton } from '#shared/controls/file-button';
import { Outcome } from '#shared/tasks/outcome';
import { ProgressDialog } from '#shared/dialogs/progress-dialog';
import { Task } from '#shared/tasks/task';
import { importQuestion } from './merge/import-question';
import { MergeDialog } from './merge/merge-dialog';

interface MergeQuestion {
  preview: MergePreview;
  earlier: Choices | null;
  answer: (choices: Choices | null) => void;
}

function exported({ delivery, leftOut }: Exported): Message {
  // What is missing matters more than where the file is.
  if (leftOut.records + leftOut.images > 0)
    return { key: 'backup.exportedInPart', params: { ...leftOut } };
  if (typeof delivery === 'object') return { key: 'backup.savedAt', params: delivery };
  return { key: 'backup.exported' };
}

@Component({
  selector: 'app-backup-section',
  imports: [
    DuplicatesOffer,
    FileButton,
    IonButton,
    MergeDialog,
    Outcome,
    ProgressDialog,
    RouterLink,
    SaveOnDevice,
    TranslatePipe,
  ],
  templateUrl: './backup-section.html',
  styles: `
    app-outcome.before-offer {
      scroll-margin-bottom: 10rem;
    }
  `,
})
export class BackupSection {
  private readonly backupExport = inject(BackupExport);
  private readonly backupImport = inject(BackupImport);
  private readonly backupMerge = inject(BackupMerge);
  private readonly catalog = inject(Catalog);
  private readonly dialogs = inject(Dialogs);
  private readonly missingCovers = inject(MissingCovers);
  protected readonly info = inject(LibrarySummary).info;
  protected readonly language = inject(Language);

  protected readonly task = new Task();
  protected readonly question = signal<MergeQuestion | null>(null);
  protected readonly hasMerged = signal(false);

  constructor() {
    inject(DestroyRef).onDestroy(() => this.question()?.answer(null));
  }

  protected export(destination?: Destination): Promise<void> {
    return this.task.run(async () => {
      // A backup needs a library that holds still.
      await this.missingCovers.stop();
      const done = await this.backupExport.run({
        destination,
        onProgress: this.task.showProgress('backup.exporting'),
        confirmSaved: () => this.confirmSaved(),
      });
      if (done) this.task.succeed(exported(done));
    });
  }

  protected import(file: File): Promise<void> {
    return this.task.run(async () => {
      this.hasMerged.set(false);
      // Nothing may come before the reading: a cloud drive's file does not wait.
      const importing = this.backupImport.run(file, {
        onChecking: this.task.showProgress('backup.checking'),
        confirm: (replacement) => this.mergeOrConfirm(replacement),
        onWriting: (fraction) => this.task.progress.set({ label: 'backup.importing', fraction }),
      });
      const isReplaced = await importing.catch(async (error: unknown) => {
        const isOne = error instanceof ForeignFile && (await isList(error.start));
        throw isOne ? new Problem('backup.isList') : error;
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

  /** Answers whether the library is to be replaced. */
  private async mergeOrConfirm(replacement: Replacement): Promise<boolean> {
    await this.missingCovers.stop();
    this.task.progress.set(null);
    const canMerge = replacement.current !== null;
    const answer = await this.dialogs.choose(
      canMerge ? 'backup.mergeOrReplaceTitle' : 'backup.replaceTitle',
      importQuestion(replacement, this.language),
      canMerge ? ['merge.merge', 'backup.replace'] : ['backup.replace'],
      'backup.replace',
    );
    if (answer === 'merge.merge') await this.merge(replacement.backup);
    return answer === 'backup.replace';
  }

  private async merge(backup: LibraryBuilder): Promise<void> {
    const applied = await this.backupMerge.run(backup, {
      comparing: () => this.task.showProgress('merge.comparing'),
      decide: (preview, earlier) => this.decide(preview, earlier),
      writing: () => this.task.showProgress('merge.writing'),
    });
    if (!applied) return;
    await this.catalog.settle();
    this.task.succeed({ key: 'merge.done' });
    this.hasMerged.set(true);
  }

  private decide(preview: MergePreview, earlier: Choices | null): Promise<Choices | null> {
    this.task.progress.set(null);
    return new Promise<Choices | null>((answer) =>
      this.question.set({ preview, earlier, answer }),
    ).finally(() => this.question.set(null));
  }
}
