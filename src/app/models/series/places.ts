import type { ReadingStatus } from '#models/book/book';
import { sortedByText } from '#models/text/sorted-by-text';
import type { Member, SeriesBook } from './series-groups';
import { numberOrder, readNumber, type Span } from './series-number';

export interface Volume extends SeriesBook {
  title: string;
  owned: boolean;
  wishlist: boolean;
  status: ReadingStatus;
}

/** A place on a series' shelf. Without a book it is a gap. */
export interface Place<B> {
  /** `4`, `1.5`, `Prequel`, `2–40` for a long gap, or empty. */
  label: string;
  /** The whole numbers that it stands for. Null for a place such as 1.5, which is not counted. */
  span: Span | null;
  /** Several if the reader has the volume more than once. */
  books: B[];
}

/** The middle of a longer run of gaps is a single place. */
const LONGEST_RUN = 20;
/** From here on a number may be a year, so a long run below it is not known to exist. */
const FIRST_YEAR = 1000;

function spanLabel({ from, to }: Span): string {
  return from === to ? String(from) : `${from}–${to}`;
}

function countedPlace<B>(from: number, to: number, books: B[] = []): Place<B> {
  return { label: spanLabel({ from, to }), span: { from, to }, books };
}

function wholeNumbers(from: number, to: number): number[] {
  const numbers: number[] = [];
  for (let number = Math.max(1, Math.ceil(from)); number <= to; number++) numbers.push(number);
  return numbers;
}

function gapsBetween<B>(before: number, after: number): Place<B>[] {
  const [from, to] = [before + 1, after - 1];
  if (to - from < LONGEST_RUN) return wholeNumbers(from, to).map((one) => countedPlace(one, one));
  if (after >= FIRST_YEAR) return [];
  return [countedPlace(from, from), countedPlace(from + 1, to - 1), countedPlace(to, to)];
}

function gapsAmong<B>(places: Place<B>[]): Place<B>[] {
  const numbers = places.flatMap(({ span }) => span?.from ?? []).sort((a, b) => a - b);
  return numbers.flatMap((number, at) => gapsBetween(numbers[at - 1] ?? 0, number));
}

function filledPlaces<B extends Volume>(members: readonly Member<B>[]): Place<B>[] {
  const places = new Map<string, Place<B>>();
  const put = (book: B, key: string, empty: Place<B>): void => {
    if (!places.has(key)) places.set(key, empty);
    places.get(key)?.books.push(book);
  };
  for (const { book, place } of members) {
    const span = readNumber(place.number);
    const numbers = span ? wholeNumbers(span.from, span.to) : [];
    for (const number of numbers) put(book, String(number), countedPlace(number, number));
    if (numbers.length > 0) continue;
    const label = span ? spanLabel(span) : (place.number ?? '');
    put(book, label ? numberOrder(label) : book.id, { label, span: null, books: [] });
  }
  return [...places.values()];
}

/** A series in order, with its gaps. It ends at the last number that the reader's books show. */
export function placesOf<B extends Volume>(members: readonly Member<B>[]): Place<B>[] {
  const filled = filledPlaces(sortedByText(members, ({ book }) => book.title));
  const orderOf = ({ span, label }: Place<B>): string =>
    numberOrder(span ? String(span.from) : label);
  return sortedByText([...filled, ...gapsAmong(filled)], orderOf);
}

/** The nearest other books on either side, each at its place. Only numbers give an order. */
export function neighboursOf<B extends Volume>(
  places: readonly Place<B>[],
  bookId: string,
): { before?: Place<B>; after?: Place<B> } {
  const numbered = places.filter(({ label, books }) => books.length > 0 && readNumber(label));
  const holdsIt = ({ books }: Place<B>): boolean => books.some(({ id }) => id === bookId);
  const [first, last] = [numbered.findIndex(holdsIt), numbered.findLastIndex(holdsIt)];
  return first < 0 ? {} : { before: numbered[first - 1], after: numbered[last + 1] };
}

/** "1", "2", "4–9": three or more in a row are joined. */
export function numberRuns(places: readonly Place<unknown>[]): string[] {
  const runs: Span[] = [];
  const others: Span[] = [];
  for (const { span, label } of places) {
    const [last, numbers] = [runs.at(-1), span ?? readNumber(label)];
    if (span && last?.to === span.from - 1) last.to = span.to;
    else if (numbers) (span ? runs : others).push({ ...numbers });
  }
  return runs
    .flatMap((run) =>
      run.to === run.from + 1 ? [run.from, run.to].map((one) => ({ from: one, to: one })) : run,
    )
    .concat(others)
    .sort((a, b) => a.from - b.from)
    .map(spanLabel);
}
