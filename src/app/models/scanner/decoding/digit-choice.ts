import type { BlurredBars } from './blurred-bars';
import { type CodeFamily, type Glyph, SAMPLES } from './book-code';

/** The best way to read the line up to the middle of a glyph. */
interface Path {
  glyph: Glyph;
  before: Path | null;
  error: number;
  /** The error of the next best way to the same glyph. */
  rivalError: number;
}

interface Choice {
  glyphs: Glyph[];
  /** By how much the squared error of any other digits is greater. */
  lead: number;
}

/** Stands before the first digit and after the last. */
const PAPER: Glyph = { digit: 0, edges: [] };

// Drawn on over and over, since making new ones would take longer than all the rest.
const HEADS = Array.from({ length: 10 }, () => new Float64Array(SAMPLES));
const REST = new Float64Array(SAMPLES);

function squaredError(rest: Float64Array, head: Float64Array, from: number, to: number): number {
  let sum = 0;
  for (let i = from; i < to; i++) {
    const difference = (rest[i] ?? 0) - (head[i] ?? 0);
    sum += difference * difference;
  }
  return sum;
}

function offer(path: Path, before: Path, addedError: number): void {
  const error = before.error + addedError;
  const loserError = Math.max(path.error, error);
  path.rivalError = Math.min(path.rivalError, before.rivalError + addedError, loserError);
  if (error >= path.error) return;
  path.error = error;
  path.before = before;
}

/**
 * The digits whose blurred bars come closest to a line's darkness, by Viterbi's algorithm. A blur
 * reaches only into the neighbours, so from one digit's middle to the next just those two count.
 */
export function chooseDigits(
  darkness: Float64Array,
  bars: BlurredBars,
  { slots }: CodeFamily,
): Choice {
  let paths: Path[] = [{ glyph: PAPER, before: null, error: 0, rivalError: Infinity }];
  let from = 0;
  for (const { middle, glyphs } of [...slots, { middle: SAMPLES, glyphs: [PAPER] }]) {
    const longer = glyphs.map((glyph): Path => {
      bars.draw(glyph.edges, HEADS[glyph.digit] ?? REST, from, middle);
      return { glyph, before: null, error: Infinity, rivalError: Infinity };
    });
    for (const before of paths) {
      bars.draw(before.glyph.edges, REST, from, middle);
      for (let i = from; i < middle; i++) REST[i] = (darkness[i] ?? 0) - (REST[i] ?? 0);
      for (const path of longer) {
        offer(path, before, squaredError(REST, HEADS[path.glyph.digit] ?? REST, from, middle));
      }
    }
    [paths, from] = [longer, middle];
  }
  const [last] = paths;
  const glyphs = [];
  for (let path = last?.before; path?.before; path = path.before) glyphs.unshift(path.glyph);
  return { glyphs, lead: last ? last.rivalError - last.error : 0 };
}
