import { Problem } from '#models/failures/problem';

export const COVER_KINDS = ['user_photo', 'fetched'] as const;
export type CoverKind = (typeof COVER_KINDS)[number];

export const COVER_LIMITS = {
  perBook: 10,
  longSide: 1600,
  jpegQuality: 0.85,
  sourceMegabytes: 50,
  /** Above the 200 of any phone camera. Decoding takes four bytes a pixel. */
  sourceMegapixels: 210,
} as const;

export interface Size {
  width: number;
  height: number;
}

export interface Cover extends Size {
  id: string;
  bookId: string;
  kind: CoverKind;
  addedAt: string;
}

/** A cover that is ready to store, but not part of a book yet. */
export interface NewCover extends Omit<Cover, 'bookId'> {
  jpeg: ArrayBuffer;
  thumbnail: ArrayBuffer;
}

/** A tile on a phone with three device pixels to the point. */
const TILE: Size = { width: 400, height: 600 };

function shrunk({ width, height }: Size, factor: number): Size {
  const scale = (side: number): number => Math.max(1, Math.round(side * Math.min(1, factor)));
  return { width: scale(width), height: scale(height) };
}

export function storedSize(source: Size): Size {
  return shrunk(source, COVER_LIMITS.longSide / Math.max(source.width, source.height));
}

/** Tiles crop to 2:3, so the thumbnail must fill a tile in both directions. */
export function thumbnailSize(source: Size): Size {
  return shrunk(source, Math.max(TILE.width / source.width, TILE.height / source.height));
}

/** By its first bytes. */
export function isJpeg(bytes: unknown): bytes is ArrayBuffer {
  if (!(bytes instanceof ArrayBuffer)) return false;
  const [first, second] = new Uint8Array(bytes);
  return first === 0xff && second === 0xd8;
}

/** Null if a book may have that many covers. */
export function coverCountProblem(count: number): Problem | null {
  const limit = COVER_LIMITS.perBook;
  return count > limit ? new Problem('covers.tooMany', { limit }) : null;
}

/** The chosen cover while the book still has it, else the first that is left. */
export function mainCoverOf(chosenId: string | null, coverIds: readonly string[]): string | null {
  return chosenId !== null && coverIds.includes(chosenId) ? chosenId : (coverIds[0] ?? null);
}
