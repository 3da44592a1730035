import { signal } from '@angular/core';

/** Less than one call may take, and more than the pauses between calls add up to. */
const PATIENCE_MS = 8000;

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
