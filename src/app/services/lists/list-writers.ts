import { inject, Injectable } from '@angular/core';
import { isOnlyWished } from '#models/book/book';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { BookDescriber } from '#models/lists/hand-over/book-lines';
import { CatalogueWriter, MOST_BOOKS_WITH_COVERS } from '#models/lists/hand-over/catalogue-writer';
import { ListWriter } from '#models/lists/hand-over/list-writer';
import { MessageWriter } from '#models/lists/hand-over/message-writer';
import type { ListForm, PrivatePart, Wording, Writer } from '#models/lists/hand-over/writer';
import { Language } from '#services/settings/language';

export interface ListOrder {
  entries: readonly CatalogEntry[];
  form: ListForm;
  parts: readonly PrivatePart[];
}

/** `dropped` if the catalogue has too many books to hold them. */
export function coversIn({ entries, form }: ListOrder): 'none' | 'kept' | 'dropped' {
  if (form !== 'catalogue' || !entries.some(({ coverId }) => coverId)) return 'none';
  return entries.length > MOST_BOOKS_WITH_COVERS ? 'dropped' : 'kept';
}

/** Sets up the writer of each form, in the reader's language. */
@Injectable({ providedIn: 'root' })
export class ListWriters {
  private readonly language = inject(Language);

  for(order: ListOrder): Writer {
    const { entries, form, parts } = order;
    const wording: Wording = {
      locale: this.language.locale(),
      text: (message) => this.language.text(message),
    };
    if (form === 'table') return new ListWriter(wording.locale, parts);
    const describer = new BookDescriber(wording, parts);
    const title = wording.text(entries.every(isOnlyWished) ? 'book.wishlist' : 'handOver.myBooks');
    if (form === 'message') return new MessageWriter(describer, title);
    return new CatalogueWriter(describer, wording, {
      title,
      remarks: this.remarksOn(order),
      hasCovers: coversIn(order) === 'kept',
      hasProse: parts.includes('notes') || parts.includes('quotes'),
    });
  }

  private remarksOn(order: ListOrder): string[] {
    const { language } = this;
    const params = { count: order.entries.length, day: language.day(new Date().toISOString()) };
    const dropped = { key: 'handOver.noCovers', params: { limit: MOST_BOOKS_WITH_COVERS } };
    const remarks = [
      { key: 'handOver.asOf', params },
      ...(coversIn(order) === 'dropped' ? [dropped] : []),
    ];
    return remarks.map((remark) => language.text(remark));
  }
}
