import { computed, signal } from '@angular/core';
import { from, mergeMap, Subscription } from 'rxjs';
import type { Message } from '#models/text/message';
import { Patience } from '#services/authors/patience';
import type { Ending, SourceInquiry } from '#services/authors/source-inquiry';

/** More at once would put every author's first request ahead of the one that brings a card. */
const AUTHORS_AT_ONCE = 3;
const HANGS_BEFORE_REST = 2;

/** One source's share of a round. Each source goes at its own pace, so none holds up another. */
export class SourceLane {
  private readonly endings = signal(new Map<SourceInquiry, Ending>());
  private readonly running = new Subscription();
  private hangs = 0;

  readonly patience = new Patience();
  readonly isRunning = signal(true);
  /** Those that failed, were passed over, or have yet to end. */
  readonly unanswered = computed(() =>
    this.inquiries.filter((inquiry) => this.endings().get(inquiry) !== 'answered'),
  );
  readonly failures = computed((): Message[] =>
    [...this.endings().keys()].flatMap(({ failure }) => failure() ?? []),
  );

  constructor(
    readonly name: string,
    private readonly inquiries: SourceInquiry[],
    private readonly wantsMore: boolean,
  ) {
    this.patience.start();
    const asking = from(inquiries).pipe(mergeMap((inquiry) => this.ask(inquiry), AUTHORS_AT_ONCE));
    this.running.add(asking.subscribe({ complete: () => this.stop() }));
  }

  isYetToEnd(inquiry: SourceInquiry): boolean {
    return this.isRunning() && this.inquiries.includes(inquiry) && !this.endings().has(inquiry);
  }

  /** A new lane for what this one did not get. */
  again(): SourceLane {
    return new SourceLane(this.name, this.unanswered(), this.wantsMore);
  }

  stop(): void {
    if (!this.isRunning()) return;
    this.running.unsubscribe();
    for (const inquiry of this.inquiries) inquiry.cancel();
    this.patience.stop();
    this.isRunning.set(false);
  }

  private async ask(inquiry: SourceInquiry): Promise<void> {
    const ending = await inquiry.ask('background', this.wantsMore);
    if (!this.isRunning()) return;
    this.endings.update((all) => new Map(all).set(inquiry, ending));
    this.patience.start();
    if (ending === 'hung') this.hangs++;
    if (this.hangs === HANGS_BEFORE_REST) this.stop();
  }
}
