import { inject, Injectable } from '@angular/core';
import { type Book, isOnlyWished } from '#models/book/book';
import { Books } from '#services/book/books';
import { Dialogs } from '#shared/dialogs/dialogs';

/** The form's own book, or the wish that the reader has now bought. */
export type SaveTarget = 'itself' | Book;

@Injectable({ providedIn: 'root' })
export class CopyQuestion {
  private readonly books = inject(Books);
  private readonly dialogs = inject(Dialogs);

  /** Asks if the ISBN is in the library already. Null if the reader calls the save off. */
  async settle(isbn13: string | null, isNewBook: boolean): Promise<SaveTarget | null> {
    const copies = isbn13 ? await this.books.withIsbn(isbn13) : [];
    if (copies.length === 0) return 'itself';
    const wish = isNewBook ? copies.find(isOnlyWished) : undefined;
    const answer = await this.dialogs.choose(
      'edit.duplicateTitle',
      wish ? 'edit.wishedMessage' : 'edit.duplicateMessage',
      wish ? ['copies.bought', 'edit.addCopy'] : ['edit.addCopy'],
    );
    return answer && (wish && answer === 'copies.bought' ? wish : 'itself');
  }
}
