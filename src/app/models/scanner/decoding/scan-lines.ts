import { clamp } from '#models/numbers/clamp';

/** Four bytes a pixel, as in a canvas. */
export interface Picture {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

/** One brightness a pixel. */
export interface Greys {
  values: Float32Array;
  width: number;
  height: number;
}

const WHITE = 0xffffffff;
/** In a larger picture, a blurred edge changes less from pixel to pixel than the noise does. */
const SIDE_FOR_ANGLE = 480;
const TILE = 24;
const CLEAR_EDGE = 100;
const LINE_COUNT = 64;
/** A small picture is enlarged, so that a bar's edge can lie between two of its pixels. */
const SAMPLES_PER_LINE = 1400;
/** Each sample is averaged with those this many pixels along the bars, against noise. */
const OFFSETS = [-2.5, 0, 2.5];
/** A sample is dark below this share of the brightness within this many samples of it. */
const DARK_BELOW = 0.92;
const SURROUNDINGS = 60;
const [SHARPENING, SHARPENING_RADIUS] = [12, 5];

export function toGreys({ data, width, height }: Picture): Greys {
  const values = new Float32Array(width * height);
  for (let i = 0; i < values.length; i++) {
    values[i] =
      0.3 * (data[4 * i] ?? 0) + 0.59 * (data[4 * i + 1] ?? 0) + 0.11 * (data[4 * i + 2] ?? 0);
  }
  return { values, width, height };
}

/** Each pixel is the mean of a square of `factor` by `factor`. */
function shrunk(greys: Greys, factor: number): Greys {
  const [width, height] = [Math.floor(greys.width / factor), Math.floor(greys.height / factor)];
  const values = new Float32Array(width * height);
  for (let y = 0; y < height * factor; y++) {
    const row = Math.floor(y / factor) * width;
    for (let x = 0; x < width; x++) {
      const first = y * greys.width + x * factor;
      let sum = 0;
      for (let i = first; i < first + factor; i++) sum += greys.values[i] ?? 0;
      values[row + x] = (values[row + x] ?? 0) + sum / (factor * factor);
    }
  }
  return { values, width, height };
}

/** The direction across the bars, in radians. Tiles full of parallel edges count the most. */
export function angleAcrossBars(greys: Greys): number {
  const factor = Math.ceil(Math.max(greys.width, greys.height) / SIDE_FOR_ANGLE);
  const { values, width, height } = shrunk(greys, factor);
  const at = (index: number): number => values[index] ?? 0;
  let [cosines, sines] = [0, 0];
  for (let top = 1; top + TILE < height; top += TILE) {
    for (let left = 1; left + TILE < width; left += TILE) {
      let [cosine, sine] = [0, 0];
      for (let y = top; y < top + TILE; y += 2) {
        for (let i = y * width + left; i < y * width + left + TILE; i++) {
          // Scharr's weights, which keep the angle true for bars as thin as a pixel.
          const falling = at(i + width + 1) - at(i - width - 1);
          const rising = at(i - width + 1) - at(i + width - 1);
          const dx = 10 * (at(i + 1) - at(i - 1)) + 3 * (falling + rising);
          const dy = 10 * (at(i + width) - at(i - width)) + 3 * (falling - rising);
          // With the angle doubled, a bar's two edges agree. No edge outweighs a clear one.
          const strength = dx * dx + dy * dy + CLEAR_EDGE ** 2;
          cosine += (dx * dx - dy * dy) / strength;
          sine += (2 * dx * dy) / strength;
        }
      }
      const weight = Math.hypot(cosine, sine) ** 6;
      cosines += weight * cosine;
      sines += weight * sine;
    }
  }
  return Math.atan2(sines, cosines) / 2;
}

function brightnessAt({ values, width, height }: Greys, x: number, y: number): number {
  const inX = clamp(x, 0, width - 1.001);
  const inY = clamp(y, 0, height - 1.001);
  const [right, down] = [inX - Math.floor(inX), inY - Math.floor(inY)];
  const i = Math.floor(inY) * width + Math.floor(inX);
  const upper = (values[i] ?? 0) * (1 - right) + (values[i + 1] ?? 0) * right;
  const lower = (values[i + width] ?? 0) * (1 - right) + (values[i + width + 1] ?? 0) * right;
  return upper * (1 - down) + lower * down;
}

/** Parallel lines through the whole picture at an angle, one to a row. */
export function scanLines(greys: Greys, angle: number): Greys {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const length = Math.abs(greys.width * cos) + Math.abs(greys.height * sin);
  const breadth = Math.abs(greys.width * sin) + Math.abs(greys.height * cos);
  const values = new Float32Array(SAMPLES_PER_LINE * LINE_COUNT);
  for (let line = 0; line < LINE_COUNT; line++) {
    for (let sample = 0; sample < SAMPLES_PER_LINE; sample++) {
      const along = (sample / SAMPLES_PER_LINE - 0.5) * length;
      let sum = 0;
      for (const offset of OFFSETS) {
        const aside = ((line + 0.5) / LINE_COUNT - 0.5) * breadth + offset;
        const x = greys.width / 2 + along * cos - aside * sin;
        sum += brightnessAt(greys, x, greys.height / 2 + along * sin + aside * cos);
      }
      values[line * SAMPLES_PER_LINE + sample] = sum / OFFSETS.length;
    }
  }
  return { values, width: SAMPLES_PER_LINE, height: LINE_COUNT };
}

function boxBlurred(values: Float32Array, radius: number): Float32Array {
  const result = new Float32Array(values.length);
  let sum = 0;
  for (let i = -radius; i < values.length; i++) {
    sum += (values[i + radius] ?? 0) - (values[i - radius - 1] ?? 0);
    if (i >= 0) result[i] = sum / (2 * radius + 1);
  }
  return result;
}

function blurred(values: Float32Array, radius: number): Float32Array {
  return boxBlurred(boxBlurred(values, radius), radius);
}

/**
 * Black bars on white. An unsharp mask parts the bars that a blur has run together, and each
 * sample is judged against its surroundings, so that shadow and glare do not matter.
 */
export function toBars({ values, width, height }: Greys): Picture {
  const [near, wide] = [blurred(values, SHARPENING_RADIUS), blurred(values, SURROUNDINGS)];
  const pixels = new Uint32Array(values.length);
  for (let i = 0; i < values.length; i++) {
    const value = values[i] ?? 0;
    const isLight = value + SHARPENING * (value - (near[i] ?? 0)) > DARK_BELOW * (wide[i] ?? 0);
    pixels[i] = isLight ? WHITE : 0;
  }
  return { data: new Uint8ClampedArray(pixels.buffer), width, height };
}
