import { distinctNames } from '#models/book/collection';
import { unwrapped } from '../cells/wrappers';
import { excerpt, type Sheet } from '../columns/sheet';
import type { Row } from '../file/table';
import type { ListColumn, ListPreview, Tally } from '../list-preview';
import type { ListedBook } from '../row-reader';

const EXAMPLES = 3;
const SAMPLE_WITHIN = 200;

function tallyOf(books: readonly ListedBook[]): Tally {
  const tally = { read: 0, reading: 0, stopped: 0, unread: 0, wished: 0, rated: 0 };
  for (const { fields } of books) {
    tally[fields.readingStatus]++;
    if (fields.wishlist) tally.wished++;
    if (fields.rating !== null) tally.rated++;
  }
  return tally;
}

function fieldCount({ fields, collections }: ListedBook): number {
  const isFilled = (value: unknown): unknown => (Array.isArray(value) ? value.length : value);
  return [...Object.values(fields), collections].filter(isFilled).length;
}

/** What the reader will get, so that a mistake shows. */
export function overviewOf(
  books: readonly ListedBook[],
): Pick<ListPreview, 'tally' | 'examples' | 'sample' | 'collectionCount'> {
  const [sample = null] = books
    .slice(0, SAMPLE_WITHIN)
    .sort((a, b) => fieldCount(b) - fieldCount(a));
  return {
    tally: tallyOf(books),
    examples: books.slice(0, EXAMPLES),
    sample,
    collectionCount: distinctNames(books.flatMap(({ collections }) => collections)).length,
  };
}

export function columnsOf(sheet: Sheet): ListColumn[] {
  return sheet.roles.map((role, column) => {
    const textIn = ({ cells }: Row): string => unwrapped(cells[column] ?? '', true);
    const rowWith = (sign: RegExp): Row | undefined =>
      sheet.table.rows.find((row) => sign.test(textIn(row)));
    const row = rowWith(/[\p{L}1-9]/u) ?? rowWith(/\S/);
    return { name: sheet.nameOf(column), role, example: row ? excerpt(textIn(row)) : '' };
  });
}
