import {
  Component,
  computed,
  DestroyRef,
  inject,
  input,
  output,
  resource,
  signal,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { Destination } from '#models/backup/export-target';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { Problem } from '#models/failures/problem';
import { MOST_BOOKS_WITH_COVERS } from '#models/lists/hand-over/catalogue-writer';
import {
  filledParts,
  LIST_FORMS,
  type ListForm,
  type PrivatePart,
} from '#models/lists/hand-over/writer';
import { ListExport } from '#services/lists/list-export';
import { coversIn, type ListOrder } from '#services/lists/list-writers';
import { copyText } from '#services/platform/clipboard';
import { SaveOnDevice } from '#shared/controls/save-on-device';
import { Modal } from '#shared/dialogs/modal';
import { Outcome } from '#shared/tasks/outcome';
import { Task } from '#shared/tasks/task';

const FORM_TEXTS: Record<ListForm, { name: string; hint: string }> = {
  table: { name: 'handOver.table', hint: 'handOver.tableHint' },
  message: { name: 'handOver.message', hint: 'handOver.messageHint' },
  catalogue: { name: 'handOver.catalogue', hint: 'handOver.catalogueHint' },
};
const PART_TEXTS: Record<PrivatePart, string> = {
  notes: 'book.notes',
  quotes: 'quotes.title',
  prices: 'prices.title',
  shelves: 'shelves.title',
  loans: 'loans.title',
};
/** No messenger takes a longer text, so more books go only as a file. */
const MOST_BOOKS_TO_COPY = 500;

/** Asks in which form books are handed over, and what private parts go with them. */
@Component({
  selector: 'app-hand-over',
  imports: [IonButton, Modal, Outcome, SaveOnDevice, TranslatePipe],
  templateUrl: './hand-over.html',
  styleUrl: './hand-over.scss',
})
export class HandOver {
  readonly entries = input.required<readonly CatalogEntry[]>();
  readonly closed = output();

  private readonly listExport = inject(ListExport);
  private readonly lifetime = inject(DestroyRef);
  private readonly order = computed((): ListOrder => ({
    entries: this.entries(),
    form: this.form(),
    parts: this.parts(),
  }));

  protected readonly forms = LIST_FORMS;
  protected readonly formTexts = FORM_TEXTS;
  protected readonly partTexts = PART_TEXTS;
  protected readonly coverLimit = MOST_BOOKS_WITH_COVERS;
  protected readonly task = new Task();
  protected readonly form = signal<ListForm>('table');
  protected readonly parts = signal<PrivatePart[]>([]);
  protected readonly offeredParts = computed(() => filledParts(this.entries()));
  protected readonly losesCovers = computed(() => coversIn(this.order()) === 'dropped');
  protected readonly canCopy = computed(
    () => this.form() === 'message' && this.entries().length <= MOST_BOOKS_TO_COPY,
  );
  /** It is made ahead, since the clipboard takes it only within the tap. */
  protected readonly text = resource({
    params: () => (this.canCopy() ? this.order() : undefined),
    loader: ({ params }) => this.listExport.toText(params),
  });

  protected choose(form: ListForm): void {
    this.form.set(form);
    this.task.clear();
  }

  protected tick(part: PrivatePart, isTicked: boolean): void {
    const others = this.parts().filter((other) => other !== part);
    this.parts.set(isTicked ? [...others, part] : others);
    this.task.clear();
  }

  protected export(destination?: Destination): Promise<void> {
    return this.task.run(async () => {
      const onProgress = this.task.showProgress('lists.exporting');
      const goOn = (fraction: number): void => {
        // Closing the dialog calls the export off.
        if (this.lifetime.destroyed) throw new Problem('lists.stopped');
        onProgress(fraction);
      };
      const done = await this.listExport.toFile(this.order(), goOn, destination);
      if (done) this.task.succeed(done);
    });
  }

  protected copy(): Promise<void> {
    return this.task.run(async () => {
      await copyText(
        this.text.hasValue() ? this.text.value() : await this.listExport.toText(this.order()),
      );
      this.task.succeed({ key: 'handOver.copied', params: { count: this.entries().length } });
    });
  }
}
