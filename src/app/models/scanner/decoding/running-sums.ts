import { clamp } from '#models/numbers/clamp';

/** Gives the mean of any stretch of a line at once, however long it is. */
export class RunningSums {
  private readonly sums: Float64Array;
  readonly length: number;

  constructor(private readonly values: Float32Array) {
    this.length = values.length;
    this.sums = new Float64Array(values.length + 1);
    for (let i = 0; i < values.length; i++) {
      this.sums[i + 1] = (this.sums[i] ?? 0) + (values[i] ?? 0);
    }
  }

  /** The ends may be fractions, in either order. The line's outer values go on beyond it. */
  mean(from: number, to: number): number {
    return (this.sumUpTo(to) - this.sumUpTo(from)) / (to - from);
  }

  private sumUpTo(place: number): number {
    const index = clamp(Math.floor(place), 0, this.length - 1);
    return (this.sums[index] ?? 0) + (place - index) * (this.values[index] ?? 0);
  }
}
