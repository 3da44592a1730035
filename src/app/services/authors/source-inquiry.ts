import { computed, signal } from '@angular/core';
import { EmptyError, firstValueFrom, map, ReplaySubject, takeUntil } from 'rxjs';
import type { AuthorQuery } from '#models/authors/findings';
import type { Message } from '#models/text/message';
import type { Remote } from '#services/lookup/remote';
import type { Urgency } from '#services/lookup/request-queue';
import { describeSourceFailure, isTimeout } from '#services/lookup/source-failure';
import { type Answer, CachedAnswer, isFresh } from './author-cache';
import type { AuthorSource, FetchPage } from './author-sources';
import { Patience } from './patience';

export type Ending = 'answered' | 'hung' | 'failed' | 'cancelled';

const OFFLINE: Message = { key: 'author.offline' };

/** What one source says about one author. A failure leaves the last answer standing. */
export class SourceInquiry {
  private readonly stopped = new ReplaySubject<void>();
  private cancelled = new ReplaySubject<void>();
  private readonly cached: CachedAnswer;
  private readonly recalled: Promise<void>;

  readonly name: string;
  readonly patience = new Patience();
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
    this.name = source.name;
    this.cached = new CachedAnswer(source.name, query);
    this.recalled = new Promise((resolve) => {
      const answers = this.cached.watch().pipe(takeUntil(this.stopped));
      answers.subscribe({ next: (answer) => resolve(this.answer.set(answer)), complete: resolve });
    });
  }

  /** The answer that need not be asked for again. A failed, missing or old one is none. */
  validAnswer(): Answer | null {
    const known = this.answer();
    const isValid =
      known && isFresh(known) && !this.source.mayKnowBetter?.(known.findings, this.query);
    return isValid ? known : null;
  }

  /** `wantsMore` adds the next page to a valid answer. */
  needsRequest(wantsMore: boolean): boolean {
    const known = this.validAnswer();
    return !known || (wantsMore && known.findings.nextUrl !== null);
  }

  async ask(urgency: Urgency, wantsMore: boolean): Promise<Ending> {
    if (this.isPending()) return 'cancelled';
    this.cancelled = new ReplaySubject();
    this.isPending.set(true);
    this.failure.set(null);
    this.patience.start();
    try {
      await this.recalled;
      if (this.needsRequest(wantsMore)) await this.request(this.fetcher(urgency));
      return 'answered';
    } catch (error) {
      if (error instanceof EmptyError) return 'cancelled';
      this.failure.set(navigator.onLine ? describeSourceFailure(error, this.name) : OFFLINE);
      return isTimeout(error) ? 'hung' : 'failed';
    } finally {
      this.patience.stop();
      this.isPending.set(false);
    }
  }

  /** Ends its request, also a waiting one. It can be asked again. */
  cancel(): void {
    this.cancelled.next();
  }

  stop(): void {
    this.cancel();
    this.stopped.next();
  }

  private async request(fetchPage: FetchPage): Promise<void> {
    if (!navigator.onLine) throw new Error('The device is offline.');
    const { source, query } = this;
    const known = this.validAnswer();
    const nextUrl = known?.findings.nextUrl;
    const answer = nextUrl
      ? { ...known, findings: source.addPage(known.findings, await fetchPage(nextUrl), query) }
      : { findings: await source.find(query, fetchPage), fetchedAt: Date.now() };
    this.answer.set(answer);
    await this.cached.write(answer);
  }

  private fetcher(urgency: Urgency): FetchPage {
    return (url) =>
      firstValueFrom(
        this.remote.json(url, urgency).pipe(
          takeUntil(this.cancelled),
          map((reply) => ({ url, reply, arrivedAt: Date.now() })),
        ),
      );
  }
}
