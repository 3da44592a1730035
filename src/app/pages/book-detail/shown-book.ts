import { computed, inject, Injectable } from '@angular/core';
import type { Book, BookFields } from '#models/book/book';
import { Books } from '#services/book/books';
import { Optimistic } from '#services/storage/optimistic';
import { OpenedBook } from '#shared/book/opened-book';
import { Dialogs } from '#shared/dialogs/dialogs';

type Edit = (book: Book) => Partial<BookFields>;

/** The book of one visit to Detail, and the ways in which the page's parts change it. */
@Injectable()
export class ShownBook {
  private readonly books = inject(Books);
  private readonly dialogs = inject(Dialogs);

  readonly opened = new OpenedBook();
  private readonly shown = new Optimistic(computed(() => this.opened.record()?.book));
  readonly book = this.shown.value;

  /** For a tap: it shows at once, and a failure is reported. Answers whether it worked. */
  change(edit: Edit): Promise<boolean> {
    const edited = (book?: Book): Book | undefined => book && { ...book, ...edit(book) };
    return this.dialogs.attempt(this.shown.change(edited, this.write(edit)));
  }

  /** For typed input, whose form shows what this throws. */
  async write(edit: Edit): Promise<void> {
    let written: Partial<BookFields> = {};
    await this.books.update(this.opened.id, { fields: (book) => (written = edit(book)) });
    // It stands in the record until the read that follows every write has replaced it.
    this.opened.record.update((old) => old && { ...old, book: { ...old.book, ...written } });
  }
}
