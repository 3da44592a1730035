import { computed, inject, Injectable, type OnDestroy, signal } from '@angular/core';
import { finalize, from, mergeMap, type Subscription } from 'rxjs';
import { type FavouriteAuthor, favouriteAuthors } from '#models/discover/favourite-authors';
import { cachedAuthorTest } from '#services/authors/author-cache';
import { AuthorInquiry, toAuthorQuery } from '#services/authors/author-inquiry';
import { Catalog } from '#services/catalog/catalog';
import { Remote } from '#services/lookup/remote';

export const AUTHORS_PER_TAP = 12;
/** More at once would put every author's first request ahead of the one that brings a card. */
const AUTHORS_AT_ONCE = 3;
/** So far down the ranking are cached authors looked for, and so many of them are shown. */
const RECALL = { depth: 200, authors: 24 };

interface Consulted {
  author: FavouriteAuthor;
  inquiry: AuthorInquiry;
}

/** Goes round the reader's authors during one visit to Discover, a few with each tap. */
@Injectable()
export class AuthorRound implements OnDestroy {
  private readonly remote = inject(Remote);
  private readonly entries = inject(Catalog).unsorted;
  private readonly askedNames = new Set<string>();
  private readonly batch = signal<Consulted[]>([]);
  private running?: Subscription;

  /** The authors whose works are known or on their way. */
  readonly consulted = signal<Consulted[]>([]);
  readonly progress = signal<{ done: number; total: number } | null>(null);
  readonly failures = computed(() => {
    const all = this.batch().flatMap(({ inquiry }) => inquiry.failures());
    return [...new Map(all.map((failure) => [JSON.stringify(failure), failure])).values()];
  });

  /** Brings back what earlier visits found, and sends nothing. */
  async recall(): Promise<void> {
    const freshness = await cachedAuthorTest();
    // Ranking goes through the whole library.
    if (!freshness) return;
    for (const author of this.ranked(RECALL.depth)) {
      const isFresh = freshness(this.queryAbout(author));
      if (isFresh === undefined || this.consulted().length >= RECALL.authors) continue;
      this.consult(author);
      if (isFresh) this.askedNames.add(author.name);
    }
  }

  /** False if every author has been asked. */
  askNextAuthors(): boolean {
    const next = this.ranked(AUTHORS_PER_TAP, ({ name }) => !this.askedNames.has(name));
    this.ask(next.map((author) => this.consult(author)));
    return next.length > 0;
  }

  /** False if the sources have no further page. */
  askForMoreWorks(): boolean {
    const withMore = this.consulted().filter(({ inquiry }) => inquiry.hasMore());
    this.ask(withMore.slice(0, AUTHORS_PER_TAP), true);
    return withMore.length > 0;
  }

  retry(): void {
    this.ask(this.batch().filter(({ inquiry }) => inquiry.failures().length > 0));
  }

  /** Cancels every request. An author who was cut short is asked again by the next tap. */
  stop(): void {
    this.running?.unsubscribe();
    const cutShort = this.batch().filter(({ inquiry }) => inquiry.isPending());
    this.batch.set([]);
    for (const { inquiry } of cutShort) inquiry.stop();
    this.consulted.update((all) =>
      all.map((one) => (cutShort.includes(one) ? this.inquireAbout(one.author) : one)),
    );
  }

  ngOnDestroy(): void {
    this.running?.unsubscribe();
    for (const { inquiry } of this.consulted()) inquiry.stop();
  }

  private ask(batch: Consulted[], wantsMore = false): void {
    if (this.progress()) return;
    this.batch.set(batch);
    let done = 0;
    this.progress.set({ done, total: batch.length });
    const askOne = async ({ author, inquiry }: Consulted): Promise<FavouriteAuthor> => {
      await (wantsMore ? inquiry.askForMore('background') : inquiry.ask('background'));
      return author;
    };
    this.running = from(batch)
      .pipe(
        mergeMap(askOne, AUTHORS_AT_ONCE),
        finalize(() => this.progress.set(null)),
      )
      .subscribe(({ name }) => {
        // Offline, nobody has had their turn.
        if (navigator.onLine) this.askedNames.add(name);
        this.progress.set({ done: ++done, total: batch.length });
      });
  }

  private ranked(
    limit: number,
    isWanted?: (author: FavouriteAuthor) => boolean,
  ): FavouriteAuthor[] {
    const authors: FavouriteAuthor[] = [];
    for (const author of favouriteAuthors(this.entries() ?? [])) {
      if ((isWanted?.(author) ?? true) && authors.push(author) === limit) break;
    }
    return authors;
  }

  private consult(author: FavouriteAuthor): Consulted {
    const known = this.consulted().find((other) => other.author.name === author.name);
    const consulted = known ?? this.inquireAbout(author);
    if (!known) this.consulted.update((all) => [...all, consulted]);
    return consulted;
  }

  private inquireAbout(author: FavouriteAuthor): Consulted {
    return { author, inquiry: new AuthorInquiry(this.queryAbout(author), this.remote) };
  }

  /** Without the ISBN: Discover sends names and languages, and nothing of the books. */
  private queryAbout({ name, language, book }: FavouriteAuthor): AuthorInquiry['query'] {
    return toAuthorQuery(name, {
      title: book.title,
      publishedYear: book.year,
      isbn13: null,
      language,
    });
  }
}
