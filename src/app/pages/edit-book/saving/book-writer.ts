import { inject, Injectable } from '@angular/core';
import type { Book, BookFields } from '#models/book/book';
import { type BookChange, boughtWith, changedFields, conflicts } from '#models/book/book-change';
import type { Cover } from '#models/covers/cover';
import { Problem } from '#models/failures/problem';
import { Books } from '#services/book/books';
import { LateArrivals } from '#services/lookup/late-arrivals';
import { Dialogs } from '#shared/dialogs/dialogs';

/** All the form's fields, with what it changes in covers and collections. */
export interface FormChange extends BookChange {
  fields: BookFields;
}

const CONFLICT = new Problem('edit.conflictMessage');

function isFetched({ kind }: Pick<Cover, 'kind'>): boolean {
  return kind === 'fetched';
}

/** The three ways in which a form is stored. Each gives the book's id. */
@Injectable({ providedIn: 'root' })
export class BookWriter {
  private readonly books = inject(Books);
  private readonly dialogs = inject(Dialogs);
  private readonly late = inject(LateArrivals);

  create(change: FormChange): Promise<string> {
    return this.books.create(change);
  }

  /** The form's fetched cover takes the place of the wish's. */
  async buy(wishId: string, change: FormChange): Promise<string> {
    const replaced = change.addCovers?.some(isFetched) ? await this.books.find(wishId) : null;
    await this.books.update(wishId, {
      ...change,
      fields: (wish) => boughtWith(wish, change.fields),
      removeCoverIds: replaced?.covers.filter(isFetched).map(({ id }) => id),
    });
    return wishId;
  }

  /** Null if the reader would rather not overwrite what another window changed. */
  async update(before: Book, change: FormChange): Promise<string | null> {
    const edits = changedFields(before, change.fields);
    try {
      await this.books.update(before.id, {
        ...change,
        fields: (current) => {
          const known = [before, { ...before, ...this.late.filledInto(before.id) }];
          if (conflicts(known, edits, current)) throw CONFLICT;
          return edits;
        },
      });
    } catch (error) {
      if (error !== CONFLICT) throw error;
      const question = { title: 'edit.conflictTitle', message: CONFLICT, yes: 'edit.overwrite' };
      if (!(await this.dialogs.confirm({ ...question, isDestructive: true }))) return null;
      await this.books.update(before.id, { ...change, fields: edits });
    }
    return before.id;
  }
}
