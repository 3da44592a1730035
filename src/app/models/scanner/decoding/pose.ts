import type { Softness } from './blurred-bars';
import { MODULES, sampleAt, SAMPLES, SAMPLES_PER_MODULE } from './book-code';
import { paperBeside } from './code-spans';
import type { RunningSums } from './running-sums';

/** Something that varies along the code, as the weights of `SHAPES`. */
export type Curve = [level: number, tilt: number, arch: number, wave: number];

/** How a code appears on a line. */
export interface Pose extends Softness {
  /** Where the samples lie. The arch and the wave come of perspective, or a bent cover. */
  place: Curve;
  paper: Curve;
  contrast: Curve;
}

const FIRST_SOFTNESS: Softness = { blur: 1, spread: 0 };

/** From -1 to 1 over the code, at the bounds of the samples. */
const ALONG = Float64Array.from(
  { length: SAMPLES + 1 },
  (_, i) => (2 * (i - sampleAt(0))) / (MODULES * SAMPLES_PER_MODULE) - 1,
);

export function valueAt(curve: Curve, sample: number): number {
  const along = ALONG[sample] ?? 0;
  return curve[0] + curve[1] * along + (curve[2] + curve[3] * along) * (1 - along * along);
}

export const SHAPES = [
  ALONG.map(() => 1),
  ALONG,
  ALONG.map((along) => 1 - along * along),
  ALONG.map((along) => along * (1 - along * along)),
];

/** A first guess for a code from `start` to `end`, whose middle is `arch` modules off. */
export function guessPose(line: RunningSums, start: number, end: number, arch: number): Pose {
  const [middle, module] = [(start + end) / 2, (end - start) / MODULES];
  const [before, after] = [paperBeside(line, start, module), paperBeside(line, end, -module)];
  const [paper, tilt] = [(before + after) / 2, (after - before) / 2];
  // About half of a code is ink.
  const contrast = 2 * (paper - line.mean(start, end));
  // A flat cover that is turned away has this wave with its arch.
  const wave = (-2 * arch * arch) / MODULES;
  return {
    ...FIRST_SOFTNESS,
    place: [middle, end - middle, arch * module, wave * module],
    paper: [paper, tilt, 0, 0],
    contrast: [contrast, (contrast * tilt) / paper, 0, 0],
  };
}
