import type { Role } from '../columns/roles';

/** Gives a cell of the same row. Columns are named by their keys, here and below. */
export type CellOf = (column: string) => string;

/** How a list differs from a plain table. */
export interface ListApp {
  /** Null for a table from anywhere else. */
  name: string | null;
  /** The app is known by any one of these sets of columns. */
  marks: string[][];
  roles?: Record<string, Role | null>;
  /** Rewrites a column's cells as a plain table would have them. */
  tidy?: Record<string, (text: string, cell: CellOf) => string>;
  /** What a row says in no column of its own. */
  implies?: Partial<Record<Role, (cell: CellOf) => string>>;
  people?: (text: string) => string[];
  collections?: (text: string) => string[];
  isDeleted?: (cell: CellOf) => boolean;
  /** The one kind of item that is a book, where there are too many others to name. */
  bookKind?: string;
  /** Few of its readers mark what they own, so an unmarked book may be owned too. */
  leavesOwnedOpen?: true;
  isUnquoted?: true;
  writesWindows1252?: true;
  /** Our own export, whose every cell means just what it says. */
  unescape?: (text: string) => string;
}

export const unless =
  (none: RegExp) =>
  (text: string): string =>
    none.test(text) ? '' : text;

/** Takes an app's built-in names out of a list at commas. */
export function without(...names: string[]): (text: string) => string {
  const builtIn = new RegExp(`(?<=^|,)\\s*(?:${names.join('|')})\\s*(?=,|$)`, 'gi');
  return (text) => text.replace(builtIn, '');
}
