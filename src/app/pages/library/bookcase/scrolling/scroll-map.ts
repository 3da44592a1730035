import { clamp } from '#models/numbers/clamp';

/** So far from each end, the scroller and its content always move as one. */
const MARGIN = 20_000;
/** No finger or wheel gets further in one frame. A scroll bar, Home and End do. */
const LONGEST_STEP = 4000;

/**
 * Lets a scroller travel through content that is taller than a browser's elements can be. A step
 * moves the content by just as much, and a jump skips its share of what does not fit.
 */
export class ScrollMap {
  /** The scroller's own position. */
  top = 0;
  /** The pixels of content that have been skipped on the way there. */
  skipped = 0;

  /** How far the content and the scroller can each be scrolled. */
  constructor(
    readonly contentRange: number,
    private readonly scrollRange: number,
  ) {}

  /** The position in the content. */
  get offset(): number {
    return this.top + this.skipped;
  }

  private get excess(): number {
    return this.contentRange - this.scrollRange;
  }

  goTo(wanted: number): void {
    const offset = clamp(wanted, 0, this.contentRange);
    const share = (offset - MARGIN) / Math.max(1, this.contentRange - 2 * MARGIN);
    this.skipped = Math.round(this.excess * clamp(share, 0, 1));
    this.top = offset - this.skipped;
  }

  /** Takes in a scroll. If `top` then differs from it, the scroller has to be put there. */
  follow(top: number): void {
    if (Math.abs(top - this.top) > LONGEST_STEP) this.skipped = this.skippedAfterJump(top);
    this.top = top;
    const isShortAbove = top < MARGIN / 2 && this.skipped > 0;
    const isShortBelow = top > this.scrollRange - MARGIN / 2 && this.skipped < this.excess;
    // Many steps have used up the scroller before the content.
    if (isShortAbove || isShortBelow) this.goTo(this.offset);
  }

  private skippedAfterJump(top: number): number {
    const isUp = top < this.top;
    const way = isUp ? this.top - MARGIN : this.scrollRange - MARGIN - this.top;
    const share = Math.min(1, Math.abs(top - this.top) / Math.max(1, way));
    const skippedAtEnd = isUp ? 0 : this.excess;
    return Math.round(this.skipped + share * (skippedAtEnd - this.skipped));
  }
}
