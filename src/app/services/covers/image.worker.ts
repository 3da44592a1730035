import type { CoverKind, Size } from '#models/covers/cover';
import { Problem } from '#models/failures/problem';
import { expose } from '#services/platform/workers';
import { encodeCover, encodeMiniature, encodeThumbnail } from './image-encoding';

function refuse(error: unknown): never {
  throw error instanceof Problem ? error : new Problem('covers.unreadable');
}

const encoder = {
  cover: (file: Blob, kind: CoverKind) => encodeCover(file, kind).catch(refuse),
  thumbnail: (jpeg: ArrayBuffer) => encodeThumbnail(jpeg).catch(refuse),
  miniature: (jpeg: ArrayBuffer, box: Size) => encodeMiniature(jpeg, box).catch(() => null),
};

export type Encoder = typeof encoder;

expose(encoder);
