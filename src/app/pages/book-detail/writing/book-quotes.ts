import { NgTemplateOutlet } from '@angular/common';
import { Component, computed, inject, input, output, signal } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { copyOutline, pencilOutline, trashOutline } from 'ionicons/icons';
import type { Book, Quote } from '#models/book/book';
import { authorLine } from '#models/catalog/entry-values';
import {
  bareText,
  byPage,
  readQuoteText,
  type TypedQuote,
  withoutQuote,
  withQuote,
} from '#models/reading/quotes';
import { parsePage } from '#models/reading/progress';
import { Undo } from '#services/book/undo';
import { copyText } from '#services/platform/clipboard';
import { Language } from '#services/settings/language';
import { Toasts } from '#services/text/toasts';
import { Field } from '#shared/controls/field';
import { IconButton } from '#shared/controls/icon-button';
import { Dialogs } from '#shared/dialogs/dialogs';
import { Task } from '#shared/tasks/task';
import { ShownBook } from '../shown-book';
import { Draft } from './draft';
import { WritingForm } from './writing-form';

const SHOWN_AT_FIRST = 5;

/** The passages that the reader keeps from a book, in the book's order. */
@Component({
  selector: 'app-book-quotes',
  imports: [Field, IconButton, NgTemplateOutlet, TranslatePipe, WritingForm],
  templateUrl: './book-quotes.html',
  styleUrls: ['./writing.scss', './book-quotes.scss'],
})
export class BookQuotes {
  private readonly shown = inject(ShownBook);
  private readonly dialogs = inject(Dialogs);
  private readonly language = inject(Language);
  private readonly toasts = inject(Toasts);
  private readonly undo = inject(Undo);

  readonly book = input.required<Book>();
  readonly left = output();

  readonly draft = new Draft<TypedQuote>(() => this.left.emit());
  protected readonly icons = { copy: copyOutline, edit: pencilOutline, delete: trashOutline };
  /** Holds what is wrong with the typed page, which shows beside that field. */
  protected readonly pageCheck = new Task();
  protected readonly showsAll = signal(false);
  protected readonly all = computed(() => byPage(this.book().quotes));
  protected readonly quotes = computed(() =>
    this.showsAll() ? this.all() : this.all().slice(0, SHOWN_AT_FIRST),
  );
  /** It is new, or was deleted in another window while it was being corrected. */
  protected readonly isDraftApart = computed(
    () => !this.quotes().some(({ id }) => id === this.draft.value()?.id),
  );

  add(): void {
    this.edit({ id: crypto.randomUUID(), text: '', addedAt: new Date().toISOString() });
  }

  protected edit(quote: Quote): void {
    this.pageCheck.clear();
    this.draft.open({ ...quote, page: String(quote.page ?? '') });
  }

  protected save(typed: TypedQuote): Promise<void> {
    return this.pageCheck.attempt(() => {
      const page = parsePage(typed.page);
      return this.draft.save(async () => {
        await this.put({ ...typed, text: readQuoteText(typed.text), page });
        // What was just written must not vanish among those that are not shown.
        this.showsAll.set(true);
      });
    });
  }

  protected remove(quote: Quote): Promise<void> {
    return this.draft.save(async () => {
      await this.shown.write(({ quotes }) => ({ quotes: withoutQuote(quotes, quote) }));
      this.undo.offer({ message: { key: 'quotes.deleted' }, takeBack: () => this.put(quote) });
    });
  }

  protected async copy(quote: Quote): Promise<void> {
    const { authors, title } = this.book();
    const page =
      quote.page !== undefined &&
      this.language.text({ key: 'quotes.citedPage', params: { page: quote.page } });
    const source = [authorLine(authors), title, page].filter(Boolean).join(', ');
    const text = this.language.text({
      key: 'quotes.cited',
      params: { text: bareText(quote), source },
    });
    if (await this.dialogs.attempt(copyText(text), 'quotes.notCopied'))
      await this.toasts.show({ key: 'quotes.copied' });
  }

  private put(quote: Quote): Promise<void> {
    return this.shown.write(({ quotes }) => ({ quotes: withQuote(quotes, quote) }));
  }
}
