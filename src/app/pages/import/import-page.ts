import { Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { IonSpinner } from '@ionic/angular/ion-spinner';
import { TranslatePipe } from '@ngx-translate/core';
import type { HasUnsavedChanges } from '#guards/unsaved-changes';
import { APP_NAMES } from '#models/lists/apps/apps';
import { allRemarks, type Remark } from '#models/lists/list-preview';
import { Problem } from '#models/failures/problem';
import type { Message } from '#models/text/message';
import { Undo } from '#services/book/undo';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { Steps } from '#services/deleted/steps';
import { ListDraft } from '#services/lists/list-draft';
import { type Added, ListImport } from '#services/lists/list-import';
import { MissingCovers } from '#services/lookup/missing-covers';
import { Trail } from '#services/platform/trail';
import { DuplicatesOffer } from '#shared/duplicates/duplicates-offer';
import { EmptyState } from '#shared/shell/empty-state';
import { FetchCovers } from '#shared/lookup/fetch-covers';
import { FileButton } from '#shared/controls/file-button';
import { Outcome } from '#shared/tasks/outcome';
import { ProgressDialog } from '#shared/dialogs/progress-dialog';
import { IsbnImport } from '#shared/scan-list/isbn-import';
import { Task } from '#shared/tasks/task';
import { TitleBar } from '#shared/shell/title-bar';
import { FilePreview } from './preview/file-preview';
import { RemarkList } from './remark-list';

@Component({
  selector: 'app-import-page',
  imports: [
    DuplicatesOffer,
    EmptyState,
    FetchCovers,
    FileButton,
    FilePreview,
    IonButton,
    IonContent,
    IonHeader,
    IonSpinner,
    IsbnImport,
    Outcome,
    ProgressDialog,
    RemarkList,
    RouterLink,
    TitleBar,
    TranslatePipe,
  ],
  providers: [ListDraft],
  templateUrl: './import-page.html',
  styleUrls: ['./fold.scss', './import-page.scss'],
})
export class ImportPage implements HasUnsavedChanges {
  private readonly listImport = inject(ListImport);
  private readonly missingCovers = inject(MissingCovers);
  private readonly steps = inject(Steps);
  private readonly undoing = inject(Undo);
  private isLeaving = false;
  protected readonly catalogQuery = inject(CatalogQuery);
  protected readonly draft = inject(ListDraft);
  protected readonly trail = inject(Trail);

  protected readonly appNames = APP_NAMES.join('\u00a0· ');
  protected readonly task = new Task();
  protected readonly added = signal<{ books: Added; remarks: Remark[] } | null>(null);
  protected readonly undone = signal<Message | null>(null);
  protected readonly canUndo = this.undoing.isPossible;
  /** The reader has asked to add this file's books. */
  protected readonly hasTried = signal(false);
  protected readonly addable = computed(() => {
    const preview = this.draft.list()?.preview;
    return preview && !preview.obstacle ? preview.counts.fresh : 0;
  });
  protected readonly showsOtherList = computed(
    () => this.added() !== null || (this.draft.fileName() !== null && !this.draft.isbns()),
  );

  hasUnsavedChanges(): boolean {
    return this.addable() > 0 && (this.hasTried() || Object.keys(this.draft.choices()).length > 0);
  }

  async stopSaving(): Promise<void> {
    this.isLeaving = true;
    await this.task.running;
    this.isLeaving = false;
  }

  ionViewDidLeave(): void {
    this.startOver();
  }

  protected open(file: File): void {
    this.startOver();
    this.draft.open(file);
  }

  protected add(): void {
    const list = this.draft.list();
    if (!list || this.draft.isReading()) return;
    this.hasTried.set(true);
    if (list.preview.ambiguousDate && !this.draft.choices().dayOrder) return;
    void this.task.run(async () => {
      const onProgress = this.task.showProgress('lists.adding');
      const books = await this.listImport.add(list, (fraction) => {
        if (this.isLeaving) throw new Problem('lists.stopped');
        onProgress(fraction);
      });
      this.draft.close();
      this.added.set({ books, remarks: allRemarks(list.preview) });
      this.undoing.offer({ takeBack: () => this.takeBack(books) });
    });
  }

  protected undo(): void {
    void this.task.run(() => this.undoing.takeBackLast());
  }

  private async takeBack(books: Added): Promise<void> {
    const onProgress = this.task.showProgress('lists.undoing');
    await this.missingCovers.stop();
    const count = await this.steps.takeBack(books.step, onProgress);
    this.added.set(null);
    this.undone.set(
      count > 0 ? { key: 'lists.undoneInPart', params: { count } } : { key: 'lists.undone' },
    );
  }

  private startOver(): void {
    this.draft.close();
    this.added.set(null);
    this.task.clear();
    this.undone.set(null);
    this.hasTried.set(false);
  }
}
