import { imageSize } from 'image-size';
import {
  COVER_LIMITS,
  type CoverKind,
  isJpeg,
  type NewCover,
  type Size,
  storedSize,
  thumbnailSize,
} from '#models/covers/cover';
import { Problem } from '#models/failures/problem';

/** JPEG has no transparency, and would turn it black. */
const BACKDROP = '#ffffff';

/** Drawing anew is what drops EXIF data, the location included. */
async function encode(image: ImageBitmap, { width, height }: Size): Promise<ArrayBuffer> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = BACKDROP;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: COVER_LIMITS.jpegQuality,
  });
  return jpeg.arrayBuffer();
}

/** From the header alone: a small file can unfold into gigabytes of pixels. */
function declaredSize(bytes: ArrayBuffer): Size {
  return imageSize(new Uint8Array(bytes));
}

/** Decodes the image upright, and frees its pixels afterwards. */
async function withPixels<T>(file: Blob, work: (image: ImageBitmap) => Promise<T>): Promise<T> {
  const image = await createImageBitmap(file);
  try {
    return await work(image);
  } finally {
    image.close();
  }
}

export async function encodeCover(file: Blob, kind: CoverKind): Promise<NewCover> {
  if (file.size > COVER_LIMITS.sourceMegabytes * 1e6) {
    throw new Problem('covers.tooLarge', { limit: COVER_LIMITS.sourceMegabytes });
  }
  const { width, height } = declaredSize(await file.arrayBuffer());
  if (width * height > COVER_LIMITS.sourceMegapixels * 1e6) {
    throw new Problem('covers.tooManyPixels', { limit: COVER_LIMITS.sourceMegapixels });
  }
  return withPixels(file, async (image) => {
    const size = storedSize(image);
    const [jpeg, thumbnail] = await Promise.all([
      encode(image, size),
      encode(image, thumbnailSize(size)),
    ]);
    const addedAt = new Date().toISOString();
    return { id: crypto.randomUUID(), kind, ...size, addedAt, jpeg, thumbnail };
  });
}

/** A cover for a printed list, within a box of that size. */
export function encodeMiniature(jpeg: ArrayBuffer, box: Size): Promise<ArrayBuffer> {
  return withPixels(new Blob([jpeg]), (image) => {
    const scale = Math.min(1, box.width / image.width, box.height / image.height);
    const scaled = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
    return encode(image, { width: scaled(image.width), height: scaled(image.height) });
  });
}

export async function encodeThumbnail(jpeg: ArrayBuffer): Promise<ArrayBuffer> {
  if (!isJpeg(jpeg)) throw new Problem('covers.unreadable');
  const { width, height } = declaredSize(jpeg);
  if (Math.max(width, height) > COVER_LIMITS.longSide) {
    throw new Problem('invalid.tooLarge', { limit: COVER_LIMITS.longSide });
  }
  return withPixels(new Blob([jpeg]), async (image) => {
    const size = thumbnailSize(image);
    return size.width === image.width ? jpeg : encode(image, size);
  });
}
