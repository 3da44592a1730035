import { Component, computed, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { numberRuns, type Place } from '#models/series/places';
import type { ListedSeries } from '#services/series/listed-series';

const MOST_RUNS = 4;

function shortList(places: Place<unknown>[]): string {
  const runs = numberRuns(places);
  return (runs.length > MOST_RUNS ? [...runs.slice(0, MOST_RUNS), '…'] : runs).join(', ');
}

/** "7 of 9", and the volumes that make the difference. */
@Component({
  selector: 'app-series-standing',
  imports: [TranslatePipe],
  template: `
    @let standing = series().standing;
    @if (standing.known > 0) {
      <span>{{ 'series.have' | translate: { have: standing.have, known: standing.known } }}</span>
    } @else {
      <span>{{ 'library.count' | translate: { count: series().count } }}</span>
    }
    @if (missing(); as numbers) {
      &ngsp;<strong>{{ 'series.missingNumbers' | translate: { numbers } }}</strong>
    }
    @if (wished(); as numbers) {
      &ngsp;<span>{{ 'series.wishedNumbers' | translate: { numbers } }}</span>
    }
  `,
  styles: `
    :host {
      display: grid;
    }
    strong {
      color: var(--accent);
      font-weight: 600;
    }
  `,
})
export class SeriesStanding {
  readonly series = input.required<ListedSeries>();

  protected readonly missing = computed(() => shortList(this.series().standing.missing));
  protected readonly wished = computed(() => shortList(this.series().standing.wished));
}
