import { Problem } from '#models/failures/problem';
import { tidyLine } from '#models/text/text';
import { BOOK_LIMITS, type BookFields, type SeriesPlace } from './book';
import { checked, line } from './field-rules';

export type NamesPart = Pick<BookFields, 'authors' | 'publisher' | 'series'>;

interface Naming {
  name: string;
  /** Whether a book's own name is a spelling of the one to rename, or of the series to join. */
  isMeant: (name: string) => boolean;
}

/** Renames an author, a publisher or a series, or puts books into a series. */
export interface NameChange extends Naming {
  action: keyof typeof ACTIONS;
}

function renameAuthor({ authors }: NamesPart, { name, isMeant }: Naming): Partial<NamesPart> {
  const renamed = authors.map((author) => (isMeant(author) ? name : author));
  return { authors: renamed.filter((one, at) => one !== name || renamed.indexOf(name) === at) };
}

function renamePublisher({ publisher }: NamesPart, { name, isMeant }: Naming): Partial<NamesPart> {
  return { publisher: publisher && isMeant(publisher) ? name : publisher };
}

/** A book that was in both of two merged series is in it once, unless it had two numbers. */
function renameSeries({ series }: NamesPart, { name, isMeant }: Naming): Partial<NamesPart> {
  const renamed = series?.map((place) => (isMeant(place.name) ? { ...place, name } : place));
  const merged = renamed?.filter((place) => place.name === name) ?? [];
  const saysNothingNew = (place: SeriesPlace): boolean =>
    merged.some((other) => other.number && !place.number) ||
    merged.find((other) => other.number === place.number) !== place;
  return { series: renamed?.filter((place) => place.name !== name || !saysNothingNew(place)) };
}

/** No number is made up, and a book that is in the series already keeps its own. */
function joinSeries({ series = [] }: NamesPart, { name, isMeant }: Naming): Partial<NamesPart> {
  if (series.some((place) => isMeant(place.name))) return { series };
  const limit = BOOK_LIMITS.series;
  if (series.length >= limit) throw new Problem('bulk.tooManySeries', { limit });
  return { series: [...series, { name }] };
}

const ACTIONS = {
  renameAuthor: { apply: renameAuthor, limit: BOOK_LIMITS.author },
  renamePublisher: { apply: renamePublisher, limit: BOOK_LIMITS.publisher },
  renameSeries: { apply: renameSeries, limit: BOOK_LIMITS.seriesName },
  joinSeries: { apply: joinSeries, limit: BOOK_LIMITS.seriesName },
};

/** Throws if the name is blank or too long. */
export function checkNameChange(change: NameChange): NameChange {
  if (!tidyLine(change.name)) throw new Problem('invalid.nameRequired');
  return { ...change, name: checked(line(ACTIONS[change.action].limit), change.name) };
}

/** Holds only the field that the change is about. */
export function namesAfter(before: NamesPart, change: NameChange): Partial<NamesPart> {
  return ACTIONS[change.action].apply(before, change);
}
