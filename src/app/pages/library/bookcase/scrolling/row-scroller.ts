import {
  afterNextRender,
  Component,
  computed,
  ElementRef,
  inject,
  Injector,
  input,
  signal,
} from '@angular/core';
import { Subject } from 'rxjs';
import { clamp } from '#models/numbers/clamp';
import { LEAST_BUFFER } from '../bookcase-layout';
import type { RowRange } from './recycled-rows';
import { ScrollMap } from './scroll-map';

/** Chromium ends an element at twice this, and places things coarsely on the way there. */
const MOST_DEVICE_PIXELS = 16_000_000;

/** Scrolls through any number of rows of one height, and says which of them to draw. */
@Component({
  selector: 'app-row-scroller',
  template: `
    <div [style.height.px]="scrollHeight()">
      <div class="lead" [style.height.px]="lead()"><ng-content select="[lead]" /></div>
      <div class="drawn" [style.transform]="'translateY(' + drawnTop() + 'px)'"><ng-content /></div>
    </div>
  `,
  styles: `
    :host {
      display: block;
      height: 100%;
      overflow: hidden auto;
      overflow-anchor: none;
      contain: strict;
      will-change: scroll-position;
    }
    .lead {
      position: absolute;
      inset: 0 0 auto;
    }
    .drawn {
      contain: content;
    }
  `,
  host: { tabindex: '-1' },
})
export class RowScroller {
  readonly count = input.required<number>();
  readonly rowHeight = input.required<number>();
  /** The pixels above the first row, for the content that is marked `lead`. */
  readonly lead = input.required<number>();
  /** The most pixels of rows to draw beyond the screen. */
  readonly buffer = input.required<number>();
  /** Its own height, which is none while another screen covers it. */
  readonly height = input.required<number>();

  readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly injector = inject(Injector);
  private readonly skipped = signal(0);
  /** Null while it is covered. It can then not be scrolled, and its position means nothing. */
  private map: ScrollMap | null = null;

  readonly drawn = signal<RowRange>({ start: 0, end: 0 });
  /** The pixels above the screen, whenever the reader has moved. */
  readonly moves = new Subject<number>();
  private readonly contentHeight = computed(() => this.lead() + this.count() * this.rowHeight());
  protected readonly scrollHeight = computed(() =>
    Math.min(this.contentHeight(), Math.floor(MOST_DEVICE_PIXELS / devicePixelRatio)),
  );
  protected readonly drawnTop = computed(
    () => this.lead() + this.drawn().start * this.rowHeight() - this.skipped(),
  );

  constructor() {
    // A listener in the template would have the whole screen checked at each frame.
    this.element.addEventListener('scroll', () => this.follow(), { passive: true });
  }

  /** How far down the reader is, from 0 to 1. */
  get share(): number {
    return this.map?.contentRange ? this.map.offset / this.map.contentRange : 0;
  }

  set share(share: number) {
    if (!this.map) return;
    this.show(share * this.map.contentRange);
    this.moves.next(this.map.offset);
  }

  /** Puts so many pixels above the screen. It must be called after each change of the inputs. */
  show(offset: number): void {
    const [height, formerTop] = [this.height(), this.map?.top];
    const rangeOf = (pixels: number): number => Math.max(0, pixels - height);
    const contentRange = rangeOf(this.contentHeight());
    this.map = height > 0 ? new ScrollMap(contentRange, rangeOf(this.scrollHeight())) : null;
    if (!this.map) return;
    this.map.goTo(offset);
    // Setting it for nothing would stop a swipe.
    if (this.map.top !== formerTop) this.place(this.map);
    this.draw(this.map);
  }

  private follow(): void {
    const [map, top] = [this.map, this.element.scrollTop];
    if (!map || top === map.top) return;
    const isSmallStep = Math.abs(top - map.top) < LEAST_BUFFER;
    map.follow(top);
    if (map.top !== top) this.place(map);
    // The drawn rows cover a small step, so the next ones need not make this frame late.
    if (isSmallStep && map.skipped === this.skipped())
      setTimeout(() => this.map && this.draw(this.map));
    else this.draw(map);
    this.moves.next(map.offset);
  }

  private place(map: ScrollMap): void {
    this.element.scrollTop = map.top;
    // The browser rounds it, which must not count as the reader's move.
    map.top = this.element.scrollTop;
  }

  private draw({ offset, skipped }: ScrollMap): void {
    this.skipped.set(skipped);
    const { start, end } = this.drawn();
    const [least, most] = [
      this.rowsNear(offset, LEAST_BUFFER),
      this.rowsNear(offset, this.buffer()),
    ];
    const isEnough = start <= least.start && end >= least.end;
    if (isEnough && start >= most.start && end <= most.end) return;
    const isUp = least.start < start;
    this.drawn.set({ start: (isUp ? most : least).start, end: (isUp ? least : most).end });
    this.keepFocus();
  }

  private rowsNear(offset: number, buffer: number): RowRange {
    const top = offset - this.lead();
    const [from, to] = [top - buffer, top + this.height() + buffer];
    return {
      start: clamp(Math.floor(from / this.rowHeight()), 0, this.count()),
      end: clamp(Math.ceil(to / this.rowHeight()), 0, this.count()),
    };
  }

  /** The keys must go on scrolling when the row that had the focus has left. */
  private keepFocus(): void {
    const focused = document.activeElement;
    if (focused === this.element || !this.element.contains(focused)) return;
    const takeOver = (): void => {
      if (document.activeElement === document.body) this.element.focus({ preventScroll: true });
    };
    afterNextRender(takeOver, { injector: this.injector });
  }
}
