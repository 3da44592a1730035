import type { ContributorRole, Format, SeriesPlace } from '#models/book/book';
import { parseIsbn } from '#models/book/isbn';
import { formatOfBinding } from '#models/book/words/binding';
import type { EditionFields } from '#models/lookup/edition';
import { inDigits } from '#models/series/volumes';
import { naturalName } from '#models/text/same-person';
import type { MarcField } from './sru-reply';

// How cataloguers write, whichever format holds it.

/** A record's facts, before they are fitted to a book's limits. */
export interface Description extends Omit<EditionFields, 'isbn13' | 'sourceRef'> {
  id: string;
  isbns: { isbn13: string; format?: Format }[];
}

export interface Person {
  name: string;
  role: ContributorRole | 'author' | undefined;
}

/** The mark that leads to the next part of a description. */
const LEADING_ON = /\s*[/:;=,]$/;
/** Neither an ellipsis, nor the stop of an initial or a common abbreviation. */
const CLOSING_STOP = /(?<!\.|(?<!\p{L})(?:\p{L}|Verl|Jr|Inc|Co))\.$/u;
const GENRE_ONLY = /^(?:(?:ein )?(?:kriminal)?roman|krimi|thriller|novela)$/i;
const PAGES = /(\d+)\]?(?:[,-] ?\[\d+\])? ?(?:ungezählte )?(?:Seiten|S\b|p\b|pages|p[aá]g)/;
const SEVERAL_VOLUMES = /^(?:[2-9]|\d\d) (?:v\b|vol|Bd|Bände)/;

export function bare(text: string): string {
  const words = text.replace(LEADING_ON, '').replace(CLOSING_STOP, '');
  // Brackets hold what the cataloguer knew, but did not find on the title page.
  return words.replace(/^\[([^[\]]*)\]$/, '$1');
}

export function yearIn(text: string): number | null {
  return Number(/(?<!\d)\d{4}(?!\d)/.exec(text)?.[0]) || null;
}

export function pagesIn(extent: string): number | null {
  return SEVERAL_VOLUMES.test(extent) ? null : Number(PAGES.exec(extent)?.[1]) || null;
}

/** An old record has the binding in brackets after the number, and a price may follow a colon. */
export function isbnOf(number: string, remarks: string[] = []): Description['isbns'] {
  const [, digits = '', rest = ''] = /^([\dX-]*)(.*)/is.exec(number) ?? [];
  const isbn13 = parseIsbn(digits);
  if (!isbn13 || !/^97[89]/.test(isbn13)) return [];
  const words = [rest, ...remarks].flatMap((remark) => remark.split(/[:;,()]/));
  return [{ isbn13, format: words.map(formatOfBinding).find(Boolean) }];
}

export function placeOf(name: string, volume: string): SeriesPlace[] {
  const number = inDigits(bare(volume));
  return name ? [{ name: bare(name), ...(/[\p{L}\d]/u.test(number) && { number }) }] : [];
}

/** A part with a title of its own is that book, in a series with the name of the whole. */
export function titleOf(
  field: MarcField | undefined,
  codes: { subtitle: string; partNumber: string; partTitle: string },
): Pick<Description, 'title' | 'subtitle'> & { series: SeriesPlace[] } {
  if (!field) return { title: '', subtitle: null, series: [] };
  const [whole, number] = [bare(field.first('a')), field.first(codes.partNumber)];
  const partAt = field.subfields.findLastIndex(({ code }) => code === codes.partTitle);
  const subtitle = field.subfields
    .filter(({ code }, at) => code === codes.subtitle && at > partAt)
    .flatMap(({ text }) => text.split(/ [:;] /).map(bare))
    .filter((phrase) => !GENRE_ONLY.test(phrase))
    .join(': ');
  const part = field.subfields[partAt];
  if (part) return { title: bare(part.text), subtitle, series: placeOf(whole, number) };
  const title = /[\p{L}\d]/u.test(number) ? `${whole}, ${bare(number)}` : whole;
  return { title, subtitle, series: [] };
}

/** Takes names as "Surname, Given". A book that has only editors is known by them. */
export function peopleOf(named: Person[]): Pick<Description, 'authors' | 'contributors'> {
  const people = named.map(({ name, role }) => ({ name: naturalName(bare(name)), role }));
  const leading = people.some(({ role }) => role === 'author') ? 'author' : 'editor';
  return {
    authors: people.filter(({ role }) => role === leading).map(({ name }) => name),
    contributors: people.flatMap(({ name, role }) =>
      role && role !== 'author' && role !== leading ? { name, role } : [],
    ),
  };
}
