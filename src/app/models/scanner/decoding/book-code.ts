/** A barcode's unit of width is the module: its thinnest bar. */
export const MODULES = 95;
/** This much of the blank paper on each side is fitted too. */
const MARGIN = 4;
export const SAMPLES_PER_MODULE = 2;
export const SAMPLES = (MODULES + 2 * MARGIN) * SAMPLES_PER_MODULE;

/** The widths of each digit's two spaces and two bars. */
const WIDTHS = ['3211', '2221', '2122', '1411', '1132', '1231', '1114', '1312', '1213', '3112'];
const ANY_DIGIT = [...WIDTHS.keys()];
/** The first digit has no bars. It shows in which digits of the left half are mirrored. */
const MIRRORED = ['', '245', '235', '234', '145', '125', '123', '135', '134', '124'];
const GUARDS_BEFORE: Partial<Record<number, string>> = { 0: '111', 6: '11111' };
const GUARDS_AFTER: Partial<Record<number, string>> = { 11: '111' };

/** A digit's bars, with those of a guard beside it. They alternately start and end at `edges`. */
export interface Glyph {
  digit: number;
  edges: number[];
}

/** One of the twelve digits that have bars. Places count in samples. */
interface Slot {
  middle: number;
  glyphs: Glyph[];
}

/** All the codes that a fit may choose from. */
export interface CodeFamily {
  firstDigit: number;
  slots: Slot[];
}

/** The sample at which a module starts. */
export const sampleAt = (module: number): number => (MARGIN + module) * SAMPLES_PER_MODULE;

function slotAt(index: number, digits: number[], isMirrored: boolean): Slot {
  const [before, after] = [GUARDS_BEFORE[index] ?? '', GUARDS_AFTER[index] ?? ''];
  const start = 7 * index + (index < 6 ? 3 : 8);
  const glyphs = digits.map((digit) => {
    const widths = [...(WIDTHS[digit] ?? '')];
    if (isMirrored) widths.reverse();
    let module = start - before.length;
    const bounds = [module];
    for (const width of [...before, ...widths, ...after]) bounds.push((module += Number(width)));
    const startsWithBar = index === 0 || index > 6;
    const edges = bounds.slice(startsWithBar ? 0 : 1);
    return { digit, edges: edges.slice(0, edges.length - (edges.length % 2)).map(sampleAt) };
  });
  return { middle: sampleAt(start + 3.5), glyphs };
}

function familyOf(firstDigit: number, nextDigits: number[][] = []): CodeFamily {
  const mirrored = [...(MIRRORED[firstDigit] ?? '')].map(Number);
  const slots = Array.from({ length: 12 }, (_, index) =>
    slotAt(index, nextDigits[index] ?? ANY_DIGIT, mirrored.includes(index)),
  );
  return { firstDigit, slots };
}

export const BOOKS = familyOf(9, [[7], [8, 9]]);
/** Every EAN-13 code, a book's included. */
export const PRODUCTS = ANY_DIGIT.map((firstDigit) => familyOf(firstDigit));
