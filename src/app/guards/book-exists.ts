import { inject } from '@angular/core';
import { type CanActivateFn, Router } from '@angular/router';
import { Books } from '../services/books';

export const bookExists: CanActivateFn = async (route) => {
  const library = inject(Router).parseUrl('/library');
  const record = await inject(Books)
    .find(route.paramMap.get('id') ?? '')
    .catch(() => null);
  return record ? true : library;
};
