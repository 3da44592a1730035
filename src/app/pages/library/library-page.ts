import { Component, computed, inject, viewChild, ViewContainerRef } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { IonIcon } from '@ionic/angular/ion-icon';
import { TranslatePipe } from '@ngx-translate/core';
import {
  add,
  closeOutline,
  gridOutline,
  listOutline,
  searchOutline,
  shareOutline,
  swapVerticalOutline,
} from 'ionicons/icons';
import { describeFailure } from '../../models/text/problem';
import type { Settings } from '../../models/settings/settings';
import { CatalogQuery } from '../../services/catalog/catalog-query';
import { LibrarySummary } from '../../services/storage/library-summary';
import { Notices } from '../../services/text/notices';
import { Preferences } from '../../services/settings/preferences';
import { EmptyState } from '../../shared/empty-state';
import { IconButton } from '../../shared/icon-button';
import { SortSelect } from '../../shared/sort-select';
import { TitleBar } from '../../shared/title-bar';
import { Bookcase } from './bookcase';
import { ExportReminder } from './export-reminder';
import { FilterChips } from './filter-chips';
import type { ViewExport } from './view-export';

@Component({
  selector: 'app-library-page',
  imports: [
    Bookcase,
    EmptyState,
    ExportReminder,
    FilterChips,
    IconButton,
    IonButton,
    IonContent,
    IonHeader,
    IonIcon,
    RouterLink,
    SortSelect,
    TitleBar,
    TranslatePipe,
  ],
  templateUrl: './library-page.html',
  styleUrl: './library-page.scss',
})
export default class LibraryPage {
  private readonly summary = inject(LibrarySummary);
  private readonly notices = inject(Notices);
  private readonly chips = viewChild(FilterChips);
  private readonly exporting = viewChild.required('exporting', { read: ViewContainerRef });
  private viewExport?: ViewExport;
  protected readonly catalogQuery = inject(CatalogQuery);
  protected readonly preferences = inject(Preferences);

  protected readonly icons = {
    add,
    clear: closeOutline,
    export: shareOutline,
    grid: gridOutline,
    list: listOutline,
    search: searchOutline,
    sort: swapVerticalOutline,
  };
  protected readonly otherView = computed(() =>
    this.preferences.viewMode() === 'grid' ? 'list' : 'grid',
  );
  protected readonly content = computed(() => {
    if (!this.summary.head()) return 'unreadable';
    if (this.summary.bookCount() === 0) return 'empty';
    if (this.catalogQuery.results().length > 0) return 'books';
    return this.catalogQuery.isComplete() ? 'noMatch' : 'loading';
  });
  protected readonly noneHereHint = computed(() =>
    typeof this.catalogQuery.filter() === 'object'
      ? 'library.fillCollection'
      : 'library.otherFilter',
  );
  protected readonly hasBooks = computed(() => this.summary.bookCount() > 0);
  /** The whole library is exported in Settings. */
  protected readonly isNarrowed = computed(
    () => this.catalogQuery.filter() !== 'all' || this.catalogQuery.query() !== '',
  );
  /** A new value means that the reader asked for another selection, which starts at the top. */
  protected readonly selection = computed(() => [
    this.catalogQuery.query(),
    this.catalogQuery.filter(),
    this.preferences.sort(),
  ]);

  ionViewDidEnter(): void {
    this.chips()?.revealChosen();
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
