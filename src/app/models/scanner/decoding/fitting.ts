import { parseIsbn } from '#models/book/isbn';
import { BOOKS, PRODUCTS } from './book-code';
import { likelySpans, type Span } from './code-spans';
import { type Fit, fitLine } from './line-fit';
import { guessPose, type Pose } from './pose';
import { RunningSums } from './running-sums';
import type { Greys } from './scan-lines';

const MOST_SPANS = 8;
/** By how many modules perspective may have moved a code's middle. */
const ARCHES = [0, -1.5, 1.5, -3, 3, -4.5, 4.5, -6, 6];
/** This many of the first guesses are followed to their end. */
const FINALISTS = 3;
const MOST_ROUNDS = 8;
/** A round that leaves more than this share of the error is the last. */
const STALLED = 0.97;

const MOST_ERROR = 0.35;
const LEAST_LEAD = 20;
/** Any other product must leave this many times the error of the book. */
const CLEARLY_WORSE = 1.1;
const WITNESSES = 3;
/** The lines that are asked to confirm a reading, by their distance from its own. */
const NEIGHBOURS = [-1, 1, -2, 2, -3, 3];

const byError = (a: Fit, b: Fit): number => a.error - b.error;
const isSure = ({ error, lead }: Fit): boolean => error < MOST_ERROR && lead > LEAST_LEAD;

function settle(line: RunningSums, pose: Pose, family = BOOKS): Fit {
  let fit = fitLine(line, pose, family);
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const next = fitLine(line, fit.nextPose(), family);
    if (next.error >= STALLED * fit.error) return next.error < fit.error ? next : fit;
    fit = next;
  }
  return fit;
}

/** A book's digits may be the best of all books', and the code still be a magazine's. */
function mayBeOtherProduct(line: RunningSums, fit: Fit): boolean {
  const pose = fit.nextPose();
  return PRODUCTS.map((family) => settle(line, pose, family)).some(
    ({ code, error }) => code !== fit.code && error < CLEARLY_WORSE * fit.error,
  );
}

/** Tries the span from both ends, since the book may be upside down. */
function fitSpan(line: RunningSums, { start, end }: Span): Fit | undefined {
  return ARCHES.flatMap((arch) => [
    guessPose(line, start, end, arch),
    guessPose(line, end, start, arch),
  ])
    .map((pose) => fitLine(line, pose, BOOKS))
    .sort(byError)
    .slice(0, FINALISTS)
    .map((fit) => settle(line, fit.nextPose()))
    .sort(byError)[0];
}

/** Each neighbour chooses its own digits. One that is sure of others is a veto. */
function isConfirmed(fit: Fit, neighbours: RunningSums[]): boolean {
  const pose = fit.nextPose();
  const codes = neighbours
    .map((line) => settle(line, pose))
    .filter(isSure)
    .map(({ code }) => code);
  return codes.length + 1 >= WITNESSES && codes.every((code) => code === fit.code);
}

/**
 * Reads an ISBN whose bars have run together. It does not look for their edges, but for the digits
 * whose bars, blurred alike, look most like the scan lines.
 */
export function fitIsbn({ values, width, height }: Greys): string | null {
  const lines = Array.from(
    { length: height },
    (_, row) => new RunningSums(values.subarray(row * width, (row + 1) * width)),
  );
  for (const span of likelySpans(lines).slice(0, MOST_SPANS)) {
    const line = lines[span.row];
    const fit = line && fitSpan(line, span);
    if (!fit || !isSure(fit) || mayBeOtherProduct(line, fit)) continue;
    const neighbours = NEIGHBOURS.flatMap((distance) => lines[span.row + distance] ?? []);
    // The check digit only ever refuses. A second try after it would be a search for one that fits.
    if (isConfirmed(fit, neighbours)) return parseIsbn(fit.code);
  }
  return null;
}
