import { Component, computed, inject, signal } from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import { mostFirst, type NamedCount } from '#models/catalog/counts/named-count';
import { type BrowseKind, BrowseView } from '#services/catalog/browse-view';
import { Catalog } from '#services/catalog/catalog';
import { LibraryVisits, type RowPlace } from '#services/catalog/library-visits';
import { NameList } from '#shared/names/name-list';
import { NameSearch } from '#shared/names/name-search';
import { SeriesOffer } from '#shared/series/series-offer';
import { EmptyState } from '#shared/shell/empty-state';
import { TitleBar } from '#shared/shell/title-bar';
import { BrowseLists } from './browse-lists';
import { PriceTotals } from './price-totals';
import { Renamings } from './renamings';

const TEXTS: Record<BrowseKind, { title: string; count: string }> = {
  author: { title: 'browse.authors', count: 'browse.authorCount' },
  series: { title: 'series.title', count: 'browse.seriesCount' },
  publisher: { title: 'browse.publishers', count: 'browse.publisherCount' },
  language: { title: 'browse.languages', count: 'browse.languageCount' },
  decade: { title: 'browse.decades', count: 'browse.decadeCount' },
  format: { title: 'browse.formats', count: 'browse.formatCount' },
};

@Component({
  selector: 'app-browse-page',
  imports: [
    EmptyState,
    IonContent,
    IonHeader,
    NameList,
    NameSearch,
    PriceTotals,
    SeriesOffer,
    TitleBar,
    TranslatePipe,
  ],
  providers: [BrowseLists, Renamings],
  templateUrl: './browse-page.html',
  styleUrl: './browse-page.scss',
})
export class BrowsePage {
  private readonly renamings = inject(Renamings);
  private readonly visits = inject(LibraryVisits);
  protected readonly lists = inject(BrowseLists);
  protected readonly view = inject(BrowseView);
  protected readonly entries = inject(Catalog).unsorted;

  protected readonly texts = TEXTS;
  protected readonly origin = this.visits.takeOrigin('browse');
  protected readonly searched = signal(this.origin?.searched ?? '');

  /** Undefined if there is nothing to list. */
  protected readonly kind = computed(() => {
    const kinds = this.lists.kinds();
    return kinds.find((kind) => kind === this.view.kind()) ?? kinds.at(0);
  });
  private readonly byName = computed(() => this.lists.byName(this.kind() ?? 'author'));
  protected readonly items = computed(() =>
    this.view.order() === 'count' ? mostFirst(this.byName()) : this.byName(),
  );
  protected readonly renaming = computed(() => this.renamings.of[this.kind() ?? 'author']);

  protected show(kind: BrowseKind): void {
    this.view.kind.set(kind);
    this.searched.set('');
  }

  protected open(kind: BrowseKind, item: NamedCount, row: RowPlace): void {
    const filter = this.lists.filterFor(kind, item);
    this.visits.open(filter, { list: 'browse', row, searched: this.searched() });
  }
}
