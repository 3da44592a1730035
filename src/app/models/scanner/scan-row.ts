import { type Book, isOnlyWished } from '#models/book/book';
import { isSame } from '#models/book/book-change';
import { addEditions, type Edition } from '#models/lookup/edition';
import type { Placement } from '#models/lookup/placement';
import type { Message } from '#models/text/message';

export const MAX_SCAN_ROWS = 5000;

/** A book in the library with the scanned ISBN. */
export type Copy = Pick<
  Book,
  'id' | 'title' | 'shelfLocation' | 'owned' | 'wishlist' | 'mainCoverId' | 'format'
>;

/** The wish that the scanned book fulfils, or perhaps fulfils. */
export interface Wish extends Pick<Book, 'id' | 'title' | 'mainCoverId'> {
  isSure: boolean;
}

/** `inLibrary` is not looked up or saved, unless the reader asks for it. */
type ScanState = 'inLibrary' | 'waiting' | 'found' | 'noMatch' | 'offline' | 'failed';

export interface ScanRow {
  isbn13: string;
  /** The highest is on top. */
  position: number;
  state: ScanState;
  /** What was set when the book was scanned. */
  placement: Placement;
  copies: Copy[];
  /** The chosen one comes first. */
  editions: Edition[];
  failures: Message[];
  wish: Wish | null;
  /** What the reader said about the wish. */
  answer: 'bought' | 'otherCopy' | null;
}

export type LookupResult = Pick<ScanRow, 'editions' | 'failures'> & { isOffline: boolean };

/** A stored book may hold long notes, which the list has no use for. */
function copyOf({ id, title, shelfLocation, owned, wishlist, mainCoverId, format }: Copy): Copy {
  return { id, title, shelfLocation, owned, wishlist, mainCoverId, format };
}

export function newRow(
  start: Pick<ScanRow, 'isbn13' | 'position' | 'placement' | 'copies'>,
): ScanRow {
  const copies = start.copies.map(copyOf);
  const state = copies.length > 0 ? 'inLibrary' : 'waiting';
  return withWish({
    ...start,
    state,
    copies,
    editions: [],
    failures: [],
    wish: null,
    answer: null,
  });
}

export function withEdition(row: ScanRow, chosen: Edition): ScanRow {
  return { ...row, editions: [chosen, ...row.editions.filter((other) => other !== chosen)] };
}

/**
 * An edition with a cover is chosen first, since it is the easiest to check against the book. A
 * second try keeps what the first one found.
 */
export function withResult(row: ScanRow, result: LookupResult): ScanRow {
  const { failures, isOffline } = result;
  const editions = addEditions(row.editions, result.editions);
  const best = editions.find(({ cover }) => cover) ?? editions[0];
  if (best) {
    const stillFailed = isOffline ? row.failures : failures;
    return withEdition({ ...row, state: 'found', editions, failures: stillFailed }, best);
  }
  const state = isOffline ? 'offline' : failures.length > 0 ? 'failed' : 'noMatch';
  return { ...row, state, failures };
}

/** A wish with the row's ISBN goes before one for its title. An answer holds for one wish only. */
export function withWish(row: ScanRow, forTitle: Wish | null = null): ScanRow {
  const copy = row.copies.find(isOnlyWished);
  const wish = copy
    ? { id: copy.id, title: copy.title, mainCoverId: copy.mainCoverId, isSure: true }
    : forTitle;
  if (isSame(wish, row.wish)) return row;
  return { ...row, wish, answer: wish?.id === row.wish?.id ? row.answer : null };
}

/**
 * A row as the library now stands. It is done with once the library has gained a copy, or owns the
 * wish: from the list, by hand, or in a save that the app did not live to record.
 */
export function withCopies(row: ScanRow, books: Copy[]): ScanRow | null {
  const ownedIn = (copies: Copy[]): number => copies.filter(({ owned }) => owned).length;
  const isSaved = books.length > row.copies.length || ownedIn(books) > ownedIn(row.copies);
  const isMoot = row.state === 'inLibrary' && books.length === 0;
  if (isSaved || isMoot) return null;
  const copies = books.map(copyOf);
  return isSame(copies, row.copies) ? row : { ...row, copies };
}

/** The library has it, and nothing is left to ask. It leaves the list at the next save. */
export function isKnown({ state, wish }: ScanRow): boolean {
  return state === 'inLibrary' && !wish;
}

/** A mere doubt holds nothing up. */
export function needsAnswer({ wish, answer }: ScanRow): boolean {
  return wish !== null && wish.isSure && answer === null;
}

/** A bought wish can do without an edition. */
export function isReady(row: ScanRow): boolean {
  if (row.answer === 'bought') return row.state !== 'waiting';
  return row.state === 'found' && !needsAnswer(row);
}

export function isUnresolved({ state }: ScanRow): boolean {
  return state === 'noMatch' || state === 'offline' || state === 'failed';
}

/** Also a row that one source found while the other failed. */
export function isWorthRetrying(row: ScanRow): boolean {
  return isUnresolved(row) || (row.state === 'found' && row.failures.length > 0);
}
