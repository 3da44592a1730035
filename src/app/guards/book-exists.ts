import { inject, Injector } from '@angular/core';
import { RedirectCommand, type ResolveFn, Router } from '@angular/router';
import type { BookRecord } from '#models/book/book';
import { Books } from '#services/book/books';
import { Catalog } from '#services/catalog/catalog';

/** Sends an unknown id to the Library. It hands the book on, so a screen never opens blank. */
export const bookExists: ResolveFn<BookRecord> = async (route) => {
  const toLibrary = new RedirectCommand(inject(Router).parseUrl('/library'));
  // Asking for the catalog starts it loading, which a book that is there need not wait for.
  const injector = inject(Injector);
  const id = route.paramMap.get('id') ?? '';
  const record = await inject(Books)
    .find(id)
    .catch(() => null);
  if (!record) injector.get(Catalog).doubt(id);
  return record ?? toLibrary;
};
