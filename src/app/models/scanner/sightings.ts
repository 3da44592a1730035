/** A code that has been out of view for this long is new when it returns. */
const GONE_MS = 1500;
const HINT_AFTER_MS = 1000;

/** Books have the prefixes 978 and 979 to themselves. The decoder has verified the check digit. */
export function isBookCode(code: string): boolean {
  return /^97[89]\d{10}$/.test(code);
}

interface Sighting {
  since: number;
  last: number;
  frames: number;
}

/** Turns the codes of frame after frame into books that are held up, once each. */
export class Sightings {
  private readonly inView = new Map<string, Sighting>();

  /** Gives the new ISBNs. Each needs two frames, since a misread can have a valid checksum. */
  see(codes: readonly string[], now: number): string[] {
    for (const [code, { last }] of this.inView) if (now - last > GONE_MS) this.inView.delete(code);
    return [...new Set(codes)].filter((code) => {
      const { since, frames } = this.inView.get(code) ?? { since: now, frames: 0 };
      this.inView.set(code, { since, last: now, frames: frames + 1 });
      return frames === 1 && isBookCode(code);
    });
  }

  /** Whether some other code stays in view, with no ISBN beside it. */
  get isOnOtherCode(): boolean {
    return (
      ![...this.inView.keys()].some(isBookCode) &&
      [...this.inView.values()].some(({ since, last }) => last - since >= HINT_AFTER_MS)
    );
  }
}
