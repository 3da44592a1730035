import { MAX_BOOKS } from '#models/book/book';
import { distinctNames } from '#models/book/collection';
import type { Message } from '#models/text/message';
import { alreadyHereTest, type KnownBook } from './already-here';
import { rolesOf } from './columns';
import { type DayOrder, orderClues } from './cells/days';
import { decode } from './list-file';
import type { ListChoices, ListColumn, ListPreview, Remark } from './list-preview';
import { splitReadings } from './cells/readings';
import { type ListedBook, type Possession, RowReader } from './row-reader';
import { excerpt, Sheet } from './sheet';
import { readTable, type Row } from './table';

interface ListContext {
  library: readonly KnownBook[];
  /** The collection for books that were not finished, in the reader's language. */
  notFinishedName: string;
}

type ReadRow = { book: ListedBook; possession: Possession };

const EXAMPLES = 3;
/** A byte that the encoding does not know, or UTF-8 that was read in a Western encoding. */
const DAMAGED = /\ufffd|Ã[\u0080-\u00bf]|√[§©®º∂±°≠≥]/;

/** A column that does not show its order follows the other columns, if those agree. */
function settleDayOrders(sheet: Sheet, chosen?: DayOrder): [Map<number, DayOrder>, string | null] {
  const columns = (['startedAt', 'finishedAt', 'addedAt', 'readings'] as const).map((role) => {
    const texts = sheet.table.rows.flatMap((row) => sheet.cells(row, role).map(({ text }) => text));
    const dates = role === 'readings' ? texts.flatMap(splitReadings).flat() : texts;
    return { column: sheet.roles.indexOf(role), ...orderClues(dates) };
  });
  const shown = [...new Set(columns.flatMap(({ order }) => order ?? []))];
  const common = shown.length === 1 ? shown[0] : undefined;
  const open = common ? undefined : columns.find(({ order, ambiguous }) => !order && ambiguous);
  return [
    new Map(columns.map(({ column, order }) => [column, order ?? common ?? chosen ?? 'dayFirst'])),
    open?.ambiguous ?? null,
  ];
}

/** Fills in owned and wishlist, from the rows where they say, else from the reader's answers. */
function settlePossession(
  sheet: Sheet,
  rows: ReadRow[],
  choices: ListChoices,
): Pick<ListPreview, 'areOwned' | 'isToReadWished'> {
  const said = rows.map(({ possession }) => possession);
  const isOwnedOpen = sheet.app.leavesOwnedOpen
    ? said.some(({ owned }) => owned === null)
    : said.every(({ owned }) => owned === null);
  const isWishOpen =
    !sheet.roles.includes('wishlist') &&
    said.some(({ isToRead, owned, wishlist }) => isToRead && !owned && wishlist === null);
  const areOwned = isOwnedOpen ? (choices.areOwned ?? !said.some(({ owned }) => owned)) : null;
  const isToReadWished = isWishOpen ? (choices.isToReadWished ?? true) : null;
  for (const { book, possession } of rows) {
    const { owned, wishlist, isToRead } = possession;
    book.fields.wishlist = wishlist ?? (isToRead && !owned && isToReadWished === true);
    book.fields.owned = owned ?? (areOwned === true && !book.fields.wishlist);
  }
  return { areOwned, isToReadWished };
}

function findDamage(sheet: Sheet): ListPreview['damage'] {
  let damage: ListPreview['damage'] = null;
  const { header, rows } = sheet.table;
  // A damaged name may be why its column was not recognised.
  for (const row of [{ number: 1, cells: header }, ...rows]) {
    for (const [column, role] of sheet.roles.entries()) {
      if (!DAMAGED.test(row.cells[column] ?? '')) continue;
      const kept = role ? sheet.cells(row, role).find((cell) => cell.column === column) : undefined;
      const text = (row.cells === header ? header[column] : kept?.text) ?? '';
      const at = text.search(DAMAGED);
      if (at < 0) continue;
      const around = excerpt(text.slice(Math.max(0, at - 30)));
      damage ??= { count: 0, row: row.number, column: sheet.nameOf(column), text: around };
      damage.count++;
    }
  }
  return damage;
}

function columnsOf(sheet: Sheet): ListColumn[] {
  return sheet.roles.map((role, column) => {
    const rowWith = (sign: RegExp): Row | undefined =>
      sheet.table.rows.find(({ cells }) => sign.test(cells[column] ?? ''));
    const row = rowWith(/[\p{L}1-9]/u) ?? rowWith(/\S/);
    return { name: sheet.nameOf(column), role, example: excerpt(row?.cells[column] ?? '') };
  });
}

function obstacleOf(sheet: Sheet, total: number): Message | null {
  if (!sheet.roles.includes('title')) {
    return { key: sheet.table.header.join().includes('\0') ? 'lists.notText' : 'lists.noTitles' };
  }
  if (sheet.table.rows.length === 0) return { key: 'lists.empty' };
  return total > MAX_BOOKS ? { key: 'lists.pastLimit', params: { total, limit: MAX_BOOKS } } : null;
}

/** Turns a file into the books that the library lacks, and says what became of every row. */
export function readList(
  bytes: Uint8Array,
  choices: ListChoices,
  { library, notFinishedName }: ListContext,
): { books: ListedBook[]; preview: ListPreview } {
  const table = readTable(decode(bytes, choices.encoding), !choices.hasNoHeader);
  const sheet = new Sheet(table, choices.roles);
  const [orderByColumn, ambiguousDate] = settleDayOrders(sheet, choices.dayOrder);
  const isHere = alreadyHereTest(library);
  const read: ReadRow[] = [];
  const books: ListedBook[] = [];
  const [remarks, doubles]: [Remark[], Remark[]] = [[], []];
  for (const row of sheet.roles.includes('title') ? table.rows : []) {
    const reader = new RowReader({ sheet, orderByColumn, notFinishedName }, row);
    const result = reader.read();
    const remark = (causes: Message[]): Remark => {
      const title = result?.book.fields.title ?? row.cells.filter(Boolean).join(', ');
      return { row: row.number, title: excerpt(title), causes };
    };
    const exclusion = sheet.exclusionOf(row);
    if (!result || exclusion) {
      remarks.push(remark([exclusion ?? { key: 'lists.noTitle' }]));
      continue;
    }
    read.push(result);
    if (isHere(result.book.fields)) {
      doubles.push(remark([{ key: 'lists.isHere' }]));
      continue;
    }
    books.push(result.book);
    if (reader.losses.length > 0) remarks.push(remark(reader.losses));
  }
  const unusable = table.rows.length - read.length;
  const names = books.flatMap(({ collections }) => collections);
  const preview = {
    app: sheet.app.name,
    columns: columnsOf(sheet),
    hasKnownTitle: rolesOf(table.header).includes('title'),
    obstacle: obstacleOf(sheet, library.length + books.length),
    counts: { fresh: books.length, alreadyHere: doubles.length, unusable },
    examples: books.slice(0, EXAMPLES),
    collectionCount: distinctNames(names).length,
    remarks: remarks.concat(doubles),
    ...settlePossession(sheet, read, choices),
    ambiguousDate,
    damage: findDamage(sheet),
  };
  return { books, preview };
}
