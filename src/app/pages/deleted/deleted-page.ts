import { Component, computed, inject, signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import { switchMap } from 'rxjs';
import { DAYS_KEPT } from '#models/storage/keeping-time';
import { Catalog } from '#services/catalog/catalog';
import { ReplacedLibraries } from '#services/deleted/replaced-libraries';
import { Steps } from '#services/deleted/steps';
import { WaitingRecords } from '#services/deleted/waiting-records';
import { Trail } from '#services/platform/trail';
import { Language } from '#services/settings/language';
import { LibrarySummary } from '#services/storage/library-summary';
import { BookCover } from '#shared/book/book-cover';
import { ProgressDialog } from '#shared/dialogs/progress-dialog';
import { EmptyState } from '#shared/shell/empty-state';
import { TitleBar } from '#shared/shell/title-bar';
import { collectionCost, libraryCost, STEP_TITLES, stepCost } from './costs';
import { DeletedActions } from './deleted-actions';
import { WaitingCard } from './waiting-card';

/** Few enough that what follows the books is within reach. */
const FIRST_BOOKS = 10;
const MORE_BOOKS = 100;

@Component({
  selector: 'app-deleted-page',
  imports: [
    BookCover,
    EmptyState,
    IonButton,
    IonContent,
    IonHeader,
    ProgressDialog,
    TitleBar,
    TranslatePipe,
    WaitingCard,
  ],
  providers: [DeletedActions],
  templateUrl: './deleted-page.html',
  styleUrl: './deleted-page.scss',
})
export class DeletedPage {
  private readonly waiting = inject(WaitingRecords);
  private readonly entries = inject(Catalog).unsorted;
  private readonly liveCollections = inject(LibrarySummary).collections;
  private readonly language = inject(Language);
  private readonly limit = signal(FIRST_BOOKS);
  protected readonly actions = inject(DeletedActions);
  protected readonly trail = inject(Trail);

  protected readonly days = DAYS_KEPT;
  protected readonly titles = STEP_TITLES;
  protected readonly stepCost = stepCost;
  protected readonly libraryCost = libraryCost;

  protected readonly books = toSignal(
    toObservable(this.limit).pipe(switchMap((limit) => this.waiting.watch('books', limit))),
  );
  private readonly waitingCollections = toSignal(this.waiting.watch('collections', Infinity));
  protected readonly steps = toSignal(inject(Steps).watchLast());
  protected readonly replaced = toSignal(inject(ReplacedLibraries).watch());

  protected readonly collections = computed(() =>
    this.waitingCollections()?.shown.map((kept) => ({
      ...kept,
      cost: collectionCost(kept.record, this.liveCollections(), this.sizes()?.get(kept.id)),
    })),
  );
  /** A book keeps the ids of deleted collections. */
  private readonly sizes = computed(() => {
    const [entries, waiting = []] = [this.entries(), this.waitingCollections()?.shown];
    if (!entries) return null;
    const sizes = new Map(waiting.map(({ id }) => [id, 0]));
    for (const { collectionIds } of entries) {
      for (const id of collectionIds) if (sizes.has(id)) sizes.set(id, (sizes.get(id) ?? 0) + 1);
    }
    return sizes;
  });

  protected readonly changeCount = computed(
    () => (this.steps()?.length ?? 0) + (this.replaced()?.libraries.length ?? 0),
  );
  protected readonly state = computed(() => {
    const [books, collections] = [this.books(), this.collections()];
    if (books?.total || collections?.length || this.changeCount()) return 'filled';
    return books && collections && this.steps() && this.replaced() ? 'empty' : 'loading';
  });

  protected showMore(): void {
    this.limit.update((limit) => limit + MORE_BOOKS);
  }

  protected when(time: number): string {
    const style = { dateStyle: 'long', timeStyle: 'short' } as const;
    return new Date(time).toLocaleString(this.language.locale(), style);
  }
}
