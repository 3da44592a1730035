/** Series, formats and lengths, counted in each file's own cells. Other files have none. */
export const MEDIA = {
  'audible.csv': { inSeries: 12, places: 13, audiobook: 20, minutes: 13_183 },
  'calibre.csv': { inSeries: 1, places: 1 },
  'goodreads-23-columns.csv': {
    inSeries: 37,
    places: 37,
    hardcover: 31,
    paperback: 8,
    ebook: 17,
    audiobook: 1,
  },
  'goodreads-24-columns.csv': {
    inSeries: 20,
    places: 20,
    hardcover: 11,
    paperback: 31,
    ebook: 13,
    audiobook: 5,
  },
  'goodreads-31-columns.csv': { inSeries: 1, places: 1, hardcover: 2, paperback: 1 },
  'goodreads-enhanced.csv': {
    inSeries: 24,
    places: 24,
    hardcover: 19,
    paperback: 17,
    ebook: 10,
    audiobook: 2,
  },
  'goodreads-hashes.csv': { hardcover: 1 },
  'goodreads-own-shelf.csv': { inSeries: 1, places: 1, hardcover: 4, paperback: 4, ebook: 1 },
  'goodreads-resaved.csv': { hardcover: 1 },
  'handy-library.csv': { inSeries: 40, places: 40, hardcover: 1, paperback: 39 },
  'hardcover.csv': { inSeries: 4, places: 4, audiobook: 1, minutes: 428 },
  'librarything-49-columns.tsv': { hardcover: 9, paperback: 51 },
  'openreads.csv': { hardcover: 1, paperback: 3 },
  'storygraph-resaved.csv': { hardcover: 8, paperback: 11, ebook: 36, audiobook: 3 },
  'storygraph.csv': { hardcover: 20, paperback: 29, ebook: 6, audiobook: 1 },
};

export function mediaOf(books) {
  const totals = {};
  const add = (key, count) => count && (totals[key] = (totals[key] ?? 0) + count);
  for (const { series = [], format, minutes } of books) {
    add('inSeries', Math.sign(series.length));
    add('places', series.length);
    add(format, format ? 1 : 0);
    add('minutes', minutes);
  }
  return totals;
}
