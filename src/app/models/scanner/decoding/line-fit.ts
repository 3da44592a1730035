import { clamp } from '#models/numbers/clamp';
import { BlurredBars } from './blurred-bars';
import { type CodeFamily, MODULES, sampleAt, SAMPLES, SAMPLES_PER_MODULE } from './book-code';
import { chooseDigits } from './digit-choice';
import { dot, leastSquares } from './least-squares';
import { type Curve, type Pose, SHAPES, valueAt } from './pose';
import type { RunningSums } from './running-sums';

export interface Fit {
  code: string;
  /** What the code leaves unexplained, as a share of how much the line varies. */
  error: number;
  /** How much worse the next best digits fit, in multiples of the noise. */
  lead: number;
  /** A pose that suits these digits better. */
  nextPose(): Pose;
}

const [LEAST_BLUR, MOST_BLUR, MOST_SPREAD] = [0.3, 2.4, 0.6];
/** A change of blur or spread by this much shows what more of it would do. */
const NUDGE = 0.05;
const WIDE_BAR = 3 * SAMPLES_PER_MODULE;

function times(a: Float64Array, b: Float64Array): Float64Array {
  const products = new Float64Array(SAMPLES);
  for (let i = 0; i < SAMPLES; i++) products[i] = (a[i] ?? 0) * (b[i] ?? 0);
  return products;
}

function minus(a: Float64Array, b: Float64Array): Float64Array {
  const differences = new Float64Array(SAMPLES);
  for (let i = 0; i < SAMPLES; i++) differences[i] = (a[i] ?? 0) - (b[i] ?? 0);
  return differences;
}

const moved = (curve: Curve, steps: Float64Array, scale: number): Curve =>
  curve.map((weight, index) => weight + scale * (steps[index] ?? 0)) as Curve;

/** From 0 for paper to 1 for ink, if the pose is right. */
function darknessOn(line: RunningSums, { place, paper, contrast }: Pose): Float64Array {
  const darkness = new Float64Array(SAMPLES);
  for (let i = 0; i < SAMPLES; i++) {
    const brightness = line.mean(valueAt(place, i), valueAt(place, i + 1));
    darkness[i] = (valueAt(paper, i) - brightness) / valueAt(contrast, i);
  }
  return darkness;
}

/** Leaves out the ends, since any dark patch has those. */
function varianceInside(darkness: Float64Array): number {
  const inside = darkness.subarray(sampleAt(3), sampleAt(MODULES - 3));
  const mean = inside.reduce((sum, value) => sum + value) / inside.length;
  return dot(inside, inside) / inside.length - mean * mean;
}

/** A mean square in which errors count more if they lean one way for as long as a wide bar. */
function noiseIn(unexplained: Float64Array): number {
  let [run, squares] = [0, 0];
  for (let i = 0; i < SAMPLES; i++) {
    run += (unexplained[i] ?? 0) - (i < WIDE_BAR ? 0 : (unexplained[i - WIDE_BAR] ?? 0));
    squares += run * run;
  }
  return squares / (WIDE_BAR * SAMPLES);
}

/** One step of Gauss and Newton: the change of pose that accounts for most of the unexplained. */
function improve(pose: Pose, edges: number[], bars: Float64Array, unexplained: Float64Array): Pose {
  const { place, paper, contrast, blur, spread } = pose;
  const [byPlace, byPaper] = [new Float64Array(SAMPLES), new Float64Array(SAMPLES)];
  for (let i = 1; i < SAMPLES - 1; i++) {
    byPlace[i] = (((bars[i - 1] ?? 0) - (bars[i + 1] ?? 0)) * SAMPLES_PER_MODULE) / 2;
    byPaper[i] = 1 / valueAt(contrast, i);
  }
  const byContrast = times(bars, byPaper);
  const steps = leastSquares(
    [
      minus(new BlurredBars({ blur: blur + NUDGE, spread }).drawAll(edges), bars),
      minus(new BlurredBars({ blur, spread: spread + NUDGE }).drawAll(edges), bars),
      ...SHAPES.map((shape) => times(shape, byPlace)),
      ...SHAPES.map((shape) => times(shape, byPaper)),
      ...SHAPES.map((shape) => times(shape, byContrast)),
    ],
    unexplained,
  );
  const [blurStep = 0, spreadStep = 0] = steps;
  const module = (2 * place[1]) / MODULES;
  return {
    blur: clamp(blur + NUDGE * blurStep, LEAST_BLUR, MOST_BLUR),
    spread: clamp(spread + NUDGE * spreadStep, -MOST_SPREAD, MOST_SPREAD),
    place: moved(place, steps.subarray(2), module),
    paper: moved(paper, steps.subarray(6), -1),
    contrast: moved(contrast, steps.subarray(10), 1),
  };
}

/** One round: chooses the digits for a pose, and then a better pose for the digits. */
export function fitLine(line: RunningSums, pose: Pose, family: CodeFamily): Fit {
  const darkness = darknessOn(line, pose);
  const blurredBars = new BlurredBars(pose);
  const { glyphs, lead } = chooseDigits(darkness, blurredBars, family);
  const edges = glyphs.flatMap((glyph) => glyph.edges);
  const bars = blurredBars.drawAll(edges);
  const unexplained = minus(darkness, bars);
  const meanSquare = dot(unexplained, unexplained) / SAMPLES;
  const error = Math.sqrt(meanSquare / varianceInside(darkness));
  return {
    code: `${family.firstDigit}${glyphs.map(({ digit }) => digit).join('')}`,
    // A line without contrast divides by zero.
    error: Number.isNaN(error) ? Infinity : error,
    lead: lead / noiseIn(unexplained),
    nextPose: () => improve(pose, edges, bars, unexplained),
  };
}
