import { type Book, isOnlyWished } from '#models/book/book';
import type { Edition } from '#models/lookup/edition';
import type { Message } from '#models/text/message';

/** A book in the library with the scanned ISBN. */
export type Copy = Pick<Book, 'title' | 'shelfLocation' | 'owned' | 'wishlist' | 'mainCoverId'>;

/** `inLibrary` is not looked up or saved, unless the reader asks for another copy. */
type ScanState = 'inLibrary' | 'waiting' | 'found' | 'noMatch' | 'offline' | 'failed';

export interface ScanRow {
  isbn13: string;
  state: ScanState;
  copies: Copy[];
  /** The chosen one comes first. */
  editions: Edition[];
  failures: Message[];
}

type LookupResult = Pick<ScanRow, 'editions' | 'failures'> & { isOffline: boolean };

export function newRow(isbn13: string, copies: Copy[]): ScanRow {
  const state = copies.length > 0 ? 'inLibrary' : 'waiting';
  return { isbn13, state, copies, editions: [], failures: [] };
}

export function withEdition(row: ScanRow, chosen: Edition): ScanRow {
  return { ...row, editions: [chosen, ...row.editions.filter((other) => other !== chosen)] };
}

/** An edition with a cover is chosen first, since it is the easiest to check against the book. */
export function withResult(row: ScanRow, { editions, failures, isOffline }: LookupResult): ScanRow {
  const best = editions.find(({ cover }) => cover) ?? editions[0];
  if (best) return withEdition({ ...row, state: 'found', editions, failures }, best);
  const state = isOffline ? 'offline' : failures.length > 0 ? 'failed' : 'noMatch';
  return { ...row, state, failures };
}

export function isUnresolved({ state }: ScanRow): boolean {
  return state === 'noMatch' || state === 'offline' || state === 'failed';
}

/**
 * A row as the library now stands. It is done with once the library has gained a copy: from the
 * list, by hand, or in a save that the app did not live to record.
 */
export function withCopies(row: ScanRow, copies: Copy[]): ScanRow | null {
  const isSaved = copies.length > row.copies.length;
  const isMoot = row.state === 'inLibrary' && copies.length === 0;
  return isSaved || isMoot ? null : { ...row, copies };
}

/** Where the library's copies are. Null if it has none. */
export function describeCopies(copies: readonly Copy[]): Message | null {
  if (copies.length === 0) return null;
  const shelves = [...new Set(copies.flatMap(({ shelfLocation }) => shelfLocation ?? []))];
  if (shelves.length > 0) return { key: 'scan.onShelf', params: { shelf: shelves.join(' · ') } };
  return { key: copies.every(isOnlyWished) ? 'scan.onWishlist' : 'scan.inLibrary' };
}

export function titleOf({ editions, copies, isbn13 }: ScanRow): string {
  return editions[0]?.fields.title ?? copies[0]?.title ?? isbn13;
}

/** What the reader is told while still holding the book. */
export function describeScan(row: ScanRow, isNew: boolean): Message {
  const onList = { key: isNew ? 'scan.added' : 'scan.onList', params: { title: titleOf(row) } };
  return describeCopies(row.copies) ?? onList;
}
