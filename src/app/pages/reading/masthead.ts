import { Component, computed, inject } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { chevronBack, chevronDown, chevronForward } from 'ionicons/icons';
import type { Span } from '#models/reading/year/sums';
import { Icon } from '#shared/controls/icon';
import { IconButton } from '#shared/controls/icon-button';
import { Almanac } from './almanac';

/** Names the year that is open, and leads to the others. */
@Component({
  selector: 'app-masthead',
  imports: [Icon, IconButton, TranslatePipe],
  template: `
    <button
      [appIcon]="icons.earlier"
      [label]="'year.earlier' | translate"
      [attr.aria-disabled]="!earlier()"
      (click)="turnTo(earlier())"
    ></button>
    <div class="name overlay-host" [class.words]="almanac.span() === 'all'">
      <select
        #choice
        class="overlay-input"
        [attr.aria-label]="'book.year' | translate"
        (change)="turnTo(choice.value === 'all' ? 'all' : +choice.value)"
      >
        <option value="all" [selected]="almanac.span() === 'all'">
          {{ 'year.allTime' | translate }}
        </option>
        @for (year of almanac.years(); track year) {
          <option [value]="year" [selected]="almanac.span() === year">{{ year }}</option>
        }
      </select>
      <span aria-live="polite">{{ almanac.name() }}</span>
      <app-icon [icon]="icons.open" />
    </div>
    <button
      [appIcon]="icons.later"
      [label]="'year.later' | translate"
      [attr.aria-disabled]="!later()"
      (click)="turnTo(later())"
    ></button>
  `,
  styles: `
    :host {
      display: flex;
      align-items: center;
      justify-content: space-between;
      min-height: 96px;
      border-block: 4px double var(--accent);
    }
    .name {
      display: flex;
      align-items: center;
      gap: 6px;
      min-height: 44px;
      padding-left: 22px;
      font: 600 min(3.5rem, 17vw) / 1.1 var(--serif);
      letter-spacing: 0.04em;
      text-align: center;
    }
    .words {
      font-size: min(2rem, 7.5vw);
      letter-spacing: 0;
    }
    select,
    app-icon {
      font: 16px var(--ion-font-family);
    }
    app-icon {
      color: var(--accent);
    }
  `,
})
export class Masthead {
  protected readonly almanac = inject(Almanac);
  protected readonly icons = { earlier: chevronBack, later: chevronForward, open: chevronDown };
  protected readonly earlier = computed(() => this.neighbour(1));
  protected readonly later = computed(() => this.neighbour(-1));

  protected turnTo(span: Span | undefined): void {
    if (span) this.almanac.choose(span);
  }

  /** All time comes after the latest year. */
  private neighbour(step: number): Span | undefined {
    const spans: Span[] = ['all', ...this.almanac.years()];
    return spans[spans.indexOf(this.almanac.span()) + step];
  }
}
