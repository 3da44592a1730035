import { BOOK_LIMITS, type SeriesPlace } from '#models/book/book';
import { seriesInTitle } from '#models/series/series-in-title';
import { seriesKey } from '#models/series/series-name';
import { splitAtVolume } from '#models/series/volumes';
import { plainVolume, splitSeries, VOLUME_AS_DATE } from '../cells/series';
import type { Cell } from '../columns/sheet';
import { readSeriesPlace, splitItems } from '../cells/own-notation';
import type { RowCells } from './row-cells';

/** What is longer is clipped anyway, and not worth taking apart. */
const LONGEST_TITLE = 1000;

function fitted(row: RowCells, cell: Cell, place: SeriesPlace): SeriesPlace {
  const name = row.fit(cell, place.name, BOOK_LIMITS.seriesName);
  const number = row.fit(cell, place.number ?? '', BOOK_LIMITS.seriesNumber);
  return number ? { name, number } : { name };
}

function namedInColumn(row: RowCells): SeriesPlace[] {
  const [cell] = row.all('series');
  if (!cell) return [];
  const places = row.sheet.isOwnExport
    ? splitItems(cell.text).map(readSeriesPlace)
    : splitSeries(cell.text);
  return places.map((place) => fitted(row, cell, place)).filter(({ name }) => name);
}

/** A volume belongs to the first series. Without one, it is of the work that the title names. */
function withVolume(row: RowCells, places: SeriesPlace[], title: string): SeriesPlace[] {
  const [cell] = row.all('volume');
  if (!cell) return places;
  if (VOLUME_AS_DATE.test(cell.text)) {
    row.lose('lists.badCell', cell);
    return places;
  }
  const number = plainVolume(cell.text);
  const isSingle = places.length === 0 && (number === '0' || row.all('series').length > 0);
  if (isSingle) return [];
  const [first = { name: splitAtVolume(title)?.before || title }, ...others] = places;
  return [fitted(row, cell, { number, ...first }), ...others];
}

/** The title may repeat a column's series, and add its number. */
function distinct(places: SeriesPlace[]): SeriesPlace[] {
  const byKey = new Map<string, SeriesPlace>();
  for (const place of places) {
    const key = seriesKey(place.name);
    byKey.set(key, { ...place, ...byKey.get(key) });
  }
  return [...byKey.values()];
}

/** The title without the series at its end, and all the book's series. Null without a title. */
export function readTitleAndSeries(row: RowCells): { title: string; series: SeriesPlace[] } | null {
  const [cell] = row.all('title');
  if (!cell) return null;
  const { isOwnExport } = row.sheet;
  const isLiteral = isOwnExport || cell.text.length > LONGEST_TITLE;
  const inTitle = isLiteral ? null : seriesInTitle(cell.text);
  const title = row.fit(cell, inTitle?.title ?? cell.text, BOOK_LIMITS.title);
  if (!title) return null;
  const named = namedInColumn(row).concat(inTitle?.series ?? []);
  const places = withVolume(row, isOwnExport || named.length < 2 ? named : distinct(named), title);
  return { title, series: row.capped(places, BOOK_LIMITS.series, 'lists.tooManySeries') };
}
