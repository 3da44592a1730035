import { Component, computed, inject } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { priceText } from '#models/loans/price';
import { Totals } from '#models/loans/totals';
import { Catalog } from '#services/catalog/catalog';
import { LibraryVisits } from '#services/catalog/library-visits';
import { Language } from '#services/settings/language';

/** What the owned books cost, in each currency. It shows once one of them has a price. */
@Component({
  selector: 'app-price-totals',
  imports: [TranslatePipe],
  template: `
    @if (totals().length > 0) {
      <section [attr.aria-label]="'prices.title' | translate">
        @for (total of totals(); track total.currency) {
          <button type="button" (click)="open(total.currency)">
            <strong>{{ priceText(total, language.locale()) }}</strong>
            {{ 'prices.paidFor' | translate: { count: total.count } }}
          </button>
        }
        @if (sums().unpriced; as count) {
          <button type="button" (click)="open(undefined)">
            {{ 'prices.ownedUnpriced' | translate: { count } }}
          </button>
        }
      </section>
    }
  `,
  styleUrl: './price-totals.scss',
})
export class PriceTotals {
  private readonly entries = inject(Catalog).unsorted;
  private readonly visits = inject(LibraryVisits);
  protected readonly language = inject(Language);

  protected readonly priceText = priceText;
  protected readonly sums = computed(() => {
    const sums = new Totals();
    for (const { owned, price } of this.entries() ?? []) if (owned) sums.add(price);
    return sums;
  });
  protected readonly totals = computed(() => this.sums().list());

  /** With no currency, the books that have no price. */
  protected open(currency: string | undefined): void {
    const name = currency ? { key: 'prices.paidIn', params: { currency } } : 'prices.none';
    this.visits.open({
      figure: {
        name: this.language.text(name),
        key: `price ${currency}`,
        has: ({ owned, price }) => owned && price?.currency === currency,
      },
    });
  }
}
