import { signal } from '@angular/core';

/** One answer can take several calls of 10 s each. The reader is told well before the first ends. */
const PATIENCE_MS = 6000;

/** Tells when a source has kept the reader waiting for so long that it should be named. */
export class Patience {
  private timer?: ReturnType<typeof setTimeout>;

  readonly isOver = signal(false);

  start(): void {
    this.stop();
    this.timer = setTimeout(() => this.isOver.set(true), PATIENCE_MS);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.isOver.set(false);
  }
}
