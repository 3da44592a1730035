import { computed, signal } from '@angular/core';
import { firstValueFrom, map, ReplaySubject, takeUntil } from 'rxjs';
import type { AuthorQuery } from '#models/authors/findings';
import type { Message } from '#models/text/message';
import type { Remote } from '#services/lookup/remote';
import type { Urgency } from '#services/lookup/request-queue';
import { describeSourceFailure } from '#services/lookup/source-failure';
import { type Answer, CachedAnswer, isFresh } from './author-cache';
import type { AuthorSource, FetchPage } from './author-sources';

const OFFLINE: Message = { key: 'author.offline' };

/** What one source says about one author. A failure leaves the last answer standing. */
export class SourceInquiry {
  private readonly stopped = new ReplaySubject<void>();
  private readonly cached: CachedAnswer;
  private readonly recalled: Promise<void>;

  readonly answer = signal<Answer | null>(null);
  readonly failure = signal<Message | null>(null);
  readonly isPending = signal(false);
  readonly hasMore = computed(
    () => Boolean(this.answer()?.findings.nextUrl) && !this.isPending() && !this.failure(),
  );

  constructor(
    private readonly source: AuthorSource,
    private readonly query: AuthorQuery,
    private readonly remote: Remote,
  ) {
    this.cached = new CachedAnswer(source.name, query);
    this.recalled = new Promise((resolve) => {
      const answers = this.cached.watch().pipe(takeUntil(this.stopped));
      answers.subscribe({ next: (answer) => resolve(this.answer.set(answer)), complete: resolve });
    });
  }

  /** A fresh answer is not asked for again; `wantsMore` then adds its next page. */
  async ask(urgency: Urgency, wantsMore: boolean): Promise<void> {
    if (this.isPending()) return;
    this.isPending.set(true);
    this.failure.set(null);
    await this.recalled;
    try {
      if (wantsMore || !isFresh(this.answer())) await this.request(this.fetcher(urgency));
    } catch (error) {
      this.failure.set(navigator.onLine ? describeSourceFailure(error, this.source.name) : OFFLINE);
    } finally {
      this.isPending.set(false);
    }
  }

  stop(): void {
    this.stopped.next();
  }

  private async request(fetchPage: FetchPage): Promise<void> {
    if (!navigator.onLine) throw new Error('The device is offline.');
    const { source, query } = this;
    const known = this.answer();
    const nextUrl = known?.findings.nextUrl;
    const answer =
      nextUrl && isFresh(known)
        ? { ...known, findings: source.addPage(known.findings, await fetchPage(nextUrl), query) }
        : { findings: await source.find(query, fetchPage), fetchedAt: Date.now() };
    this.answer.set(answer);
    await this.cached.write(answer);
  }

  private fetcher(urgency: Urgency): FetchPage {
    return (url) =>
      firstValueFrom(
        this.remote.json(url, urgency).pipe(
          takeUntil(this.stopped),
          map((reply) => ({ url, reply, arrivedAt: Date.now() })),
        ),
      );
  }
}
