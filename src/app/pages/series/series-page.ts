import {
  afterNextRender,
  Component,
  computed,
  ElementRef,
  inject,
  Injector,
  linkedSignal,
  signal,
  viewChild,
} from '@angular/core';
import { ActivatedRoute, RouterLink } from '@angular/router';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import { createOutline } from 'ionicons/icons';
import { isGapWish } from '#models/series/gap-wish';
import { bookAt } from '#models/series/standing';
import { LibrarySeries } from '#services/series/library-series';
import type { ListedSeries } from '#services/series/listed-series';
import { OpenedBook } from '#shared/book/opened-book';
import { IconButton } from '#shared/controls/icon-button';
import { NameForm } from '#shared/controls/name-form';
import { SeriesRenaming } from '#shared/series/series-renaming';
import { SeriesStanding } from '#shared/series/series-standing';
import { TitleBar } from '#shared/shell/title-bar';
import { SeriesShelf } from './series-shelf';

@Component({
  selector: 'app-series-page',
  imports: [
    IconButton,
    IonContent,
    IonHeader,
    NameForm,
    RouterLink,
    SeriesShelf,
    SeriesStanding,
    TitleBar,
    TranslatePipe,
  ],
  templateUrl: './series-page.html',
  styleUrl: './series-page.scss',
})
export class SeriesPage {
  private readonly library = inject(LibrarySeries);
  private readonly renaming = inject(SeriesRenaming);
  private readonly injector = inject(Injector);
  private readonly number = Number(inject(ActivatedRoute).snapshot.paramMap.get('number'));
  private readonly renameButton = viewChild<unknown, ElementRef<HTMLElement>>('renameButton', {
    read: ElementRef,
  });
  protected readonly opened = new OpenedBook();

  protected readonly renameIcon = createOutline;
  protected readonly isRenaming = signal(false);
  protected readonly place = computed(() => this.opened.record()?.book.series?.[this.number]);
  /** The book and the catalog learn of a new name one after the other. */
  protected readonly series = linkedSignal<ListedSeries | undefined, ListedSeries | undefined>({
    source: () => this.library.withBook(this.place()?.name ?? '', this.opened.id),
    computation: (found, previous) => found ?? previous?.value,
  });
  protected readonly namesakes = computed(() => {
    const series = this.series();
    const all = series ? this.library.named(series.name) : [];
    return all.filter(({ key }) => key !== series?.key);
  });
  protected readonly next = computed(() => {
    const { nextToRead, nextToGet, isBeingRead } = this.series()?.standing ?? {};
    return [
      { text: isBeingRead ? 'series.readingNow' : 'series.nextToRead', place: nextToRead },
      { text: 'series.nextToGet', place: nextToGet },
    ].flatMap(({ text, place }) => {
      if (!place) return [];
      const book = bookAt(place);
      return { text, label: place.label, book: book && !isGapWish(book) ? book : null };
    });
  });

  protected readonly rename = async (name: string): Promise<void> => {
    const series = this.series();
    if (series && (await this.renaming.rename(series, name))) this.endRenaming();
  };

  constructor() {
    this.opened.leaveWhen(() => !this.place());
  }

  protected endRenaming(): void {
    this.isRenaming.set(false);
    afterNextRender(() => this.renameButton()?.nativeElement.focus(), { injector: this.injector });
  }
}
