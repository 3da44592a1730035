import { Component, computed, inject, signal, viewChild, ViewContainerRef } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import {
  add,
  arrowDownOutline,
  arrowUpOutline,
  checkmarkCircleOutline,
  ellipsisHorizontal,
  funnelOutline,
  gridOutline,
  listOutline,
} from 'ionicons/icons';
import { describeFailure } from '#models/failures/problem';
import type { Settings } from '#models/settings/settings';
import { Catalog } from '#services/catalog/catalog';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { Selection } from '#services/catalog/selection';
import { LibrarySummary } from '#services/storage/library-summary';
import { Notices } from '#services/text/notices';
import { Preferences } from '#services/settings/preferences';
import { Icon } from '#shared/controls/icon';
import { IconButton } from '#shared/controls/icon-button';
import { NotLoaded } from '#shared/shell/not-loaded';
import { ProgressEditor } from '#shared/reading/progress-editor';
import { SearchBox } from '#shared/controls/search-box';
import { SortSelect } from '#shared/controls/sort-select';
import { TitleBar } from '#shared/shell/title-bar';
import { Bookcase } from './bookcase/bookcase';
import { ExportReminder } from './export-reminder';
import { FilterChips } from './filters/filter-chips';
import { FilterSheet } from './filters/filter-sheet';
import type { ViewActions } from './in-view/view-actions';
import { NoBooks } from './no-books';
import { ReadingRow } from './reading-now/reading-row';
import { SelectionBar } from './selection/selection-bar';
import { ShelfOffers } from './shelf-offers';

/** Fewer are taken in at a glance, and need no menu. */
const BOOKS_FOR_MENU = 13;

@Component({
  selector: 'app-library-page',
  imports: [
    Bookcase,
    ExportReminder,
    FilterChips,
    FilterSheet,
    IconButton,
    IonContent,
    IonHeader,
    Icon,
    NoBooks,
    NotLoaded,
    ProgressEditor,
    ReadingRow,
    RouterLink,
    SearchBox,
    SelectionBar,
    ShelfOffers,
    SortSelect,
    TitleBar,
    TranslatePipe,
  ],
  templateUrl: './library-page.html',
  styleUrl: './library-page.scss',
})
export class LibraryPage {
  private readonly summary = inject(LibrarySummary);
  private readonly readingNow = inject(Catalog).readingNow;
  private readonly notices = inject(Notices);
  private readonly chips = viewChild(FilterChips);
  private readonly actionsPlace = viewChild.required('viewActions', { read: ViewContainerRef });
  private viewActions?: ViewActions;
  protected readonly catalogQuery = inject(CatalogQuery);
  protected readonly selection = inject(Selection);
  protected readonly preferences = inject(Preferences);

  protected readonly icons = {
    add,
    more: ellipsisHorizontal,
    grid: gridOutline,
    list: listOutline,
    select: checkmarkCircleOutline,
    filters: funnelOutline,
    asc: arrowUpOutline,
    desc: arrowDownOutline,
  };
  protected readonly isFiltering = signal(false);
  /** The book whose progress is being updated. */
  protected readonly updatedId = signal<string | null>(null);
  protected readonly otherView = computed(() =>
    this.preferences.viewMode() === 'grid' ? 'list' : 'grid',
  );
  protected readonly content = computed(() => {
    if (!this.summary.info()) return 'unreadable';
    if (this.summary.bookCount() === 0) return 'none';
    if (this.catalogQuery.results().length > 0) return 'books';
    return this.catalogQuery.isComplete() ? 'none' : 'loading';
  });
  protected readonly hasBooks = computed(() => this.summary.bookCount() > 0);
  private readonly isNarrowed = computed(
    () => this.catalogQuery.isFiltered() || this.catalogQuery.query() !== '',
  );
  protected readonly hasMenu = computed(
    () => this.isNarrowed() || this.summary.bookCount() >= BOOKS_FOR_MENU,
  );
  protected readonly reading = computed(() => {
    const reading = this.isNarrowed() ? null : this.readingNow();
    return reading?.count ? reading : null;
  });

  ionViewDidEnter(): void {
    this.chips()?.revealPlace();
  }

  protected async openMenu(): Promise<void> {
    this.catalogQuery.settle();
    const entries = this.catalogQuery.results();
    // The tap may have ended a search that finds nothing.
    if (entries.length === 0) return;
    try {
      const { ViewActions } = await import('./in-view/view-actions');
      this.viewActions ??= this.actionsPlace().createComponent(ViewActions).instance;
      await this.viewActions.offer(entries);
    } catch {
      this.notices.current.set({ key: 'errors.notLoaded' });
    }
  }

  protected prefer(change: Partial<Settings>): void {
    this.preferences
      .change(change)
      .catch((error) => this.notices.current.set(describeFailure(error)));
  }
}
