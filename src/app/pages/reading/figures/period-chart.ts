import { Component, computed, inject } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { Almanac } from '../almanac';
import { Wording } from '../wording';

/** Beyond so many in a row, one spine stands for several books. */
const MAX_SPINES = 20;

/** Each month, or each year, as a shelf of spines beside its numbers. */
@Component({
  selector: 'app-period-chart',
  imports: [TranslatePipe],
  template: `
    <h2>{{ (almanac.span() === 'all' ? 'year.byYear' : 'year.byMonth') | translate }}</h2>
    <div class="row columns" aria-hidden="true">
      @for (measure of measures(); track measure) {
        <span class="amount">{{ measure.column | translate }}</span>
      }
    </div>
    <ol>
      @for (row of rows(); track $index) {
        <li>
          <button
            type="button"
            class="row"
            [disabled]="row.finishes.length === 0"
            [attr.aria-label]="row.label"
            (click)="almanac.open(row.finishes, row.name)"
          >
            <span class="name">{{ row.shortName }}</span>
            <span class="shelf"><span [style.--spines]="row.spines"></span></span>
            @for (amount of row.amounts; track $index) {
              <span class="amount">{{ amount }}</span>
            }
          </button>
        </li>
      }
    </ol>
  `,
  styleUrl: './period-chart.scss',
  host: { '[style.--most]': 'mostSpines()' },
})
export class PeriodChart {
  private readonly wording = inject(Wording);
  protected readonly almanac = inject(Almanac);

  private readonly mostBooks = computed(() =>
    Math.max(...this.almanac.periods().map(({ books }) => books)),
  );
  protected readonly mostSpines = computed(() => Math.min(this.mostBooks(), MAX_SPINES));
  protected readonly measures = computed(() => this.wording.measuresOf(this.almanac.sums()));
  protected readonly rows = computed(() => {
    const { wording } = this;
    const span = this.almanac.span();
    return this.almanac.periods().map((period) => {
      const name = wording.period(span, period.at, 'long');
      const amounts = this.measures().map(({ amountOf }) => amountOf(period));
      return {
        finishes: period.finishes,
        name,
        shortName: wording.period(span, period.at, 'short'),
        label: `${name}: ${wording.amountsOf(period).join(', ') || 0}`,
        spines: Math.ceil((period.books * this.mostSpines()) / this.mostBooks()),
        amounts: amounts.map((amount) => (amount ? wording.number(amount) : '–')),
      };
    });
  });
}
