import { inject, Injector } from '@angular/core';
import { RedirectCommand, type ResolveFn, Router } from '@angular/router';
import type { BookRecord } from '#models/book/book';
import { Catalog } from '#services/catalog/catalog';

/** Sends an unknown id to the Library. It hands the book on, so a screen never opens blank. */
export const bookExists: ResolveFn<BookRecord> = async (route) => {
  const toLibrary = new RedirectCommand(inject(Router).parseUrl('/library'));
  const injector = inject(Injector);
  // Saving brings the rules of a book along, which the start does not need.
  const { Books } = await import('#services/book/books');
  const id = route.paramMap.get('id') ?? '';
  const record = await injector
    .get(Books)
    .find(id)
    .catch(() => null);
  if (!record) injector.get(Catalog).doubt(id);
  return record ?? toLibrary;
};
