import type { BookFields } from '#models/book/book';

/** 1 on the last page, and more beyond it. Null if that is not known. */
export function shareRead(
  progress: BookFields['progress'] | null,
  pageCount: number | null,
): number | null {
  if (!progress) return null;
  if ('percent' in progress) return progress.percent / 100;
  return pageCount ? progress.page / pageCount : null;
}
