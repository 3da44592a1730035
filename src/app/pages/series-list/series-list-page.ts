import { Component, computed, inject, signal } from '@angular/core';
import { Router } from '@angular/router';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import { LibrarySeries } from '#services/series/library-series';
import type { ListedSeries } from '#services/series/listed-series';
import { NameList } from '#shared/names/name-list';
import { FEW_NAMES, NameSearch } from '#shared/names/name-search';
import { SeriesOffer } from '#shared/series/series-offer';
import { SeriesRenaming } from '#shared/series/series-renaming';
import { SeriesStanding } from '#shared/series/series-standing';
import { EmptyState } from '#shared/shell/empty-state';
import { TitleBar } from '#shared/shell/title-bar';

function readingRank({ standing }: ListedSeries): number {
  return Number(standing.isBeingRead) + Number(standing.isUnderWay);
}

@Component({
  selector: 'app-series-list-page',
  imports: [
    EmptyState,
    IonContent,
    IonHeader,
    NameList,
    NameSearch,
    SeriesOffer,
    SeriesStanding,
    TitleBar,
    TranslatePipe,
  ],
  templateUrl: './series-list-page.html',
  styleUrl: './series-list-page.scss',
})
export class SeriesListPage {
  private readonly router = inject(Router);
  protected readonly library = inject(LibrarySeries);
  protected readonly rename = inject(SeriesRenaming).rename;

  protected readonly searched = signal('');
  protected readonly isUnderWayFirst = signal(false);
  protected readonly hasOnlyGaps = signal(false);
  protected readonly view = computed(() => [this.isUnderWayFirst(), this.hasOnlyGaps()]);
  protected readonly isSearchable = computed(
    () => this.library.all().length > FEW_NAMES || this.searched() !== '',
  );
  protected readonly listed = computed(() => {
    const all = this.library.all();
    const some = this.hasOnlyGaps() ? all.filter(({ standing }) => standing.missing.length) : all;
    return this.isUnderWayFirst() ? some.toSorted((a, b) => readingRank(b) - readingRank(a)) : some;
  });

  protected open({ path }: ListedSeries): void {
    void this.router.navigateByUrl(path);
  }
}
