import { computed, Injectable, signal } from '@angular/core';
import { firstValueFrom, type Observable, Subject, takeUntil } from 'rxjs';
import { describeFailure, Problem } from '#models/failures/problem';
import type { Message } from '#models/text/message';

/** After this many, the source is taken to be down. */
export const FAILURES_IN_A_ROW = 3;

/** What came of one ISBN. A failure is a source's; one of the device's own is thrown. */
export interface StepResult {
  outcome: 'fetched' | 'notFound' | 'failed';
  failure?: Message;
  remark?: Message | null;
}

/** What the run does with each ISBN. */
export interface IsbnJob {
  kind: 'covers' | 'details';
  /** A book may have been deleted, or completed, while it waited. */
  isWanted(isbn13: string): Promise<boolean>;
  /** Asks the sources, and gives the work that saves their answer. A stop cuts only the asking. */
  ask(isbn13: string): Observable<() => Promise<StepResult>>;
}

export interface RunState extends Record<StepResult['outcome'], number> {
  kind: IsbnJob['kind'];
  total: number;
  /** Why it gave up, if it did. */
  failure: Message | null;
  remark?: Message;
}

/** Fetches what books lack, one ISBN after another. It goes on while other screens show. */
@Injectable({ providedIn: 'root' })
export class IsbnRun {
  /** They go last the next time, so that they cannot block the others. */
  private readonly tried = { covers: new Set<string>(), details: new Set<string>() };
  private readonly stops = new Subject<void>();
  private isStopped = false;
  private running = Promise.resolve();

  readonly isRunning = signal(false);
  /** The present run, or the last. */
  readonly state = signal<RunState | null>(null);
  readonly ended = computed(() => (this.isRunning() ? null : this.state()));

  /** Resolves when the run ends. While one is under way, it starts no other. */
  start(job: IsbnJob, isbns: Iterable<string>): Promise<void> {
    if (this.isRunning()) return this.running;
    const { kind } = job;
    const tried = this.tried[kind];
    const ordered = [...isbns].sort((a, b) => Number(tried.has(a)) - Number(tried.has(b)));
    this.isStopped = false;
    this.isRunning.set(true);
    const total = ordered.length;
    this.state.set({ kind, total, fetched: 0, notFound: 0, failed: 0, failure: null });
    this.running = this.fetchAll(job, ordered)
      .catch((error: unknown) =>
        this.state.update((run) => run && { ...run, failure: describeFailure(error) }),
      )
      .finally(() => this.isRunning.set(false));
    return this.running;
  }

  /** Nothing more is sent from now on, and nothing more is written once this resolves. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.stops.next();
    return this.running;
  }

  private async fetchAll(job: IsbnJob, isbns: string[]): Promise<void> {
    let failuresInARow = 0;
    for (const isbn of isbns) {
      const isWanted = await job.isWanted(isbn);
      if (this.isStopped) return;
      if (!isWanted) {
        if (job.kind === 'details') this.count('notFound');
        else this.count('total', -1);
        continue;
      }
      if (!navigator.onLine)
        throw new Problem(job.kind === 'covers' ? 'missingCovers.offline' : 'lookup.offline');
      const asking = job.ask(isbn).pipe(takeUntil(this.stops));
      const save = await firstValueFrom(asking, { defaultValue: null });
      if (!save) return;
      const { outcome, failure, remark } = await save();
      if (remark) this.state.update((run) => run && { ...run, remark });
      this.tried[job.kind].add(isbn);
      this.count(outcome);
      failuresInARow = outcome === 'failed' ? failuresInARow + 1 : 0;
      if (failure && (failuresInARow === FAILURES_IN_A_ROW || failure.key === 'lookup.busy')) {
        throw new Problem(failure.key, failure.params);
      }
    }
  }

  private count(what: StepResult['outcome'] | 'total', step = 1): void {
    this.state.update((run) => run && { ...run, [what]: run[what] + step });
  }
}
