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
import { TranslatePipe } from '@ngx-translate/core';
import type { SortKey, ViewMode } from '#models/settings/settings';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { indexLabel, yearSections } from '#models/catalog/sections';
import { Selection } from '#services/catalog/selection';
import { Language } from '#services/settings/language';
import { BookRow } from './book-row';
import { BookTile } from './book-tile';
import { bookcaseLayout, LEAST_BUFFER } from './bookcase-layout';
import { BookcaseRows } from './bookcase-rows';
import { FastScroll } from './fast-scroll';
import { LongPress } from './long-press';
import { ThumbnailsAhead } from './thumbnails-ahead';

const LONG_LIST_ROWS = 40;

/** The grid and the list. Only the rows near the screen exist in the page. */
@Component({
  selector: 'app-bookcase',
  imports: [
    BookRow,
    BookTile,
    CdkFixedSizeVirtualScroll,
    CdkVirtualForOf,
    CdkVirtualScrollViewport,
    FastScroll,
    LongPress,
    ThumbnailsAhead,
    TranslatePipe,
  ],
  templateUrl: './bookcase.html',
  styleUrl: './bookcase.scss',
})
export class Bookcase {
  readonly entries = input.required<readonly CatalogEntry[]>();
  readonly viewMode = input.required<ViewMode>();
  /** When this changes, the bookcase scrolls to the top. */
  readonly request = input.required<unknown>();
  /** Null for books that are in no order of their own. */
  readonly sortKey = input.required<SortKey | null>();

  private readonly language = inject(Language).current;
  protected readonly selection = inject(Selection);
  private readonly viewport = viewChild(CdkVirtualScrollViewport);
  private readonly ruler = viewChild.required<ElementRef<HTMLElement>>('ruler');
  private readonly width = signal(0);
  private readonly em = signal(0);
  private readonly topBook = signal(0);
  private isRewindDue = false;
  private isCovered = false;

  protected readonly leastBuffer = LEAST_BUFFER;
  protected readonly layout = computed(() =>
    this.width() > 0
      ? bookcaseLayout(this.viewMode(), this.width(), this.em(), this.sortKey() === 'finished')
      : null,
  );
  protected readonly sections = computed(() =>
    this.sortKey() === 'finished' ? yearSections(this.entries()) : null,
  );
  protected readonly rows = computed(
    () =>
      new BookcaseRows(
        this.entries().length,
        this.sections(),
        this.layout()?.columns ?? 1,
        this.viewMode() === 'list',
      ),
  );
  protected readonly slots = computed(() => new Array<undefined>(this.rows().count));
  protected readonly longList = computed(() =>
    this.sortKey() && this.rows().count > LONG_LIST_ROWS
      ? this.viewport()?.elementRef.nativeElement
      : undefined,
  );
  protected readonly topLabel = computed(() => {
    const [entry, sortKey] = [this.entries()[this.topBook()], this.sortKey()];
    return entry && sortKey ? indexLabel(entry, sortKey, this.language()) : '';
  });

  constructor() {
    const observer = new ResizeObserver(() => this.measure());
    inject(DestroyRef).onDestroy(() => observer.disconnect());
    afterNextRender(() => observer.observe(this.ruler().nativeElement));
    afterRenderEffect(() => {
      this.request();
      this.topBook.set(0);
      this.isRewindDue = true;
      untracked(() => this.rewind());
    });
    // A listener in the template would have the whole screen checked at each row.
    effect(() =>
      this.viewport()?.scrolledIndexChange.subscribe((row) =>
        this.topBook.set(this.rows().at(row).start),
      ),
    );
    // Keeps the reader's place when the view changes or the device turns.
    effect(() => {
      const [layout, book] = [this.layout(), untracked(this.topBook)];
      if (!layout || book === 0) return;
      requestAnimationFrame(() => this.viewport()?.scrollToIndex(this.rows().rowOf(book)));
    });
  }

  protected rowNumber(index: number): number {
    return index;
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
