import { Component, input, model } from '@angular/core';
import { SearchBox } from '#shared/controls/search-box';

/** Up to this many are found by eye. */
export const FEW_NAMES = 20;

/** The search above a list of names, with room beside it for a control that sorts. */
@Component({
  selector: 'app-name-search',
  imports: [SearchBox],
  template: `
    <app-search-box [hint]="hint()" [text]="text()" (typed)="text.set($event)" />
    <ng-content />
  `,
  styles: `
    :host {
      display: flex;
      gap: 8px;
      padding-block: 0 10px;
    }
    app-search-box {
      flex: 1;
    }
  `,
  host: { class: 'sheet' },
})
export class NameSearch {
  readonly hint = input.required<string>();
  readonly text = model.required<string>();
}
