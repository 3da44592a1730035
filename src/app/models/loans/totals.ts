import type { Price } from './price';

export interface Total extends Price {
  count: number;
}

/** Sums each currency by itself, since no rate is known. */
export class Totals {
  private readonly byCurrency = new Map<string, Total>();
  unpriced = 0;

  add(price: Price | null | undefined): void {
    if (!price) {
      this.unpriced++;
      return;
    }
    const { amount, currency } = price;
    const total = this.byCurrency.get(currency) ?? { amount: 0, currency, count: 0 };
    total.amount += amount;
    total.count++;
    this.byCurrency.set(currency, total);
  }

  /** The currency of the most books comes first. */
  list(): Total[] {
    return [...this.byCurrency.values()].sort(
      (a, b) => b.count - a.count || a.currency.localeCompare(b.currency),
    );
  }
}
