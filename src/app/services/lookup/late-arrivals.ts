import { inject, Injectable } from '@angular/core';
import type { BookFields } from '#models/book/book';
import { fieldsToFill } from '#models/book/book-change';
import type { NewCover } from '#models/covers/cover';
import { clip } from '#models/text/text';
import { Books } from '#services/book/books';
import { Notices } from '#services/text/notices';
import type { Draft } from './prefill';

/** Saving never waits for the network. What arrives after the save goes into the stored book. */
@Injectable({ providedIn: 'root' })
export class LateArrivals {
  private readonly books = inject(Books);
  private readonly notices = inject(Notices);
  private readonly filledByBook = new Map<string, Partial<BookFields>>();

  /** What was filled in here, which an open form must not take for another window's work. */
  filledInto(id: string): Partial<BookFields> {
    return this.filledByBook.get(id) ?? {};
  }

  /** For a book that was saved from a draft with no form between. */
  complete(id: string, { details, cover }: Draft): void {
    void details?.then((arrived) => arrived && this.addDetails(id, arrived));
    void cover?.then((arrived) => this.addCover(id, arrived));
  }

  async addDetails(id: string, details: Partial<BookFields>): Promise<void> {
    const fields = (book: BookFields): Partial<BookFields> => {
      this.filledByBook.set(id, fieldsToFill(book, details));
      return this.filledInto(id);
    };
    await this.books.update(id, { fields }).catch(console.warn);
  }

  /** The reader has moved on by now, so a failure names the book. */
  async addCover(id: string, cover: NewCover | null): Promise<void> {
    const adding = cover && this.books.update(id, { addCovers: [cover] }).then(() => true);
    if (await adding?.catch(() => false)) return;
    const record = await this.books.find(id).catch(() => null);
    if (!record) return;
    const params = { title: clip(record.book.title, 80) };
    this.notices.current.set({ key: 'covers.fetchFailedFor', params });
  }
}
