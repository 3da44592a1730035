import { Component, computed, inject, input } from '@angular/core';
import type { FormControl } from '@angular/forms';
import { TranslatePipe } from '@ngx-translate/core';
import { amountText, parsePrice, type Price } from '#models/loans/price';
import { LastCurrency } from '#services/loans/last-currency';
import { Language } from '#services/settings/language';
import { Field } from '#shared/controls/field';
import { type Notation, TypedValue } from '#shared/controls/typed-value';
import { CurrencySelect } from './currency-select';

interface TypedPrice {
  text: string;
  /** Absent until the book has one or the reader chooses one. */
  currency?: string;
}

/** An amount and its currency. A sign that is typed with the amount chooses the currency. */
@Component({
  selector: 'app-price-field',
  imports: [CurrencySelect, Field, TranslatePipe],
  template: `
    <app-field [label]="'book.price' | translate" [error]="error()">
      <div class="with-button">
        <input
          #control
          class="control"
          type="text"
          inputmode="decimal"
          autocomplete="off"
          spellcheck="false"
          [value]="price.typed().text"
          (input)="type({ text: control.value })"
          (blur)="leave()"
        />
        <select
          class="control"
          [attr.aria-label]="'book.currency' | translate"
          [appCurrency]="currency()"
          (chosen)="type({ currency: $event })"
        ></select>
      </div>
    </app-field>
  `,
  styles: `
    select {
      flex: none;
      width: 5.75em;
    }
  `,
})
export class PriceField {
  readonly field = input.required<FormControl<Price | null>>();

  private readonly last = inject(LastCurrency);
  private readonly locale = inject(Language).locale;
  private readonly notation: Notation<TypedPrice, Price | null> = {
    show: (price) => ({
      text: price && Number.isFinite(price.amount) ? amountText(price, this.locale()) : '',
      currency: price?.currency,
    }),
    // Text that is no price gets an amount that the book's rule refuses.
    read: ({ text, currency = this.last.code() }) =>
      text.trim() ? (parsePrice(text, currency) ?? { amount: NaN, currency }) : null,
  };

  protected readonly price = new TypedValue(this.field, () => this.notation);
  protected readonly currency = computed(
    () => this.price.state().value?.currency ?? this.price.typed().currency ?? this.last.code(),
  );
  protected readonly error = computed(() => {
    const { error } = this.price.state();
    return error?.key === 'invalid.value' ? { key: 'invalid.price' } : error;
  });

  protected type(part: Partial<TypedPrice>): void {
    const { text, currency = this.last.code() } = this.price.typed();
    this.price.type({ text, currency, ...part });
    const { valid, value } = this.field();
    if (valid && value) this.last.remember(value.currency);
  }

  /** Shows how the text was read: "1.200" is twelve hundred. */
  protected leave(): void {
    const { valid, value } = this.field();
    this.field().markAsTouched();
    if (valid && value) this.price.typed.set(this.notation.show(value));
  }
}
