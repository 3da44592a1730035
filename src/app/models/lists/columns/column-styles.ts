import { BOOK_LIMITS, CONTRIBUTOR_ROLES } from '#models/book/book';
import { collectionNameKey } from '#models/book/collection';
import { type DayOrder, orderClues } from '../cells/days';
import { unitInName } from '../cells/lengths';
import { nameOrderOf, splitPeople } from '../cells/names';
import { splitReadings } from '../cells/periods';
import { currencyInName, isBareAmount } from '../cells/prices';
import { scaleInName, scaleOfValues } from '../cells/ratings';
import { readYesOrNo, statusWord } from '../cells/words';

import type { Sheet } from './sheet';

/** How a column writes its values is decided once, from its name and all of them. */
export interface ColumnStyles {
  dayOrders: Map<number, DayOrder>;
  /** A date that the file leaves open to two readings. */
  ambiguousDate: string | null;
  /** What the best rating is, and whether only the values suggest it. */
  ratingScale: { best: number; isOpen: boolean };
  /** The minutes that a bare 1 stands for as a length. Null if the column does not say. */
  lengthUnit: number | null;
  /** That of a price that names none, and whether there is such a price. */
  currency: { code: string; isOpen: boolean };
  splitPeople: Map<number, (text: string) => string[]>;
  /** The columns that would give too many collections to take without a question. */
  crowded: { column: number; count: number; isKept: boolean }[];
}

export interface StyleChoices {
  dayOrder?: DayOrder;
  ratingScale?: number;
  currency?: string;
  /** By column. */
  keepsCollections?: Record<number, boolean>;
}

export const MAX_COLLECTIONS_PER_BOOK = 200;
const MANY_COLLECTIONS = 500;
const DATE_ROLES = [
  'startedAt',
  'finishedAt',
  'stoppedAt',
  'addedAt',
  'readings',
  'acquiredAt',
  'lentAt',
  'borrowedAt',
  'dueAt',
  'returnedAt',
] as const;

/** A column that does not show its order follows the other columns, if those agree. */
function settleDayOrders(
  sheet: Sheet,
  chosen?: DayOrder,
): Pick<ColumnStyles, 'dayOrders' | 'ambiguousDate'> {
  const columns = DATE_ROLES.flatMap((role) =>
    sheet.columns[role].map((column) => {
      const texts = sheet.textsOf(column).filter(Boolean);
      const dates = role === 'readings' ? texts.flatMap(splitReadings).flat() : texts;
      return { column, ...orderClues(dates) };
    }),
  );
  const shown = [...new Set(columns.flatMap(({ order }) => order ?? []))];
  const common = shown.length === 1 ? shown[0] : undefined;
  const open = common ? undefined : columns.find(({ order, ambiguous }) => !order && ambiguous);
  const fallback = common ?? chosen ?? 'dayFirst';
  return {
    dayOrders: new Map(columns.map(({ column, order }) => [column, order ?? fallback])),
    ambiguousDate: open?.ambiguous ?? null,
  };
}

function settleRatingScale(sheet: Sheet, chosen?: number): ColumnStyles['ratingScale'] {
  const [column] = sheet.columns.rating;
  if (column === undefined) return { best: BOOK_LIMITS.rating, isOpen: false };
  const named = scaleInName(sheet.table.header[column] ?? '');
  if (named) return { best: named, isOpen: false };
  const suggested = scaleOfValues(sheet.textsOf(column));
  const isOpen = suggested !== BOOK_LIMITS.rating;
  return { best: isOpen ? (chosen ?? suggested) : suggested, isOpen };
}

function settleCurrency(sheet: Sheet, chosen = 'EUR'): ColumnStyles['currency'] {
  const [[column], [currencyColumn]] = [sheet.columns.price, sheet.columns.currency];
  if (column === undefined) return { code: chosen, isOpen: false };
  const named = currencyInName(sheet.table.header[column] ?? '', chosen);
  if (named) return { code: named, isOpen: false };
  const currencies = currencyColumn === undefined ? [] : sheet.textsOf(currencyColumn);
  const isOpen = sheet.textsOf(column).some((text, row) => isBareAmount(text) && !currencies[row]);
  return { code: chosen, isOpen };
}

function settleNameOrders(sheet: Sheet): ColumnStyles['splitPeople'] {
  const roles = ['authors', 'contributors', ...CONTRIBUTOR_ROLES] as const;
  const splitterOf = (column: number): ((text: string) => string[]) => {
    // Beside a column of given names, these are surnames.
    const isSurnames = sheet.columns.givenName.length > 0 && column === sheet.columns.authors[0];
    const order = isSurnames ? 'givenFirst' : nameOrderOf(sheet.textsOf(column));
    return (text) => splitPeople(text, order);
  };
  const columns = roles.flatMap((role) => sheet.columns[role]);
  return new Map(columns.map((column) => [column, sheet.app.people ?? splitterOf(column)]));
}

function countCollections(sheet: Sheet, column: number): number {
  const texts = [...new Set(sheet.textsOf(column))];
  const names =
    sheet.roles[column] === 'status'
      ? texts.filter((text) => !statusWord(text) && readYesOrNo(text) === undefined)
      : texts.flatMap((text) => sheet.app.collections(text).slice(0, MAX_COLLECTIONS_PER_BOOK));
  return new Set(names.map((name) => collectionNameKey(name.trim())).filter(Boolean)).size;
}

export function settleStyles(sheet: Sheet, choices: StyleChoices): ColumnStyles {
  const crowded = [...sheet.columns.status, ...sheet.columns.collections]
    .map((column) => ({
      column,
      count: countCollections(sheet, column),
      isKept: choices.keepsCollections?.[column] ?? sheet.isOwnExport,
    }))
    .filter(({ count }) => count > MANY_COLLECTIONS);
  return {
    ...settleDayOrders(sheet, choices.dayOrder),
    ratingScale: settleRatingScale(sheet, choices.ratingScale),
    lengthUnit: unitInName(sheet.table.header[sheet.columns.minutes[0] ?? -1] ?? ''),
    currency: settleCurrency(sheet, choices.currency),
    splitPeople: settleNameOrders(sheet),
    crowded,
  };
}
