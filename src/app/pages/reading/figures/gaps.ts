import { Component, computed, inject } from '@angular/core';
import type { Finish } from '#models/reading/year/finishes';
import { isHeard } from '#models/reading/year/sums';
import { Language } from '#services/settings/language';
import { Almanac } from '../almanac';

/** Says what the figures lack, and leads to those books. */
@Component({
  selector: 'app-gaps',
  template: `
    @for (gap of gaps(); track $index) {
      <button type="button" (click)="almanac.openAs(gap.text, gap.finishes)">{{ gap.text }}</button>
    }
  `,
  styles: `
    :host {
      display: grid;
      margin-top: -16px;
    }
    :host(:empty) {
      display: none;
    }
    button {
      min-height: 44px;
      padding: 4px 0;
      background: none;
      color: var(--accent);
      font-size: 0.9375rem;
      text-decoration: underline;
      text-underline-offset: 3px;
    }
    button:active {
      background: var(--wash);
    }
  `,
})
export class Gaps {
  private readonly language = inject(Language);
  protected readonly almanac = inject(Almanac);

  protected readonly gaps = computed(() => {
    const all = this.almanac.finishes();
    const lacking: Record<string, readonly Finish[]> = {
      'year.lackDate': this.almanac.undated(),
      'year.lackPages': all.filter(({ book }) => !isHeard(book) && !book.pages),
      'year.lackLength': all.filter(({ book }) => isHeard(book) && !book.minutes),
    };
    return Object.entries(lacking).flatMap(([key, finishes]) => {
      const count = new Set(finishes.map(({ book }) => book)).size;
      return count > 0 ? { text: this.language.text({ key, params: { count } }), finishes } : [];
    });
  });
}
