import { NgComponentOutlet } from '@angular/common';
import { Component, computed, inject, viewChild, ViewContainerRef } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import {
  add,
  checkmarkCircleOutline,
  closeOutline,
  gridOutline,
  listOutline,
  searchOutline,
  shareOutline,
  swapVerticalOutline,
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
import { lazyComponent } from '#shared/shell/lazy-component';
import { SortSelect } from '#shared/controls/sort-select';
import { TitleBar } from '#shared/shell/title-bar';
import { Bookcase } from './bookcase/bookcase';
import { ExportReminder } from './export-reminder';
import { FilterChips } from './filter-chips';
import { ShelfOffers } from './shelf-offers';
import type { ViewExport } from './view-export';

@Component({
  selector: 'app-library-page',
  imports: [
    Bookcase,
    ExportReminder,
    FilterChips,
    IconButton,
    IonContent,
    IonHeader,
    Icon,
    NgComponentOutlet,
    RouterLink,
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
  protected readonly selectionBar = lazyComponent(this.selection.isActive, () =>
    import('./selection/selection-bar').then(({ SelectionBar }) => SelectionBar),
  );
  protected readonly preferences = inject(Preferences);

  protected readonly icons = {
    add,
    clear: closeOutline,
    export: shareOutline,
    grid: gridOutline,
    list: listOutline,
    search: searchOutline,
    select: checkmarkCircleOutline,
    sort: swapVerticalOutline,
  };
  protected readonly otherView = computed(() =>
    this.preferences.viewMode() === 'grid' ? 'list' : 'grid',
  );
  protected readonly content = computed(() => {
    if (!this.summary.info()) return 'unreadable';
    if (this.summary.bookCount() === 0) return 'none';
    if (this.catalogQuery.results().length > 0) return 'books';
    return this.catalogQuery.isComplete() ? 'none' : 'loading';
  });
  /** Its buttons would slow every start of a library that has books. */
  protected readonly noBooks = lazyComponent(
    () => this.content() === 'none',
    () => import('./no-books').then(({ NoBooks }) => NoBooks),
  );
  protected readonly hasBooks = computed(() => this.summary.bookCount() > 0);
  /** The whole library is exported in Settings. */
  protected readonly isNarrowed = computed(
    () => this.catalogQuery.isFiltered() || this.catalogQuery.query() !== '',
  );
  /** A new value means that the reader asked for other books, which start at the top. */
  protected readonly request = computed(() => [
    this.catalogQuery.query(),
    this.catalogQuery.filter(),
    this.preferences.sort(),
  ]);

  ionViewDidEnter(): void {
    this.chips()?.revealPlace();
  }

  protected async exportView(): Promise<void> {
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
