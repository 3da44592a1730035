import { Component, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';

/** The number of books, at the end of a chip. */
@Component({
  selector: 'small[appCount]',
  imports: [TranslatePipe],
  template: `{{ 'filter.number' | translate: { count: appCount() } }}`,
  styles: `
    :host {
      flex: none;
      font: 600 0.8125rem var(--ion-font-family);
      font-variant-numeric: tabular-nums;
    }
  `,
})
export class OptionCount {
  readonly appCount = input.required<number>();
}
