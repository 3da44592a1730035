import { computed, inject, Injectable, type OnDestroy, signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { firstValueFrom, map, type Observable, of, switchMap } from 'rxjs';
import {
  AuthorRanking,
  booksByAny,
  type FavouriteAuthor,
} from '#models/discover/favourite-authors';
import { cachedAuthorTest } from '#services/authors/author-cache';
import { AuthorInquiry, toAuthorQuery } from '#services/authors/author-inquiry';
import { AUTHOR_SOURCES } from '#services/authors/author-sources';
import { Catalog } from '#services/catalog/catalog';
import { Remote } from '#services/lookup/remote';
import { inSlices } from '#services/platform/time-slices';
import { SourceLane } from './source-lane';

export const AUTHORS_PER_TAP = 12;
/** So far down the ranking are cached authors looked for, and so many of them are shown. */
const RECALL = { depth: 200, authors: 24 };
const BOOKS_PER_STEP = 2000;

/** A small library is ranked at once, so that what it leaves out never moves the screen. */
function onceRanked(ranking: AuthorRanking): Observable<AuthorRanking> {
  const step = (): boolean => ranking.advance(BOOKS_PER_STEP);
  return step() ? inSlices(step).pipe(map(() => ranking)) : of(ranking);
}

/** Goes round the reader's authors, a few with each tap. Only a valid answer counts as asked. */
@Injectable()
export class AuthorRound implements OnDestroy {
  private readonly remote = inject(Remote);
  private readonly entries = inject(Catalog).unsorted;
  private readonly ranking = computed(() => new AuthorRanking(this.entries() ?? []));
  private readonly inquiryByKey = signal(new Map<string, AuthorInquiry>());
  /** In this visit. Those asked longest ago come first, so that a source that is down starves nobody. */
  private readonly askedInOrder = new Set<AuthorInquiry>();
  private readonly lanes = signal<SourceLane[]>([]);
  private batch: AuthorInquiry[] = [];

  /** The names of the authors who are never asked about, for their ratings. */
  readonly leftOut = toSignal(
    toObservable(this.ranking).pipe(
      switchMap(onceRanked),
      map((ranking) => ranking.badlyRated()),
    ),
    { initialValue: [] },
  );
  /** The authors whose works are known or on their way, as the library now has them. */
  readonly consulted = computed(() => {
    const inquiries = this.inquiryByKey();
    const books = booksByAny(this.entries() ?? [], inquiries.keys());
    const favourites = [...new AuthorRanking(books).favourites()];
    const authors = new Map(favourites.map((author) => [author.key, author]));
    return [...inquiries].flatMap(([key, inquiry]) => {
      const author = authors.get(key);
      return author ? { author, inquiry } : [];
    });
  });
  readonly progress = computed(() => {
    const running = this.lanes().filter(({ isRunning }) => isRunning());
    const open = this.batch.filter(({ sources }) =>
      sources.some((source) => running.some((lane) => lane.isYetToEnd(source))),
    );
    const total = this.batch.length;
    return running.length > 0 ? { done: total - open.length, total } : null;
  });
  /** Until one source has answered for every author of the tap. */
  readonly isArriving = computed(
    () => !!this.progress() && this.lanes().every(({ unanswered }) => unanswered().length > 0),
  );
  readonly slowSources = computed(() =>
    this.lanes().flatMap(({ name, patience }) => (patience.isOver() ? name : [])),
  );
  readonly failures = computed(() => {
    const all = this.lanes().flatMap(({ failures }) => failures());
    return [...new Map(all.map((failure) => [JSON.stringify(failure), failure])).values()];
  });

  /** Brings back what earlier visits found, and sends nothing. */
  async recall(): Promise<void> {
    const isCached = await cachedAuthorTest();
    if (!isCached) return;
    await firstValueFrom(onceRanked(this.ranking()));
    const cached = this.ranked(RECALL.depth).filter((author) => isCached(this.queryAbout(author)));
    for (const author of cached.slice(0, RECALL.authors)) this.consult(author);
  }

  /** False if every author has had a turn. */
  askNextAuthors(): boolean {
    const next = this.unheardAuthors(AUTHORS_PER_TAP).map((author) => this.consult(author));
    if (next.length > 0) this.ask([...new Set([...next, ...this.unfinished(false)])], false);
    return next.length > 0;
  }

  /** Asks for the answers that are missing and, with `wantsMore`, for further pages. */
  askKnownAuthors({ wantsMore }: { wantsMore: boolean }): void {
    this.ask(this.unfinished(wantsMore), wantsMore);
  }

  /** Whether every source has given its last page for every author. */
  hasAskedEverything(): boolean {
    return this.unfinished(true).length === 0 && this.unheardAuthors(1).length === 0;
  }

  retry(): void {
    if (!this.progress()) this.lanes.set(this.lanes().map((lane) => lane.again()));
  }

  /** Cancels every request. An author who was cut short is asked again by the next tap. */
  stop(): void {
    for (const lane of this.lanes()) lane.stop();
    this.lanes.set([]);
    this.askedInOrder.clear();
  }

  forget(): void {
    this.stop();
    for (const inquiry of this.inquiryByKey().values()) inquiry.stop();
    this.inquiryByKey.set(new Map());
  }

  ngOnDestroy(): void {
    this.forget();
  }

  private ask(wanted: AuthorInquiry[], wantsMore: boolean): void {
    this.batch = wanted.slice(0, AUTHORS_PER_TAP);
    for (const inquiry of this.batch) {
      this.askedInOrder.delete(inquiry);
      this.askedInOrder.add(inquiry);
    }
    const inquiries = this.batch.flatMap(({ sources }) => sources);
    const laneOf = ({ name }: { name: string }): SourceLane =>
      new SourceLane(
        name,
        inquiries.filter((one) => one.name === name),
        wantsMore,
      );
    this.lanes.set(AUTHOR_SOURCES.map(laneOf));
  }

  private unheardAuthors(limit: number): FavouriteAuthor[] {
    return this.ranked(limit, ({ key }) => !this.isHeard(this.inquiryByKey().get(key)));
  }

  /** A missing answer waits behind other authors, unless it may be all there is to show. */
  private isHeard(inquiry: AuthorInquiry | undefined): boolean {
    const answers = inquiry?.sources.map((source) => source.validAnswer()) ?? [];
    if (!inquiry || !answers.some(Boolean)) return false;
    return (
      answers.every(Boolean) || this.askedInOrder.has(inquiry) || inquiry.profile().works.length > 0
    );
  }

  private unfinished(wantsMore: boolean): AuthorInquiry[] {
    const order = [...this.askedInOrder];
    return this.consulted()
      .map(({ inquiry }) => inquiry)
      .filter(({ sources }) => sources.some((source) => source.needsRequest(wantsMore)))
      .sort((a, b) => order.indexOf(a) - order.indexOf(b));
  }

  private ranked(
    limit: number,
    isWanted?: (author: FavouriteAuthor) => boolean,
  ): FavouriteAuthor[] {
    const authors: FavouriteAuthor[] = [];
    for (const author of this.ranking().favourites()) {
      if ((isWanted?.(author) ?? true) && authors.push(author) === limit) break;
    }
    return authors;
  }

  private consult(author: FavouriteAuthor): AuthorInquiry {
    const known = this.inquiryByKey().get(author.key);
    const inquiry = known ?? new AuthorInquiry(this.queryAbout(author), this.remote);
    if (!known) this.inquiryByKey.update((all) => new Map(all).set(author.key, inquiry));
    return inquiry;
  }

  /** Without the ISBN: Discover sends names and languages, and nothing of the books. */
  private queryAbout({ name, language, book }: FavouriteAuthor): AuthorInquiry['query'] {
    return toAuthorQuery(name, { ...book, publishedYear: book.year, isbn13: null, language });
  }
}
