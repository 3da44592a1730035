import type { Picture } from '#models/scanner/decoding/scan-lines';
import type { Sightings } from '#models/scanner/sightings';
import type { FrameDecoder } from '#services/scanner/barcode-decoder';
import { Dice } from '../../bench/dice.ts';

/** Something held before the camera. */
export interface Drawing {
  kind: Kind;
  /** The only ISBN that may be read from it. */
  isbn: string | null;
  /** Each frame has its own noise, and the hand trembles a little. */
  nextFrame(): Picture;
}

interface Subject {
  isbn?: string;
  /** One character a module: 1 is ink. */
  modules: string;
  /** In modules. */
  blur?: number;
  /** In grey levels. */
  noise?: number;
  /** This many modules at one end lie outside the picture. */
  outside?: number;
}

const [WIDTH, HEIGHT] = [320, 120];
const RIGHT = [114, 102, 108, 66, 92, 78, 80, 68, 72, 116];
const MIRRORED_BY_FIRST_DIGIT = [0, 11, 13, 14, 19, 25, 28, 21, 22, 26];
/** Magazines, vouchers and others whose bars are nearest to a book's. */
const NEAR_PREFIXES = ['977', '976', '973', '971', '980', '988', '998', '918', '938', '878', '678'];
/** The ink is worked out at this many places a module, over this much paper around the code. */
const [FINENESS, MARGIN] = [8, 12];

const between = (dice: Dice, least: number, most: number): number =>
  least + ((most - least) * dice.below(10_000)) / 10_000;

function codeFrom(dice: Dice, prefix: string): string {
  const digits = [...prefix, ...dice.times(12 - prefix.length, () => dice.below(10))].map(Number);
  const sum = digits.reduce((total, digit, index) => total + digit * (index % 2 ? 3 : 1), 0);
  return `${digits.join('')}${(10 - (sum % 10)) % 10}`;
}

function modulesOf(code: string): string {
  const [first = 0, ...digits] = [...code].map(Number);
  const patterns = digits.map((digit, index) => {
    const bits = [...(RIGHT[digit] ?? 0).toString(2)];
    if (index >= 6) return bits.join('');
    const isMirrored = ((MIRRORED_BY_FIRST_DIGIT[first] ?? 0) >> (5 - index)) & 1;
    return (isMirrored ? bits.reverse() : bits.map((bit) => 1 - Number(bit))).join('');
  });
  return `101${patterns.slice(0, 6).join('')}01010${patterns.slice(6).join('')}101`;
}

function book(dice: Dice): Subject {
  const isbn = codeFrom(dice, dice.pick(['978', '979']));
  return { isbn, modules: modulesOf(isbn) };
}

const SUBJECTS = {
  Blurred: (dice) => ({ ...book(dice), blur: between(dice, 0.6, 2.8) }),
  Noisy: (dice) => ({ ...book(dice), noise: between(dice, 8, 45) }),
  'Cut off': (dice) => {
    const [whole, lost] = [book(dice), 1 + dice.below(30)];
    if (dice.chance(50)) return { ...whole, outside: lost };
    // As under a white sticker.
    return {
      ...whole,
      modules: dice.chance(50) ? whole.modules.slice(lost) : whole.modules.slice(0, -lost),
    };
  },
  'Other products': (dice) => {
    const prefix = dice.chance(50) ? dice.pick(NEAR_PREFIXES) : String(dice.below(9));
    return { modules: modulesOf(codeFrom(dice, prefix)) };
  },
  Stripes: (dice) => {
    const [widest, isEven] = [1 + dice.below(4), dice.chance(25)];
    const stripe = (bit: string): string =>
      bit.repeat(isEven ? widest : 1 + dice.below(widest + 1));
    const modules = dice.times(60, () => stripe('1') + stripe('0')).join('');
    return { modules: modules.slice(0, 80 + dice.below(25)) };
  },
} satisfies Record<string, (dice: Dice) => Subject>;

export type Kind = keyof typeof SUBJECTS;
export const KINDS = Object.keys(SUBJECTS) as Kind[];

/** The blur is a Gaussian, the disc of a lens out of focus, or the streak of a moving hand. */
function blurWeights(dice: Dice, sigma: number): number[] {
  const weightAt = dice.pick([
    (x: number): number => Math.exp((-x * x) / 2),
    (x: number): number => Math.sqrt(Math.max(0, 4 - x * x)),
    (x: number): number => Number(x * x < 3),
  ]);
  const reach = Math.ceil(3 * sigma);
  const weights = Array.from({ length: 2 * reach + 1 }, (_, i) => weightAt((i - reach) / sigma));
  const sum = weights.reduce((total, weight) => total + weight);
  return weights.map((weight) => weight / sum);
}

