import { computed, inject, Injectable } from '@angular/core';
import { shelvesOf } from '#models/catalog/shelves';
import { Language } from '#services/settings/language';
import { Catalog } from './catalog';

@Injectable({ providedIn: 'root' })
export class Shelves {
  private readonly entries = inject(Catalog).unsorted;
  private readonly locale = inject(Language).locale;

  /** Empty until the library has loaded. */
  readonly all = computed(() => shelvesOf(this.entries() ?? [], this.locale()));
}
