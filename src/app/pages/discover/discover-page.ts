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
import type { Work } from '#models/authors/work';
import { Catalog } from '#services/catalog/catalog';
import { AuthorRound, AUTHORS_PER_TAP } from '#services/discover/author-round';
import { Suggestions } from '#services/discover/suggestions';
import { EmptyState } from '#shared/shell/empty-state';
import { MessagePipe } from '#shared/tasks/message-pipe';
import { TitleBar } from '#shared/shell/title-bar';
import { WorkPreview } from '#shared/works/work-preview';
import { SuggestionCard } from './suggestion-card';

@Component({
  selector: 'app-discover-page',
  imports: [
    EmptyState,
    IonButton,
    IonContent,
    IonHeader,
    MessagePipe,
    RouterLink,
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
  /** Until then even the covers of cached cards are not fetched. */
  protected readonly hasAsked = signal(false);
  protected readonly previewed = signal<Work | null>(null);
  /** Undefined until the library has loaded. */
  protected readonly hasAuthors = computed(() =>
    this.entries()?.some(({ authorKey }) => authorKey !== null),
  );

  constructor() {
    effect(() => {
      if (this.hasAuthors()) untracked(() => void this.round.recall());
    });
    // New cards come after those of earlier taps, which may be far below the fold.
    afterRenderEffect(() => {
      const index = this.suggestions.firstNew() ?? -1;
      if (index > 0) untracked(this.cardElements)[index]?.nativeElement.scrollIntoView();
    });
  }

  ionViewWillLeave(): void {
    this.suggestions.leave();
  }

  protected find(): void {
    this.hasAsked.set(true);
    this.suggestions.findMore();
  }
}
