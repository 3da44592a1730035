import { SAMPLES, SAMPLES_PER_MODULE } from './book-code';

/** How print and lens change a bar, in modules. */
export interface Softness {
  /** The sigma of a Gaussian blur. */
  blur: number;
  /** How much wider than it should be a bar is. */
  spread: number;
}

/** An edge changes nothing further away than this many samples. */
const REACH = 6 * SAMPLES_PER_MODULE;

/** The darkness around an edge from paper to ink: a close match for the normal distribution. */
function edgeProfile(blur: number, shift: number): number[] {
  const profile = [];
  for (let sample = -REACH; sample < REACH; sample++) {
    const sigmas = ((sample + 0.5) / SAMPLES_PER_MODULE + shift) / blur;
    profile.push(1 / (1 + Math.exp(-sigmas * (1.5976 + 0.0706 * sigmas * sigmas))));
  }
  return profile;
}

/** Predicts what a camera sees of bars, from 0 for paper to 1 for ink. */
export class BlurredBars {
  private readonly start: number[];
  private readonly end: number[];

  constructor({ blur, spread }: Softness) {
    this.start = edgeProfile(blur, spread / 2);
    this.end = edgeProfile(blur, -spread / 2);
  }

  /** Fills the samples from `from` up to `to`. The bars alternately start and end at `edges`. */
  draw(edges: readonly number[], darkness: Float64Array, from: number, to: number): void {
    for (let i = from; i < to; i++) darkness[i] = 0;
    for (let bar = 0; bar < edges.length; bar += 2) {
      const start = (edges[bar] ?? 0) - REACH;
      const end = (edges[bar + 1] ?? 0) - REACH;
      const last = Math.min(to, end + 2 * REACH);
      for (let i = Math.max(from, start); i < last; i++) {
        const begun = i - start < 2 * REACH ? (this.start[i - start] ?? 0) : 1;
        const ended = i >= end ? (this.end[i - end] ?? 0) : 0;
        darkness[i] = (darkness[i] ?? 0) + begun - ended;
      }
    }
  }

  drawAll(edges: readonly number[]): Float64Array {
    const darkness = new Float64Array(SAMPLES);
    this.draw(edges, darkness, 0, SAMPLES);
    return darkness;
  }
}
