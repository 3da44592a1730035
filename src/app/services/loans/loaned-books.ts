import { computed, inject, Injectable } from '@angular/core';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { isOverdue } from '#models/loans/open-loan';
import type { OnLoan } from '#models/loans/people';
import { Catalog } from '#services/catalog/catalog';
import { Today } from './today';

export type LoanedEntry = CatalogEntry & OnLoan;

/** The few books of the catalog that are on loan, or once were. */
@Injectable({ providedIn: 'root' })
export class LoanedBooks {
  private readonly entries = inject(Catalog).unsorted;
  private readonly now = inject(Today).now;
  private readonly ever = computed(
    () => this.entries()?.filter(({ loanPeople }) => loanPeople.length > 0) ?? [],
  );

  readonly isLoaded = computed(() => this.entries() !== null);
  readonly exist = computed(() => this.ever().length > 0);
  readonly open = computed(() =>
    this.ever().filter((entry): entry is LoanedEntry => entry.loan !== null),
  );
  readonly hasOverdue = computed(() => this.open().some(({ loan }) => isOverdue(loan, this.now())));
  /** A name stands once for each book. */
  readonly people = computed(() => this.ever().flatMap(({ loanPeople }) => loanPeople));
}
