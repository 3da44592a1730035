import { MODULES } from './book-code';
import type { RunningSums } from './running-sums';

/** Where a barcode may lie on one of the scan lines, in the line's samples. */
export interface Span {
  row: number;
  start: number;
  end: number;
  /** Lower for a span that looks more like a whole code. */
  doubt: number;
}

const EDGE_RADIUS = 10;
/** An edge below this share of the line's strongest is noise. */
const FAINT = 0.06;
const SHORTEST = 2 * MODULES;
/** A code has 30 bars, but a blur runs them together. */
const FEWEST_BARS = 9;
/** Even blank paper varies by this many grey levels. */
const GRAIN = 3;
const MOST_UNEVENNESS = 1.2;
/** Any eight modules of a code are at least this share as dark as the whole. */
const LEAST_INK = 0.1;
const DULLNESS_WEIGHT = 2;
/** Keeps a part of a code, between two wide spaces, from passing for the whole. */
const LENGTH_WEIGHT = 0.4;
const SPANS_PER_LINE = 5;
/** Spans whose ends are within this many modules belong to one code. */
const ALIKE = 2;
const LINES_PER_CODE = 3;
/** Glare may spoil a line, but then it spoils the next ones too. */
const LEAST_ROWS_APART = 3;

/** Where a line gets darker most steeply, and where it gets brighter. */
function findEdges(line: RunningSums): { falling: number[]; rising: number[] } {
  const slopes = new Float32Array(line.length);
  let steepest = 0;
  for (let i = 0; i < line.length; i++) {
    const slope = line.mean(i, i + EDGE_RADIUS) - line.mean(i - EDGE_RADIUS, i);
    steepest = Math.max(steepest, Math.abs(slope));
    slopes[i] = slope;
  }
  const [falling, rising]: [number[], number[]] = [[], []];
  for (let i = EDGE_RADIUS; i < line.length - EDGE_RADIUS; i++) {
    const slope = slopes[i] ?? 0;
    let isPeak = Math.abs(slope) > Math.max(1, FAINT * steepest);
    for (let step = 1; isPeak && step <= EDGE_RADIUS; step++) {
      isPeak = (slopes[i - step] ?? 0) / slope < 1 && (slopes[i + step] ?? 0) / slope <= 1;
    }
    if (isPeak) (slope < 0 ? falling : rising).push(i);
  }
  return { falling, rising };
}

/** The brightness beside a code that ends at `edge`. `inward` is one module, towards the code. */
export function paperBeside(line: RunningSums, edge: number, inward: number): number {
  return line.mean(edge - 5 * inward, edge - 2 * inward);
}

/** How much the paper beside an end varies, as a share of the step down to the bars. */
function unevenness(line: RunningSums, edge: number, inward: number): number {
  const near = line.mean(edge - 3 * inward, edge - 1.5 * inward);
  const middle = line.mean(edge - 4.5 * inward, edge - 3 * inward);
  const far = line.mean(edge - 6 * inward, edge - 4.5 * inward);
  const darkest = Math.min(near, middle, far);
  const step = darkest - line.mean(edge, edge + 3 * inward);
  return step > 0 ? (Math.max(near, middle, far) - darkest + GRAIN) / step : Infinity;
}

/**
 * How far the widest space stays below the paper outside, as a share of the step to the bars. It is
 * great where the "paper" is a bright table, and the "code" a whole book on it.
 */
function dullness(line: RunningSums, start: number, end: number): number {
  const module = (end - start) / MODULES;
  const paper = Math.max(paperBeside(line, start, module), paperBeside(line, end, -module));
  let [brightest, darkest] = [0, Infinity];
  for (let at = 3; at <= MODULES - 5; at++) {
    const brightness = line.mean(start + at * module, start + (at + 2) * module);
    brightest = Math.max(brightest, brightness);
    darkest = Math.min(darkest, brightness);
  }
  return Math.max(0, (paper - brightest) / (paper - darkest));
}

/** No stretch inside a code is as wide and as bright as the paper beside it. */
function hasGap(line: RunningSums, start: number, end: number): boolean {
  const module = (end - start) / MODULES;
  const [before, after] = [paperBeside(line, start, module), paperBeside(line, end, -module)];
  const depth = (before + after) / 2 - line.mean(start, end);
  for (let at = 0; at <= MODULES - 8; at += 2) {
    const paper = before + ((after - before) * at) / MODULES;
    const brightness = line.mean(start + at * module, start + (at + 8) * module);
    if (paper - brightness < LEAST_INK * Math.abs(depth)) return true;
  }
  return false;
}

const byDoubt = (a: Span, b: Span): number => a.doubt - b.doubt;

/** Stretches of bars with flat, bright paper on both sides. */
function spansOn(line: RunningSums, row: number): Span[] {
  const { falling, rising } = findEdges(line);
  const spans: Span[] = [];
  for (const [index, start] of falling.entries()) {
    const earliest = Math.max(falling[index + FEWEST_BARS - 1] ?? Infinity, start + SHORTEST);
    for (const end of rising) {
      if (end < earliest) continue;
      const module = (end - start) / MODULES;
      const uneven = unevenness(line, start, module) + unevenness(line, end, -module);
      if (uneven > MOST_UNEVENNESS || hasGap(line, start, end)) continue;
      const dull = DULLNESS_WEIGHT * dullness(line, start, end);
      spans.push({ row, start, end, doubt: uneven + dull - LENGTH_WEIGHT * Math.log(module) });
    }
  }
  return spans.sort(byDoubt).slice(0, SPANS_PER_LINE);
}

function areAlike(a: Span, b: Span): boolean {
  const tolerance = (ALIKE * (a.end - a.start)) / MODULES;
  return Math.abs(a.start - b.start) < tolerance && Math.abs(a.end - b.end) < tolerance;
}

/** Spans that go on in the lines above and below, as bars do and text does not. The best first. */
export function likelySpans(lines: RunningSums[]): Span[] {
  const rows = lines.map(spansOn);
  const goesOn = (span: Span): boolean =>
    [-1, 1].every((step) => rows[span.row + step]?.some((other) => areAlike(span, other)));
  const chosen: Span[] = [];
  for (const span of rows.flat().filter(goesOn).sort(byDoubt)) {
    const alike = chosen.filter((other) => areAlike(span, other));
    const isApart = alike.every(({ row }) => Math.abs(row - span.row) >= LEAST_ROWS_APART);
    if (isApart && alike.length < LINES_PER_CODE) chosen.push(span);
  }
  return chosen;
}
