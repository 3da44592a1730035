import {
  CdkFixedSizeVirtualScroll,
  CdkVirtualForOf,
  CdkVirtualScrollViewport,
} from '@angular/cdk/scrolling';
import {
  afterNextRender,
  afterRenderEffect,
  Component,
  computed,
  DestroyRef,
  effect,
  type ElementRef,
  inject,
  input,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import type { ViewMode } from '../../models/settings/settings';
import type { CatalogEntry } from '../../models/catalog/catalog-entry';
import { BookRow } from './book-row';
import { BookTile } from './book-tile';
import { bookcaseLayout } from './bookcase-layout';

/** The grid and the list. Only the rows near the screen exist in the page. */
@Component({
  selector: 'app-bookcase',
  imports: [
    BookRow,
    BookTile,
    CdkFixedSizeVirtualScroll,
    CdkVirtualForOf,
    CdkVirtualScrollViewport,
  ],
  templateUrl: './bookcase.html',
  styleUrl: './bookcase.scss',
})
export class Bookcase {
  readonly entries = input.required<readonly CatalogEntry[]>();
  readonly viewMode = input.required<ViewMode>();
  /** When this changes, the bookcase scrolls to the top. */
  readonly selection = input.required<unknown>();

  private readonly viewport = viewChild(CdkVirtualScrollViewport);
  private readonly ruler = viewChild.required<ElementRef<HTMLElement>>('ruler');
  private readonly width = signal(0);
  private readonly em = signal(0);
  private topBook = 0;
  private isRewindDue = false;
  private isCovered = false;

  protected readonly layout = computed(() =>
    this.width() > 0 ? bookcaseLayout(this.viewMode(), this.width(), this.em()) : null,
  );
  /** One empty row more, so that the last books can scroll clear of the add button. */
  protected readonly rows = computed(
    () =>
      new Array<undefined>(Math.ceil(this.entries().length / (this.layout()?.columns ?? 1)) + 1),
  );

  constructor() {
    const observer = new ResizeObserver(() => this.measure());
    inject(DestroyRef).onDestroy(() => observer.disconnect());
    afterNextRender(() => observer.observe(this.ruler().nativeElement));
    afterRenderEffect(() => {
      this.selection();
      this.topBook = 0;
      this.isRewindDue = true;
      untracked(() => this.rewind());
    });
    // Keeps the reader's place when the view changes or the device turns.
    effect(() => {
      const [layout, book] = [this.layout(), this.topBook];
      if (!layout || book === 0) return;
      requestAnimationFrame(() =>
        this.viewport()?.scrollToIndex(Math.floor(book / layout.columns)),
      );
    });
  }

  protected entriesIn(row: number, columns: number): readonly CatalogEntry[] {
    return this.entries().slice(row * columns, (row + 1) * columns);
  }

  protected rowNumber(index: number): number {
    return index;
  }

  protected noteTopRow(row: number, columns: number): void {
    this.topBook = row * columns;
  }

  private measure(): void {
    const { clientWidth, clientHeight } = this.ruler().nativeElement;
    // The Library has no size while another screen covers it.
    this.isCovered = clientWidth === 0;
    if (this.isCovered) return;
    this.width.set(clientWidth);
    this.em.set(clientHeight);
    this.rewind();
    this.viewport()?.checkViewportSize();
  }

  /** A covered screen cannot scroll, so this waits until the Library shows again. */
  private rewind(): void {
    if (!this.isRewindDue || this.isCovered) return;
    this.isRewindDue = false;
    this.viewport()?.scrollToOffset(0);
  }
}