function inkProfile(dice: Dice, modules: string, blur: number): Float32Array {
  const spread = between(dice, -0.15, 0.15);
  const isInk = (module: number): number => Number(modules[Math.floor(module)] === '1');
  const sharp = new Float32Array((modules.length + 2 * MARGIN) * FINENESS).map((_, i) => {
    const module = (i + 0.5) / FINENESS - MARGIN;
    return (spread > 0 ? Math.max : Math.min)(isInk(module - spread), isInk(module + spread));
  });
  const weights = blurWeights(dice, blur * FINENESS);
  const reach = (weights.length - 1) / 2;
  return sharp.map((_, i) =>
    weights.reduce((sum, weight, k) => sum + weight * (sharp[i + k - reach] ?? 0), 0),
  );
}

/** The same seed always gives the same drawing. The kinds take turns. */
function drawingOf(seed: number): Drawing {
  // Neighbouring seeds would otherwise start with nearly the same throws.
  const dice = new Dice(Math.floor(Math.abs(Math.sin(seed + 1)) * 2 ** 52) % 2 ** 32);
  const kind = KINDS[seed % KINDS.length] as Kind;
  const subject: Subject = SUBJECTS[kind](dice);
  const { modules, outside, blur = between(dice, 0.2, 1.8), noise = between(dice, 0, 6) } = subject;
  const ink = inkProfile(dice, modules, blur);
  const pixelsPerModule = between(dice, 1.5, 2.7);
  const angle = between(dice, -0.15, 0.15) + dice.pick([0, Math.PI]);
  const [cos, sin] = [Math.cos(angle) / pixelsPerModule, Math.sin(angle) / pixelsPerModule];
  const perspective = between(dice, -0.0015, 0.0015);
  const [paper, contrast] = [between(dice, 110, 240), between(dice, 0.45, 0.95)];
  const [shade, gamma] = [between(dice, -0.3, 0.3) / WIDTH, between(dice, 0.5, 1)];
  const greys = ink.map((share) => paper * (1 - contrast * share) ** gamma);
  const aside = outside
    ? dice.pick([-1, 1]) * (WIDTH / 2 - (modules.length / 2 - outside) * pixelsPerModule)
    : 0;

  function nextFrame(): Picture {
    const data = new Uint8ClampedArray(4 * WIDTH * HEIGHT).fill(255);
    const middle = WIDTH / 2 + aside + between(dice, -1, 1);
    for (let i = 0; i < WIDTH * HEIGHT; i++) {
      const x = (i % WIDTH) - middle;
      const y = Math.floor(i / WIDTH) - HEIGHT / 2;
      const across = x * cos + y * sin;
      const module = across / (1 + perspective * across) + modules.length / 2;
      const place = Math.floor((module + MARGIN) * FINENESS);
      const isOnCode = Math.abs(y * cos - x * sin) < 14 && place >= 0 && place < greys.length;
      const grey = (isOnCode ? (greys[place] ?? 0) : paper) * (1 + shade * x);
      const grain = (noise * (dice.below(1000) - dice.below(1000))) / 408;
      data[4 * i] = data[4 * i + 1] = data[4 * i + 2] = grey + grain;
    }
    return { data, width: WIDTH, height: HEIGHT };
  }
  return { kind, isbn: subject.isbn ?? null, nextFrame };
}

/** The app's own classes, which the benchmark has to load through Vite. */
export interface LiveScanner {
  FrameDecoder: typeof FrameDecoder;
  Sightings: typeof Sightings;
}

/** Three of them get the full search, so a misread has three chances to come twice. */
const FRAMES = 6;

/** Holds one drawing before the scanner. */
export async function readDrawing(
  seed: number,
  scanner: LiveScanner,
): Promise<{ seed: number; kind: Kind; isRight: boolean; isWrong: boolean }> {
  const { kind, isbn, nextFrame } = drawingOf(seed);
  const [decoder, sightings] = [new scanner.FrameDecoder(), new scanner.Sightings()];
  const read: string[] = [];
  for (let frame = 0; frame < FRAMES && read.length === 0; frame++) {
    read.push(...sightings.see(await decoder.read(nextFrame()), 100 * frame));
  }
  const isWrong = read.some((code) => code !== isbn);
  return { seed, kind, isRight: read.length > 0 && !isWrong, isWrong };
}
