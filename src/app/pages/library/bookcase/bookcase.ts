import {
  afterNextRender,
  afterRenderEffect,
  Component,
  computed,
  DestroyRef,
  effect,
  ElementRef,
  inject,
  input,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import type { Sort, ViewMode } from '#models/settings/settings';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { indexLabel, SECTION_LABELS, sectionsOf } from '#models/catalog/sections';
import type { Place } from '#models/catalog/place';
import { onceForEachReading } from '#models/catalog/readings/each-reading';
import { Appearance } from '#services/settings/appearance';
import { LibraryPlace } from '#services/catalog/library-place';
import { Selection } from '#services/catalog/selection';
import { Language } from '#services/settings/language';
import { BookRow } from './book-row';
import { BookTile } from './book-tile';
import { bookcaseLayout, readingRowHeight } from './bookcase-layout';
import { BookcasePlaces } from './bookcase-places';
import { BookcaseRows } from './bookcase-rows';
import { LongPress } from './long-press';
import { FastScroll } from './scrolling/fast-scroll';
import { RecycledRows } from './scrolling/recycled-rows';
import { RowScroller } from './scrolling/row-scroller';
import { ThumbnailsAhead } from './thumbnails-ahead';

const LONG_LIST_ROWS = 40;

/** The grid and the list. Only the rows near the screen exist in the page. */
@Component({
  selector: 'app-bookcase',
  imports: [
    BookRow,
    BookTile,
    FastScroll,
    LongPress,
    RecycledRows,
    RowScroller,
    ThumbnailsAhead,
    TranslatePipe,
  ],
  templateUrl: './bookcase.html',
  styleUrl: './bookcase.scss',
})
export class Bookcase {
  readonly entries = input.required<readonly CatalogEntry[]>();
  readonly viewMode = input.required<ViewMode>();
  /** Null for books that are in no order of their own. */
  readonly sort = input.required<Sort | null>();
  /** Whether the better hits of a search come first, so that the order starts twice. */
  readonly isRanked = input.required<boolean>();
  /** Whether the row of the books being read is projected, to scroll away above the others. */
  readonly hasReadingRow = input.required<boolean>();

  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly language = inject(Language).current;
  private readonly coverSize = inject(Appearance).coverSize;
  private readonly wantedPlace = inject(LibraryPlace).current;
  protected readonly selection = inject(Selection);
  private readonly scroller = viewChild(RowScroller);
  private readonly ruler = viewChild.required<ElementRef<HTMLElement>>('ruler');
  private readonly width = signal(0);
  private readonly em = signal(0);
  private readonly topBook = signal(0);
  /** A swipe that is still running must not change the place of the next search. */
  private shownPlace: Place = { book: 0 };

  protected readonly height = signal(0);
  private readonly sortKey = computed(() => this.sort()?.sortKey ?? null);
  private readonly labelOf = computed(() => {
    const sortKey = this.sortKey();
    return sortKey && !this.isRanked() ? SECTION_LABELS[sortKey] : undefined;
  });
  protected readonly layout = computed(() =>
    this.width() > 0
      ? bookcaseLayout(
          this.viewMode(),
          this.width(),
          this.em(),
          this.labelOf() !== undefined,
          this.coverSize() === 'small',
        )
      : null,
  );
  protected readonly lead = computed(() =>
    this.hasReadingRow() ? readingRowHeight(this.em()) : 0,
  );
  protected readonly shown = computed(() => {
    const sort = this.sort();
    const isByYear = sort?.sortKey === 'finished' && !this.isRanked();
    return isByYear ? onceForEachReading(this.entries(), sort.sortDir) : this.entries();
  });
  protected readonly sections = computed(() => {
    const labelOf = this.labelOf();
    return labelOf ? sectionsOf(this.shown(), labelOf) : null;
  });
  protected readonly noLabel = computed(() =>
    this.sortKey() === 'author' ? 'library.noAuthor' : 'library.notFinished',
  );
  protected readonly rows = computed(
    () =>
      new BookcaseRows(
        this.shown().length,
        this.sections(),
        this.layout()?.columns ?? 1,
        this.viewMode() === 'list',
      ),
  );
  private readonly places = computed(
    () => new BookcasePlaces(this.rows(), this.layout()?.rowHeight ?? 1, this.lead()),
  );
  protected readonly isLong = computed(
    () => this.sortKey() !== null && this.rows().count > LONG_LIST_ROWS,
  );
  protected readonly topLabel = computed(() => {
    const [entry, sortKey] = [this.shown()[this.topBook()], this.sortKey()];
    return entry && sortKey ? indexLabel(entry, sortKey, this.language()) : '';
  });

  constructor() {
    const observer = new ResizeObserver(() => this.measure());
    inject(DestroyRef).onDestroy(() => observer.disconnect());
    afterNextRender(() => {
      observer.observe(this.element);
      observer.observe(this.ruler().nativeElement);
    });
    afterRenderEffect(() => {
      this.shownPlace = this.wantedPlace();
      this.topBook.set(this.shownPlace.book);
      const scroller = this.scroller();
      const offset = this.places().offsetOf(this.shownPlace, this.height());
      untracked(() => scroller?.show(offset));
    });
    // A listener in the template would have the whole screen checked at each frame.
    effect(() => this.scroller()?.moves.subscribe((offset) => this.noteMove(offset)));
  }

  protected noteOpened(book: number): void {
    this.shownPlace.opened = book;
  }

  private noteMove(offset: number): void {
    Object.assign(this.shownPlace, this.places().placeAt(offset), { opened: undefined });
    this.topBook.set(this.shownPlace.book);
  }

  private measure(): void {
    this.height.set(this.element.clientHeight);
    const { clientWidth, clientHeight } = this.ruler().nativeElement;
    // The Library has no size while another screen covers it.
    if (clientWidth === 0) return;
    this.width.set(clientWidth);
    this.em.set(clientHeight);
  }
}
