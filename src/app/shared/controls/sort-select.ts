import { Component, computed, input, output } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { type Sort, SORT_DIRECTIONS, SORT_KEYS } from '#models/settings/settings';

const SORTS = SORT_KEYS.flatMap((sortKey) =>
  SORT_DIRECTIONS.map((sortDir) => ({ sortKey, sortDir })),
);

/** Fills a native select with every sort key in both directions. */
@Component({
  selector: 'select[appSort]',
  imports: [TranslatePipe],
  template: `
    @for (option of options; track option) {
      <option [value]="option" [selected]="option === current()">
        {{ 'sort.' + option | translate }}
      </option>
    }
  `,
  host: { '(change)': 'pick($event)' },
})
export class SortSelect {
  readonly appSort = input.required<Sort>();
  readonly sorted = output<Sort>();

  protected readonly options = SORTS.map(nameOf);
  protected readonly current = computed(() => nameOf(this.appSort()));

  protected pick({ target }: Event): void {
    this.sorted.emit(SORTS[(target as HTMLSelectElement).selectedIndex] as Sort);
  }
}

function nameOf({ sortKey, sortDir }: Sort): string {
  return `${sortKey}.${sortDir}`;
}
