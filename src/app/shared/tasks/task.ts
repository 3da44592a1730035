import { computed, signal } from '@angular/core';
import { describeFailure } from '#models/failures/problem';
import type { Message, OnProgress, Progress, Report } from '#models/text/message';

/** Each step of the bar is a frame, which the work has to wait for. */
const PROGRESS_STEP_MS = 250;

/** Work that the reader starts on a screen: how far it is, and what came of it. */
export class Task {
  running?: Promise<void>;
  readonly progress = signal<Progress | null>(null);
  readonly outcome = signal<Report | null>(null);
  readonly failure = computed(() => {
    const outcome = this.outcome();
    return outcome?.isFailure ? outcome.message : null;
  });

  /** A second tap starts nothing while the work of the first is running. */
  run(work: () => Promise<unknown>): Promise<void> {
    return (this.running ??= this.attempt(work).finally(() => {
      this.running = undefined;
      this.progress.set(null);
    }));
  }

  /** For work that may overlap. What it throws becomes the outcome. */
  async attempt(work: () => Promise<unknown>): Promise<void> {
    this.clear();
    try {
      await work();
    } catch (error) {
      this.outcome.set({ message: describeFailure(error), isFailure: true });
    }
  }

  /** Starts to show progress, under the text with that key. */
  showProgress(label: string): OnProgress {
    this.progress.set({ label, fraction: 0 });
    let shownAt = -Infinity;
    return (fraction) => {
      if (fraction < 1 && performance.now() - shownAt < PROGRESS_STEP_MS) return;
      shownAt = performance.now();
      this.progress.set({ label, fraction });
    };
  }

  succeed(message: Message): void {
    this.outcome.set({ message, isFailure: false });
  }

  clear(): void {
    this.outcome.set(null);
  }
}
