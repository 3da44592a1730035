import {
  afterNextRender,
  DestroyRef,
  ElementRef,
  inject,
  Injectable,
  Injector,
  signal,
} from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import type { RowPlace } from '#services/catalog/library-visits';

/** That of a row with a short name. A row that is not drawn is taken to be this high. */
export const ROW_HEIGHT = 61;
const SPARE_ROWS = 10;

const topOf = (element?: Element | null): number => element?.getBoundingClientRect().top ?? 0;
const rowsOnScreen = (): number => Math.ceil(innerHeight / ROW_HEIGHT);

/**
 * The rows of a long list that are drawn. The window grows as the reader scrolls, so that a row may
 * have any height, and starts anew after a jump. Each row has its number in `data-row`.
 */
@Injectable()
export class RowWindow {
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly injector = inject(Injector);
  private readonly scrollerFound = inject(IonContent).getScrollElement();
  private scroller?: HTMLElement;

  readonly from = signal(0);
  /** It may lie past the end of the list. Spare rows come with the first scroll. */
  readonly to = signal(rowsOnScreen());

  constructor() {
    const stop = new AbortController();
    inject(DestroyRef).onDestroy(() => stop.abort());
    void this.scrollerFound.then((scroller) => {
      this.scroller = scroller;
      scroller.addEventListener('scroll', () => this.follow(), { signal: stop.signal });
      addEventListener('resize', () => this.follow(), { signal: stop.signal });
    });
  }

  rowAt(index: number): HTMLElement | null {
    return this.host.querySelector(`[data-row="${index}"]`);
  }

  placeOf(index: number): RowPlace {
    return { index, top: topOf(this.rowAt(index)) - topOf(this.scroller) };
  }

  drawn(): Promise<void> {
    return new Promise((resolve) => afterNextRender(resolve, { injector: this.injector }));
  }

  async goTo({ index, top }: RowPlace): Promise<void> {
    await this.scrollerFound;
    this.from.set(Math.max(0, index - rowsOnScreen() - SPARE_ROWS));
    this.to.set(index + rowsOnScreen() + SPARE_ROWS);
    await this.drawn();
    this.scroller?.scrollBy(0, this.placeOf(index).top - top);
  }

  /** For a list that has other rows now, or another order. */
  restart(): void {
    this.from.set(0);
    this.to.set(rowsOnScreen());
    this.scroller?.scrollTo(0, 0);
  }

  private follow(): void {
    const first = Math.max(0, this.rowAtTop() - SPARE_ROWS);
    const end = first + rowsOnScreen() + 2 * SPARE_ROWS;
    const hasJumped = first > this.to() || end < this.from();
    this.from.update((from) => (hasJumped ? first : Math.min(from, first)));
    this.to.update((to) => (hasJumped ? end : Math.max(to, end)));
  }

  private rowAtTop(): number {
    const screenTop = topOf(this.scroller);
    const rows = [...this.host.querySelectorAll<HTMLElement>('[data-row]')];
    const above = rows.findLast((row) => topOf(row) <= screenTop);
    const pixels = screenTop - topOf(above ?? this.host);
    return Number(above?.dataset['row'] ?? 0) + Math.floor(pixels / ROW_HEIGHT);
  }
}
