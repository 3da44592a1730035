import {
  afterRenderEffect,
  Component,
  computed,
  effect,
  ElementRef,
  inject,
  signal,
  untracked,
  viewChildren,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import { authorLine } from '#models/catalog/catalog-entry';
import type { Suggestion } from '#models/discover/suggestions';
import { Catalog } from '#services/catalog/catalog';
import { AuthorRound, AUTHORS_PER_TAP } from '#services/discover/author-round';
import { Suggestions } from '#services/discover/suggestions';
import { LibrarySummary } from '#services/storage/library-summary';
import { EmptyState } from '#shared/shell/empty-state';
import { TitleBar } from '#shared/shell/title-bar';
import { WorkPreview } from '#shared/works/work-preview';
import { SourceNotices } from './source-notices';
import { SuggestionCard } from './suggestion-card';

const NAMES_SHOWN = 3;

@Component({
  selector: 'app-discover-page',
  imports: [
    EmptyState,
    IonButton,
    IonContent,
    IonHeader,
    RouterLink,
    SourceNotices,
    SuggestionCard,
    TitleBar,
    TranslatePipe,
    WorkPreview,
  ],
  providers: [AuthorRound, Suggestions],
  templateUrl: './discover-page.html',
  styleUrl: './discover-page.scss',
  host: { '(window:online)': 'isOnline.set(true)', '(window:offline)': 'isOnline.set(false)' },
})
export class DiscoverPage {
  private readonly entries = inject(Catalog).unsorted;
  private readonly cardElements = viewChildren<SuggestionCard, ElementRef<HTMLElement>>(
    SuggestionCard,
    { read: ElementRef },
  );
  protected readonly round = inject(AuthorRound);
  protected readonly suggestions = inject(Suggestions);

  protected readonly limit = AUTHORS_PER_TAP;
  protected readonly isOnline = signal(navigator.onLine);
  /** In this visit. Until then even the covers of cached cards are not fetched. */
  protected readonly hasAsked = signal(false);
  protected readonly previewed = signal<Suggestion | null>(null);
  /** Undefined until the library has loaded. */
  protected readonly hasAuthors = computed(() =>
    this.entries()?.some(({ authorKey }) => authorKey !== null),
  );
  protected readonly leftOut = computed(() => {
    const all = this.round.leftOut();
    const names = all.length > NAMES_SHOWN ? [...all.slice(0, NAMES_SHOWN), '…'] : all;
    return all.length > 0 ? { count: all.length, names: authorLine(names) } : null;
  });

  constructor() {
    const libraryId = inject(LibrarySummary).filledLibraryId;
    effect(() => {
      if (!libraryId() || !this.hasAuthors()) return;
      this.hasAsked.set(false);
      untracked(() => void this.suggestions.startOver());
    });
    // New cards come after those of earlier taps, which may be far below the fold.
    afterRenderEffect(() => {
      const index = this.suggestions.firstNew() ?? -1;
      if (index > 0) untracked(this.cardElements)[index]?.nativeElement.scrollIntoView();
    });
  }

  ionViewWillLeave(): void {
    this.hasAsked.set(false);
    this.suggestions.leave();
  }

  protected find(): void {
    this.hasAsked.set(true);
    this.suggestions.findMore();
  }
}
