import { Component, computed, ElementRef, inject, input, output } from '@angular/core';
import { allCurrencies } from '#models/loans/price';

@Component({
  selector: 'select[appCurrency]',
  template: `
    @for (code of codes(); track code) {
      <option [selected]="code === appCurrency()">{{ code }}</option>
    }
  `,
  host: { '(change)': 'chosen.emit(select.value)' },
})
export class CurrencySelect {
  readonly appCurrency = input.required<string>();
  readonly chosen = output<string>();

  protected readonly select = inject<ElementRef<HTMLSelectElement>>(ElementRef).nativeElement;
  /** A backup may have brought a code that this device does not know. */
  protected readonly codes = computed(() => [...new Set([...allCurrencies(), this.appCurrency()])]);
}
