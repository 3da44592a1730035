import {
  afterRenderEffect,
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  output,
  signal,
  viewChild,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { Work } from '#models/authors/work';
import { authorLine, type CatalogEntry } from '#models/catalog/catalog-entry';
import { languageName } from '#models/settings/language';
import type { Message } from '#models/text/message';
import { Wishlist } from '#services/authors/wishlist';
import { Language } from '#services/settings/language';
import { OwnBook } from '#shared/book/own-book';
import { Modal } from '#shared/dialogs/modal';
import { Outcome } from '#shared/tasks/outcome';
import { Task } from '#shared/tasks/task';
import { WorkCover } from './work-cover';

/** A work's catalogue card, from which it goes onto the wishlist. */
@Component({
  selector: 'app-work-preview',
  imports: [IonButton, Modal, Outcome, OwnBook, RouterLink, TranslatePipe, WorkCover],
  templateUrl: './work-preview.html',
  styleUrl: './work-preview.scss',
})
export class WorkPreview {
  private readonly wishlist = inject(Wishlist);
  private readonly locale = inject(Language).locale;
  private readonly heading = viewChild.required<ElementRef<HTMLElement>>('heading');

  readonly work = input.required<Work>();
  /** A book that may be this work. */
  readonly doubt = input<CatalogEntry | null>(null);
  readonly closed = output();

  protected readonly added: Message = { key: 'author.added' };
  protected readonly bookId = signal<string | null>(null);
  protected readonly task = new Task();
  protected readonly lacksCover = signal(false);
  protected readonly authors = computed(() => authorLine(this.work().fields.authors));
  protected readonly languageName = computed(() =>
    languageName(this.work().fields.language ?? 'und', this.locale()),
  );

  constructor() {
    // The button that had the focus has gone by then.
    afterRenderEffect(() => {
      if (this.bookId()) this.heading().nativeElement.focus({ preventScroll: true });
    });
  }

  protected async add(): Promise<void> {
    if (this.bookId()) return;
    await this.task.run(async () => {
      const { bookId, coverSaved } = await this.wishlist.add(this.work());
      this.bookId.set(bookId);
      this.lacksCover.set(!(await coverSaved));
    });
  }
}
