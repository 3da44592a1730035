import { computed, inject, Injectable, linkedSignal, signal } from '@angular/core';
import { mayBeBy } from '#models/authors/own/own-editions';
import { lastNamesOf } from '#models/text/same-person';
import {
  mixed,
  type Suggestion,
  unknownWorks,
  withCardsInPlace,
} from '#models/discover/suggestions';
import { Wishlist } from '#services/authors/wishlist';
import { Catalog } from '#services/catalog/catalog';
import { AuthorRound } from './author-round';
import { Dismissals } from './dismissals';

const WORKS_PER_AUTHOR = 3;

/** What the reader did with a card. It keeps its place and says so, until the screen is left. */
type Verdict =
  | { kind: 'pending' }
  | { kind: 'wished'; bookId: string }
  | { kind: 'dismissed'; dismissalId: string };

/** The cards of one visit to Discover. */
@Injectable()
export class Suggestions {
  private readonly round = inject(AuthorRound);
  private readonly dismissals = inject(Dismissals);
  private readonly wishlist = inject(Wishlist);
  private readonly entries = inject(Catalog).unsorted;
  private readonly worksPerAuthor = signal(WORKS_PER_AUTHOR);
  private readonly idsBeforeTap = signal<Set<string> | null>(null);

  readonly verdicts = signal<Record<string, Verdict | undefined>>({});

  /** One pass over a large library leaves few books for each author to look through. */
  private readonly ownBooks = computed(() => {
    const names = this.round.consulted().map(({ author }) => author.name);
    const surnames = names.flatMap(lastNamesOf).map((word) => word.replace(/[^\p{L}\p{N}]/gu, '.'));
    const mentioned = new RegExp(surnames.join('|'), 'u');
    const entries = names.length > 0 ? (this.entries() ?? []) : [];
    const likely = entries.filter(({ searchText, namesLength }) =>
      mentioned.test(searchText.slice(0, namesLength)),
    );
    return new Map(names.map((name) => [name, likely.filter(mayBeBy(name))]));
  });

  private readonly byAuthor = computed(() => {
    const dismissed = this.dismissals.all();
    if (!dismissed || !this.entries()) return [];
    return this.round.consulted().map(({ author, inquiry }) => {
      const { works, isAmbiguous } = inquiry.profile();
      const own = this.ownBooks().get(author.name) ?? [];
      // Works that may be a namesake's are no suggestion.
      const unknown = isAmbiguous ? [] : unknownWorks(works, own, dismissed);
      return unknown.map(({ work, doubt }): Suggestion => ({ work, doubt, author }));
    });
  });

  readonly cards = linkedSignal<Suggestion[][], Suggestion[]>({
    source: this.byAuthor,
    computation: (byAuthor, previous) => {
      const valid = new Set(byAuthor.flat().map(({ work }) => work.id));
      // One work each while authors are still arriving, or the first would fill the screen.
      const offered = mixed(byAuthor, this.round.isArriving() ? 1 : this.worksPerAuthor());
      const mayStay = (id: string): boolean => valid.has(id) || Boolean(this.verdicts()[id]);
      return withCardsInPlace(previous?.value ?? [], offered, mayStay);
    },
  });

  /** Where the cards of the last tap begin: -1 if it brought none, and null before any tap. */
  readonly firstNew = computed(() => {
    const before = this.idsBeforeTap();
    return before && this.cards().findIndex(({ work }) => !before.has(work.id));
  });

  /** Whether it is known that a further tap would bring nothing. */
  readonly isExhausted = computed(() => !this.hasUnshown() && this.round.hasAskedEverything());

  private readonly hasUnshown = computed(() =>
    this.byAuthor().some(({ length }) => length > this.worksPerAuthor()),
  );

  /** Further authors come first, then more works of the known ones. */
  findMore(): void {
    if (this.round.progress()) return;
    this.idsBeforeTap.set(new Set(this.cards().map(({ work }) => work.id)));
    if (this.round.askNextAuthors()) return;
    this.round.askKnownAuthors({ wantsMore: !this.hasUnshown() });
    this.worksPerAuthor.update((count) => count + WORKS_PER_AUTHOR);
  }

  wish(card: Suggestion): Promise<void> {
    return this.decide(card, async () => {
      const { bookId } = await this.wishlist.add(card.work);
      return { kind: 'wished', bookId };
    });
  }

  dismiss(card: Suggestion): Promise<void> {
    return this.decide(card, async () => ({
      kind: 'dismissed',
      dismissalId: await this.dismissals.add(card),
    }));
  }

  async undoDismissal({ work }: Suggestion, dismissalId: string): Promise<void> {
    await this.dismissals.undo(dismissalId);
    this.setVerdict(work.id, undefined);
  }

  /** Ends the requests, and lets go of the cards that are dealt with. */
  leave(): void {
    this.round.stop();
    this.verdicts.set({});
    this.idsBeforeTap.set(null);
  }

  /** For another library: nothing of the last one stays. */
  startOver(): Promise<void> {
    this.leave();
    this.worksPerAuthor.set(WORKS_PER_AUTHOR);
    this.round.forget();
    return this.round.recall();
  }

  private async decide({ work }: Suggestion, act: () => Promise<Verdict>): Promise<void> {
    if (this.verdicts()[work.id]) return;
    let verdict: Verdict | undefined;
    this.setVerdict(work.id, { kind: 'pending' });
    try {
      verdict = await act();
    } finally {
      this.setVerdict(work.id, verdict);
    }
  }

  private setVerdict(workId: string, verdict: Verdict | undefined): void {
    this.verdicts.update((all) => ({ ...all, [workId]: verdict }));
  }
}
