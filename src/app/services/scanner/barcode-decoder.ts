import { readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';
import { fitIsbn } from '#models/scanner/decoding/fitting';
import { isBookCode } from '#models/scanner/sightings';
import {
  angleAcrossBars,
  type Picture,
  scanLines,
  toBars,
  toGreys,
} from '#models/scanner/decoding/scan-lines';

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

async function read(picture: Picture, options: ReaderOptions): Promise<string[]> {
  return (await readBarcodes(picture as ImageData, options)).map(({ text }) => text);
}

function glance(picture: Picture): Promise<string[]> {
  return read(picture, GLANCE);
}

/** The codes in a picture. Without an ISBN among them, it is straightened, sharpened and fitted. */
export async function decode(picture: Picture): Promise<string[]> {
  const glimpsed = await glance(picture);
  if (glimpsed.some(isBookCode)) return glimpsed;
  const codes = await read(picture, WHOLE_PICTURE);
  if (codes.some(isBookCode)) return codes;
  const greys = toGreys(picture);
  const lines = scanLines(greys, angleAcrossBars(greys));
  const isbns = (await read(toBars(lines), LINES)).filter(isBookCode);
  if (isbns.length > 0) return isbns;
  const isbn = fitIsbn(lines);
  return isbn ? [isbn] : codes;
}

/** Reads the frames of one video. */
export class FrameDecoder {
  private isSearchDue = false;

  async read(frame: Picture): Promise<string[]> {
    // The full search takes many times as long, and would keep a clear barcode waiting.
    const codes = await (this.isSearchDue ? decode(frame) : glance(frame));
    // A book counts at its second frame, and a glance may not see what the search saw.
    this.isSearchDue = !this.isSearchDue || codes.some(isBookCode);
    return codes;
  }
}
