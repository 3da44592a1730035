import {
  afterNextRender,
  afterRenderEffect,
  Directive,
  ElementRef,
  inject,
  Injector,
  input,
  signal,
  untracked,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { IonContent } from '@ionic/angular/ion-content';
import { from } from 'rxjs';
import type { RowPlace } from '#services/catalog/library-visits';

const BLOCK_ROWS = 10;
/** More than a block's height, since only its first row is watched. */
const NEAR = '1000px';

const blockOf = (index: number): number => Math.floor(index / BLOCK_ROWS);

/**
 * Tells a long list which rows to fill: those that have been near the screen. The others stay as
 * empty boxes, so that scrolling and dragging reach them, and a filled row may have any height.
 */
@Directive({ selector: '[appNearRows]', exportAs: 'nearRows' })
export class NearRows {
  private readonly rows = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement.children;
  private readonly injector = inject(Injector);
  private readonly scroller = toSignal(from(inject(IonContent).getScrollElement()));
  private readonly filled = signal(new Set([0, 1]));

  /** One item for each child of the element. */
  readonly appNearRows = input.required<readonly unknown[]>();
  /** Where the list is to start. */
  readonly startAt = input<RowPlace>();

  constructor() {
    const start = afterRenderEffect(() => {
      const [scroller, place] = [this.scroller(), this.startAt()];
      if (!scroller || this.appNearRows().length === 0) return;
      start.destroy();
      if (place) untracked(() => this.goTo(place, scroller));
    });
    afterRenderEffect((onCleanup) => {
      this.appNearRows();
      const root = this.scroller();
      if (!root) return;
      const firstRows = [...this.rows].filter((_, index) => index % BLOCK_ROWS === 0);
      const observer = new IntersectionObserver(
        (changes) => {
          const near = changes.filter(({ isIntersecting }) => isIntersecting);
          this.fill(near.map(({ target }) => firstRows.indexOf(target)));
        },
        { root, rootMargin: NEAR },
      );
      for (const row of firstRows) observer.observe(row);
      onCleanup(() => observer.disconnect());
    });
  }

  has(index: number): boolean {
    return this.filled().has(blockOf(index));
  }

  placeOf(index: number): RowPlace {
    const topOf = (element?: Element): number => element?.getBoundingClientRect().top ?? 0;
    return { index, top: topOf(this.rows[index]) - topOf(this.scroller()) };
  }

  reveal(index: number): void {
    this.fillAbove(index, () => this.rows[index]?.scrollIntoView({ block: 'nearest' }));
  }

  private goTo({ index, top }: RowPlace, scroller: HTMLElement): void {
    this.fillAbove(index, () => (scroller.scrollTop += this.placeOf(index).top - top));
  }

  /** The rows above are filled before a scroll, or their growth would push the row away again. */
  private fillAbove(index: number, scroll: () => void): void {
    this.fill([0, 1, 2].map((above) => blockOf(index) - above));
    afterNextRender(scroll, { injector: this.injector });
  }

  private fill(blocks: number[]): void {
    if (blocks.every((block) => this.filled().has(block))) return;
    this.filled.update((filled) => new Set([...filled, ...blocks]));
  }
}
