import type { ViewMode } from '#models/settings/settings';

interface BookcaseLayout {
  columns: number;
  gap: number;
  coverHeight: number;
  rowHeight: number;
  /** The most pixels of rows to draw beyond the screen. */
  buffer: number;
}

export const LEAST_BUFFER = 200;
/** In a bookcase that is narrower, as on a phone, the covers are small enough. */
export const LEAST_WIDTH_FOR_SMALL_COVERS = 480;

export function readingRowHeight(em: number): number {
  return Math.ceil(1.3 * em + Math.max(66, 3.6 * em) + 14);
}

function tileFor(width: number, hasSmallCovers: boolean): [narrowestEms: number, gap: number] {
  if (hasSmallCovers && width >= LEAST_WIDTH_FOR_SMALL_COVERS) return [5.2, 14];
  return width < 560 ? [6.2, 14] : [8.5, 24];
}

/** Virtual scrolling needs a row's height before it is drawn. `em` is the reader's text size. */
export function bookcaseLayout(
  viewMode: ViewMode,
  width: number,
  em: number,
  isHeaded: boolean,
  hasSmallCovers: boolean,
): BookcaseLayout {
  if (viewMode === 'list') {
    const columns = Math.max(1, Math.floor(width / (24 * em)));
    const rowHeight = Math.ceil(Math.max(72, 4.3 * em) + 17);
    // Two rows at a time cost much less than one after the other.
    return { columns, gap: 24, coverHeight: 72, rowHeight, buffer: LEAST_BUFFER + rowHeight };
  }
  const [narrowestTile, gap] = tileFor(width, hasSmallCovers);
  const columns = Math.max(2, Math.floor((width + gap) / (narrowestTile * em + gap)));
  const coverHeight = Math.round(((width - gap * (columns - 1)) / columns) * 1.5);
  return {
    columns,
    gap,
    coverHeight,
    rowHeight: Math.ceil(coverHeight + (isHeaded ? 4.3 : 2.3) * em + 36),
    buffer: LEAST_BUFFER,
  };
}
