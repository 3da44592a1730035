import { Injectable, signal } from '@angular/core';
import type { Span } from '#models/reading/year/sums';

/** Where the reader is in the years. Ionic drops the screen on the way to the Library. */
@Injectable({ providedIn: 'root' })
export class YearPlace {
  /** Null until the reader chooses one. */
  readonly span = signal<Span | null>(null);
  scrollTop = 0;
  private leftTop = 0;

  leave(span: Span): void {
    this.span.set(span);
    this.leftTop = this.scrollTop;
  }

  /** Gives it once, so that a later visit starts at the top. */
  takeLeftTop(): number {
    const { leftTop } = this;
    this.leftTop = this.scrollTop = 0;
    return leftTop;
  }
}
