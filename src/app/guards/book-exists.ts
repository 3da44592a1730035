import { inject } from '@angular/core';
import { RedirectCommand, type ResolveFn, Router } from '@angular/router';
import type { BookRecord } from '../models/book/book';
import { Books } from '../services/book/books';

/** Sends an unknown id to the Library. It hands the book on, so a screen never opens blank. */
export const bookExists: ResolveFn<BookRecord> = async (route) => {
  const toLibrary = new RedirectCommand(inject(Router).parseUrl('/library'));
  const record = await inject(Books)
    .find(route.paramMap.get('id') ?? '')
    .catch(() => null);
  return record ?? toLibrary;
};
