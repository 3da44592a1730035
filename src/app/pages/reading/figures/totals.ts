import { Component, computed, inject } from '@angular/core';
import { Almanac } from '../almanac';
import { Wording } from '../wording';

@Component({
  selector: 'app-totals',
  template: `
    @for (total of totals(); track $index) {
      <button
        type="button"
        (click)="almanac.open(total.finishes(), total.amount + ' ' + total.unit)"
      >
        <strong>{{ total.amount }}</strong>&ngsp;<span>{{ total.unit }}</span>
      </button>
    }
  `,
  styleUrl: './totals.scss',
})
export class Totals {
  private readonly wording = inject(Wording);
  protected readonly almanac = inject(Almanac);
  protected readonly totals = computed(() => this.wording.totalsOf(this.almanac.sums()));
}
