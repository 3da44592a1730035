import { isOnlyWished } from '#models/book/book';
import type { Message } from '#models/text/message';
import type { Copy, ScanRow, Wish } from './scan-row';

export function titleOf({ editions, copies, isbn13 }: ScanRow): string {
  return editions[0]?.fields.title ?? copies[0]?.title ?? isbn13;
}

function describeShelves(owned: readonly Copy[]): Message {
  const shelves = [...new Set(owned.flatMap(({ shelfLocation }) => shelfLocation ?? []))];
  if (shelves.length === 0) return { key: 'scan.inLibrary' };
  return { key: 'scan.onShelf', params: { shelf: shelves.join(' · ') } };
}

/** Where the reader's own copies are. Null if the library has none, or only wishes. */
export function describeCopies(copies: readonly Copy[]): Message | null {
  const owned = copies.filter((copy) => copy.owned);
  if (owned.length === 0) return copies.every(isOnlyWished) ? null : { key: 'scan.notOwned' };
  const claim = describeShelves(owned);
  // The copies have one ISBN, and so one format.
  const format = owned.find((copy) => copy.format)?.format;
  if (!format) return claim;
  return { key: 'scan.withFormat', params: { claim, format: { key: `formats.${format}` } } };
}

export function describeWish({ title, isSure }: Wish): Message {
  return { key: isSure ? 'scan.wished' : 'scan.perhapsWished', params: { title } };
}

/** What the reader is told while still holding the book. */
export function describeScan(row: ScanRow, isNew: boolean): Message {
  const onList = { key: isNew ? 'scan.added' : 'scan.onList', params: { title: titleOf(row) } };
  return describeCopies(row.copies) ?? (row.wish ? describeWish(row.wish) : onList);
}
