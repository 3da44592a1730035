import { inject, Injectable } from '@angular/core';
import { sameBook } from '#models/authors/same-book/same-book';
import { type Book, type BookFields, isOnlyWished } from '#models/book/book';
import type { Message } from '#models/text/message';
import { clip } from '#models/text/text';
import { OwnEditions } from '#services/authors/own-editions';
import { Books } from '#services/book/books';
import { Catalog } from '#services/catalog/catalog';
import { Dialogs } from '#shared/dialogs/dialogs';

/** The form's own book, or the wish that the reader has now bought. */
export type SaveTarget = 'itself' | { wishId: string };

type Copy = Pick<Book, 'id' | 'title' | 'owned' | 'wishlist'>;

function naming(copy: Copy, claim = claimAbout(copy)): Message {
  return { key: 'edit.namedCopy', params: { claim: { key: claim }, title: clip(copy.title, 80) } };
}

function claimAbout(copy: Copy): string {
  if (copy.owned) return 'copies.owned';
  return copy.wishlist ? 'copies.wished' : 'copies.unowned';
}

/** What Save asks if the book is wished for or already here. Null if the reader calls it off. */
@Injectable({ providedIn: 'root' })
export class CopyQuestion {
  private readonly books = inject(Books);
  private readonly catalog = inject(Catalog);
  private readonly dialogs = inject(Dialogs);
  private readonly ownEditions = inject(OwnEditions);

  /** A stored book is asked about only when it gets the ISBN of another. */
  async settleIsbn(isbn13: string | null): Promise<SaveTarget | null> {
    return this.askAboutCopy((await this.withIsbn(isbn13))[0]);
  }

  async settleNew(book: BookFields): Promise<SaveTarget | null> {
    const copies = await this.withIsbn(book.isbn13);
    if (copies.length > 0) {
      const wish = book.owned ? copies.find(isOnlyWished) : undefined;
      if (!wish) return this.askAboutCopy(copies.find(({ owned }) => owned) ?? copies[0]);
      return this.askAboutWish(wish, 'edit.duplicateTitle', naming(wish), 'edit.addCopy');
    }
    // It also ends if the catalog cannot be loaded, which must not keep a book from being saved.
    await this.catalog.upToDate();
    const wish = book.owned ? this.ownEditions.wishFor(book) : undefined;
    if (wish) {
      const claim = wish.sameness === 'same' ? 'copies.wished' : 'copies.perhapsWished';
      return this.askAboutWish(
        wish.item,
        'edit.wishTitle',
        naming(wish.item, claim),
        'edit.addNew',
      );
    }
    // Another edition is another book, and a doubt blocks nothing.
    const same = this.ownEditions.of(book).find(({ item }) => sameBook(book, item) === 'same');
    return this.askAboutCopy(same?.item);
  }

  private async withIsbn(isbn13: string | null): Promise<Book[]> {
    return isbn13 ? this.books.withIsbn(isbn13) : [];
  }

  private async askAboutCopy(copy?: Copy): Promise<'itself' | null> {
    if (!copy) return 'itself';
    const answer = await this.dialogs.choose('edit.duplicateTitle', naming(copy), ['edit.addCopy']);
    return answer && 'itself';
  }

  private async askAboutWish(
    wish: Copy,
    title: string,
    message: Message,
    addKey: string,
  ): Promise<SaveTarget | null> {
    const answer = await this.dialogs.choose(title, message, ['copies.bought', addKey]);
    if (answer === null) return null;
    return answer === addKey ? 'itself' : { wishId: wish.id };
  }
}
