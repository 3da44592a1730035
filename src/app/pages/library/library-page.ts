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
  funnelOutline,
  gridOutline,
  listOutline,
  shareOutline,
} from 'ionicons/icons';
import { describeFailure } from '#models/failures/problem';
import type { Settings } from '#models/settings/settings';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { Selection } from '#services/catalog/selection';
import { LibrarySummary } from '#services/storage/library-summary';
import { Notices } from '#services/text/notices';
import { Preferences } from '#services/settings/preferences';
import { Icon } from '#shared/controls/icon';
import { IconButton } from '#shared/controls/icon-button';
import { NotLoaded } from '#shared/shell/not-loaded';
import { SearchBox } from '#shared/controls/search-box';
import { SortSelect } from '#shared/controls/sort-select';
import { TitleBar } from '#shared/shell/title-bar';
import { Bookcase } from './bookcase/bookcase';
import { ExportReminder } from './export-reminder';
import { FilterChips } from './filters/filter-chips';
import { FilterSheet } from './filters/filter-sheet';
import { NoBooks } from './no-books';
import { SelectionBar } from './selection/selection-bar';
import { ShelfOffers } from './shelf-offers';
import type { ViewExport } from './view-export';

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
  private readonly notices = inject(Notices);
  private readonly chips = viewChild(FilterChips);
  private readonly exporting = viewChild.required('exporting', { read: ViewContainerRef });
  private viewExport?: ViewExport;
  protected readonly catalogQuery = inject(CatalogQuery);
  protected readonly selection = inject(Selection);
  protected readonly preferences = inject(Preferences);

  protected readonly icons = {
    add,
    export: shareOutline,
    grid: gridOutline,
    list: listOutline,
    select: checkmarkCircleOutline,
    filters: funnelOutline,
    asc: arrowUpOutline,
    desc: arrowDownOutline,
  };
  protected readonly isFiltering = signal(false);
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
  /** The whole library is exported in Settings. */
  protected readonly isNarrowed = computed(
    () => this.catalogQuery.isFiltered() || this.catalogQuery.query() !== '',
  );

  ionViewDidEnter(): void {
    this.chips()?.revealPlace();
  }

  protected async exportView(): Promise<void> {
    this.catalogQuery.settle();
    try {
      const { ViewExport } = await import('./view-export');
      await (this.viewExport ??= this.exporting().createComponent(ViewExport).instance).ask();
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
