import { prepareZXingModule } from 'zxing-wasm/reader';
import { expose } from '#services/platform/workers';
import { FrameDecoder } from './barcode-decoder';

/** More pixels than this cost time, and read no better. */
const LONGEST_SIDE = 1280;

const frames = new FrameDecoder();

const decoder = {
  async load(): Promise<void> {
    // Left to itself, the library would fetch its code from a CDN.
    const locateFile = (name: string): string => new URL(`media/${name}`, location.href).href;
    await prepareZXingModule({ overrides: { locateFile }, fireImmediately: true });
  },

  read(frame: ImageBitmap): Promise<string[]> {
    const scale = Math.min(1, LONGEST_SIDE / Math.max(frame.width, frame.height));
    const [width, height] = [Math.ceil(frame.width * scale), Math.ceil(frame.height * scale)];
    const pen = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
    if (!pen) throw new Error('No canvas for the frame.');
    pen.drawImage(frame, 0, 0, width, height);
    frame.close();
    return frames.read(pen.getImageData(0, 0, width, height));
  },
};

export type Decoder = typeof decoder;

expose(decoder);
