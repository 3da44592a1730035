import type { CoverKind } from '../../models/covers/cover';
import { Problem } from '../../models/text/problem';
import { expose } from '../platform/workers';
import { encodeCover, encodeThumbnail } from './image-encoding';

function refuse(error: unknown): never {
  throw error instanceof Problem ? error : new Problem('covers.unreadable');
}

const encoder = {
  cover: (file: Blob, kind: CoverKind) => encodeCover(file, kind).catch(refuse),
  thumbnail: (jpeg: ArrayBuffer) => encodeThumbnail(jpeg).catch(refuse),
};

export type Encoder = typeof encoder;

expose(encoder);
