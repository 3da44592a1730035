import { readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';
import { isBookCode } from '#models/scanner/sightings';
import {
  angleAcrossBars,
  type Picture,
  scanLines,
  toBars,
  toGreys,
} from '#models/scanner/scan-lines';

/** A few lines through the middle, which is enough for a clear barcode in the frame. */
const GLANCE: ReaderOptions = {
  formats: ['EAN13'],
  tryHarder: false,
  tryRotate: false,
  tryInvert: false,
  tryDownscale: false,
};
/** The other formats are read only to tell the reader that they are no ISBN. */
const WHOLE_PICTURE: ReaderOptions = {
  formats: ['EANUPC', 'Code128', 'Code39', 'Codabar', 'QRCode'],
  tryInvert: false,
};
const LINES: ReaderOptions = { ...GLANCE, tryHarder: true };
const SHARPENINGS: [radius: number, amount: number][] = [
  [3, 4],
  [3, 20],
  [5, 12],
  [8, 4],
];

async function read(picture: Picture, options: ReaderOptions): Promise<string[]> {
  return (await readBarcodes(picture as ImageData, options)).map(({ text }) => text);
}

export function glance(picture: Picture): Promise<string[]> {
  return read(picture, GLANCE);
}

/** The codes in a picture. Without an ISBN among them, it is straightened and sharpened. */
export async function decode(picture: Picture): Promise<string[]> {
  const glimpsed = await glance(picture);
  if (glimpsed.some(isBookCode)) return glimpsed;
  const codes = await read(picture, WHOLE_PICTURE);
  if (codes.some(isBookCode)) return codes;
  const greys = toGreys(picture);
  const lines = scanLines(greys, angleAcrossBars(greys));
  for (const [radius, amount] of SHARPENINGS) {
    const isbns = (await read(toBars(lines, radius, amount), LINES)).filter(isBookCode);
    if (isbns.length > 0) return isbns;
  }
  return codes;
}
