import { isOnlyWished } from '#models/book/book';
import type { Place, Volume } from './places';
import { readNumber } from './series-number';

/** How far the reader is with a series. */
export interface Standing<B> {
  /** The counted places that hold more than a wish. */
  have: number;
  /** All counted places. The series itself may be longer. */
  known: number;
  missing: Place<B>[];
  wished: Place<B>[];
  isBeingRead: boolean;
  /** Begun, and with something left to read. */
  isUnderWay: boolean;
  nextToRead?: Place<B>;
  nextToGet?: Place<B>;
}

const isGap = ({ books }: Place<Volume>): boolean => books.length === 0;
const isWished = (place: Place<Volume>): boolean =>
  !isGap(place) && place.books.every(isOnlyWished);
const isBeingRead = ({ books }: Place<Volume>): boolean =>
  books.some(({ status }) => status === 'reading');
const isDone = ({ books }: Place<Volume>): boolean =>
  books.some(({ status }) => status === 'read' || status === 'stopped');

export function isOwned({ books }: Place<Volume>): boolean {
  return books.some(({ owned }) => owned);
}

/** Of several copies, the one to name: that being read, else one that is at hand. */
export function bookAt<B extends Volume>({ books }: Place<B>): B | undefined {
  return (
    books.find(({ status }) => status === 'reading') ?? books.find(({ owned }) => owned) ?? books[0]
  );
}

function countOf(places: Place<Volume>[]): number {
  return places.reduce((sum, { span }) => sum + (span ? span.to - span.from + 1 : 0), 0);
}

/** What comes next is only said of places that a number puts in order. */
export function standingOf<B extends Volume>(places: Place<B>[]): Standing<B> {
  const lastDone = places.findLastIndex((place) => place.span && isDone(place));
  const open = (some: Place<B>[]): Place<B>[] =>
    some.filter((place) => readNumber(place.label) && !isDone(place));
  const [ahead, behind] = [open(places.slice(lastDone + 1)), open(places.slice(0, lastDone + 1))];
  const reading = places.find(isBeingRead);
  // A gap that the reader has passed may well have been read long ago.
  const nextToRead = reading ?? ahead[0] ?? behind.find(isOwned);
  return {
    have: countOf(places.filter((place) => !isGap(place) && !isWished(place))),
    known: countOf(places),
    missing: places.filter(isGap),
    wished: places.filter(isWished),
    isBeingRead: Boolean(reading),
    isUnderWay: Boolean(reading ?? (nextToRead && places.some(isDone))),
    nextToRead,
    nextToGet: [...ahead, ...behind.filter(isWished), ...behind].find(
      (place) => !isOwned(place) && !isBeingRead(place),
    ),
  };
}
