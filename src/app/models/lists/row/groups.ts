import { COLLECTION_NAME_LIMIT, distinctNames } from '#models/book/collection';
import { keyOf } from '../cells/keys';
import { readYesOrNo, type StatusWord, statusWord } from '../cells/words';
import { MAX_COLLECTIONS_PER_BOOK } from '../columns/column-styles';
import type { Cell } from '../columns/sheet';
import type { RowCells } from './row-cells';

/** "No" under "Read" leaves open whether the book has been begun. */
export type SaidStatus = StatusWord | 'notRead' | undefined;

function statusIn({ text }: Cell): SaidStatus {
  const answer = readYesOrNo(text);
  if (answer === undefined) return statusWord(text);
  return answer ? 'read' : 'notRead';
}

function collectionsIn(row: RowCells, cell: Cell, names: string[]): string[] {
  const isLeftOut = row.styles.crowded.some(
    ({ column, isKept }) => column === cell.column && !isKept,
  );
  return isLeftOut ? [] : names.flatMap((name) => row.fit(cell, name, COLLECTION_NAME_LIMIT) || []);
}

/** Apps keep the status among the shelves, and the reader's own shelves in the status. */
export function readGroups(row: RowCells): { said: SaidStatus; collections: string[] } {
  const { app, isOwnExport } = row.sheet;
  const statuses = row.all('status');
  const status = statuses.find(statusIn);
  const stated = status && statusIn(status);
  let names = [
    ...statuses.flatMap((cell) => (statusIn(cell) ? [] : collectionsIn(row, cell, [cell.text]))),
    ...row
      .all('collections')
      .flatMap((cell) => collectionsIn(row, cell, app.collections(cell.text))),
  ];
  if (status && !isOwnExport) {
    names = names.filter((name) => keyOf(name) !== keyOf(status.text));
  }
  // A status column always wins over a tag. What an app only implies does not.
  const isOpen = !status || (status.column < 0 && stated !== 'reading');
  const others = isOpen ? names.filter((name) => statusWord(name) !== 'stopped') : names;
  return {
    said: others.length < names.length ? 'stopped' : stated,
    collections: row.capped(distinctNames(others), MAX_COLLECTIONS_PER_BOOK, 'lists.tooManyTags'),
  };
}
