import { Component, computed, inject } from '@angular/core';
import type { Finish } from '#models/reading/year/finishes';
import { byRating, meanRating } from '#models/reading/year/sums';
import { languageName } from '#models/settings/language';
import { Language } from '#services/settings/language';
import { Stars } from '#shared/rating/stars';
import { Almanac } from '../almanac';
import { Wording } from '../wording';

interface Ranking {
  heading: string;
  note?: string;
  rows: { name: string; rating?: number; finishes: Finish[] }[];
}

/** The year's books by author, rating, format and language. What no book has is left out. */
@Component({
  selector: 'app-rankings',
  imports: [Stars],
  template: `
    @for (ranking of rankings(); track ranking.heading) {
      <section>
        <h2>{{ ranking.heading }}</h2>
        <ul>
          @for (row of ranking.rows; track $index) {
            <li>
              <button
                type="button"
                [attr.aria-label]="row.name + ': ' + text('library.count', row.finishes.length)"
                [style.--share.%]="(100 * row.finishes.length) / almanac.sums().books"
                (click)="almanac.open(row.finishes, row.name)"
              >
                @if (row.rating === undefined) {
                  <span class="name">{{ row.name }}</span>
                } @else {
                  <app-stars [rating]="row.rating" />
                }
                <span class="leader"></span>
                <strong>{{ wording.number(row.finishes.length) }}</strong>
              </button>
            </li>
          }
        </ul>
        @if (ranking.note) {
          <p class="hint">{{ ranking.note }}</p>
        }
      </section>
    }
  `,
  styleUrl: './rankings.scss',
})
export class Rankings {
  private readonly language = inject(Language);
  protected readonly almanac = inject(Almanac);
  protected readonly wording = inject(Wording);

  protected readonly rankings = computed((): Ranking[] => {
    const { language } = this;
    const all = [
      { heading: language.text('year.authors'), rows: this.almanac.authors() },
      this.ratings(),
      this.byCode('format', 'browse.formats', (code) => language.text(`formats.${code}`)),
      this.byCode('language', 'browse.languages', (code) => languageName(code, language.locale())),
    ];
    return all.filter(({ rows }) => rows.length > 0);
  });

  protected text(key: string, count: number): string {
    return this.language.text({ key, params: { count } });
  }

  private ratings(): Ranking {
    const groups = byRating(this.almanac.finishes());
    return {
      heading: this.language.text('year.ratings'),
      note: this.text('year.meanRating', meanRating(groups)),
      rows: groups.map(({ name: rating, finishes }) => ({
        name: this.text('book.stars', rating),
        rating,
        finishes,
      })),
    };
  }

  private byCode(
    kind: 'format' | 'language',
    heading: string,
    nameOf: (code: string) => string,
  ): Ranking {
    const groups = this.almanac.rankedBy(kind);
    const rows = groups.map(({ name, finishes }) => ({ name: nameOf(name), finishes }));
    return { heading: this.language.text(heading), rows };
  }
}
