import {
  afterNextRender,
  Component,
  computed,
  inject,
  Injector,
  input,
  signal,
} from '@angular/core';
import { GapWishes } from '#services/series/gap-wishes';
import type { ListedSeries } from '#services/series/listed-series';
import { Dialogs } from '#shared/dialogs/dialogs';
import { VolumeCard } from '#shared/series/volume-card';
import { NearRows } from '#shared/shell/near-rows';

/** A series' books in order, with an empty place for each one that is missing. */
@Component({
  selector: 'app-series-shelf',
  imports: [NearRows, VolumeCard],
  template: `
    <ol #rows="nearRows" [appNearRows]="cards()">
      @for (card of cards(); track $index) {
        <li #item [class.just-wished]="card.label === justWished()">
          @if (rows.has($index)) {
            <app-volume-card
              [label]="card.label"
              [book]="card.book"
              [isLongGap]="card.isLongGap"
              (wished)="wish(card.label, item)"
            />
          }
        </li>
      }
    </ol>
  `,
  styleUrl: './series-shelf.scss',
})
export class SeriesShelf {
  private readonly wishes = inject(GapWishes);
  private readonly dialogs = inject(Dialogs);
  private readonly injector = inject(Injector);

  readonly series = input.required<ListedSeries>();

  protected readonly justWished = signal<string | null>(null);
  protected readonly cards = computed(() =>
    this.series().places.flatMap(({ label, span, books }) =>
      (books.length > 0 ? books : [null]).map((book) => ({
        label,
        book,
        isLongGap: span?.from !== span?.to,
      })),
    ),
  );

  protected async wish(number: string, item: HTMLElement): Promise<void> {
    this.justWished.set(number);
    if (!(await this.dialogs.attempt(this.wishes.add(this.series(), number)))) return;
    // The button that had the focus has become a link.
    afterNextRender(() => item.querySelector('a')?.focus({ preventScroll: true }), {
      injector: this.injector,
    });
  }
}
