import type { SeriesPlace } from '#models/book/book';
import { roleOfWord } from '#models/book/words/contributor-role';
import { fold } from '#models/text/text';
import {
  bare,
  type Description,
  isbnOf,
  pagesIn,
  peopleOf,
  type Person,
  placeOf,
  titleOf,
  yearIn,
} from './catalogue-words';
import type { MarcField, MarcRecord } from './sru-reply';

const TITLE_CODES = { subtitle: 'b', partNumber: 'n', partTitle: 'p' };
const ROLES = new Map<string, Person['role']>([
  ['aut', 'author'],
  ['trl', 'translator'],
  ['ill', 'illustrator'],
  ['nrt', 'narrator'],
  ['edt', 'editor'],
]);
const AUTHOR = /^(?:verfasser|autor)/i;
/** A publisher's line counts on into the thousands. */
const LONGEST_SERIES = 50;
const LINE_WORD = /taschenb|bibliot|edition|reihe|coleccion|bolsillo|clasicos|klassiker/;
const ARTICLE = /^(?:der|die|das|und|del|las|los)$/;

function rolesOf(person: MarcField, record: MarcRecord): Person['role'][] {
  const [codes, words] = [person.all('4'), person.all('e')];
  if (codes.length > 0) return codes.map((code) => ROLES.get(code));
  if (words.length > 0)
    return words.map((word) => (AUTHOR.test(word) ? 'author' : roleOfWord(word)));
  // Old records give no roles, but the title page names the authors before a semicolon.
  const [byline = ''] = record.first('245', 'c').split(';');
  const [surname = ''] = person.first('a').split(',');
  return person.tag === '100' || fold(byline).includes(fold(surname)) ? ['author'] : [];
}

function peopleIn(record: MarcRecord): Person[] {
  // One with a title names a work.
  const people = record.fields('100', '700').filter((field) => !field.first('t'));
  return people.flatMap((person) =>
    rolesOf(person, record).map((role) => ({ name: person.first('a'), role })),
  );
}

function isPublishersLine({ name, number }: SeriesPlace, publisher: string): boolean {
  const publisherWords = fold(publisher).split(' ');
  const isLikePublisher = fold(name)
    .split(' ')
    .some((word) => word.length > 2 && !ARTICLE.test(word) && publisherWords.includes(word));
  return !(Number(number) <= LONGEST_SERIES) || isLikePublisher || LINE_WORD.test(fold(name));
}

/** The surest statement of a series that the record has. */
function seriesOf(record: MarcRecord, ofTitle: SeriesPlace[], publisher: string): SeriesPlace[] {
  const placesIn = (tag: string, code: string): SeriesPlace[] =>
    record.fields(tag).flatMap((field) => placeOf(field.first(code), field.first('v')));
  const stated = ['490', '830'].map((tag) =>
    placesIn(tag, 'a').filter((place) => !isPublishersLine(place, publisher)),
  );
  return [placesIn('800', 't'), ofTitle, ...stated].find(({ length }) => length > 0) ?? [];
}

/** As DNB and BNE write it. */
export function readMarc21(record: MarcRecord): Description {
  const title = titleOf(record.fields('245')[0], TITLE_CODES);
  const imprint = record
    .fields('264', '260')
    .find(({ tag, secondIndicator }) => tag === '260' || secondIndicator === '1');
  const publisher = bare(imprint?.first('b') ?? '');
  const coded = record.control('008');
  return {
    id: record.control('001'),
    isbns: record
      .fields('020')
      .flatMap((field) => isbnOf(field.first('a'), [...field.all('q'), ...field.all('c')])),
    ...title,
    ...peopleOf(peopleIn(record)),
    series: seriesOf(record, title.series, publisher),
    publisher,
    publishedYear: yearIn(imprint?.first('c') ?? '') ?? yearIn(coded.slice(7, 11)),
    language: record.first('041', 'a') || coded.slice(35, 38),
    pageCount: pagesIn(record.first('300', 'a')),
    description: record.first('520', 'a'),
    format: record.control('007').startsWith('cr') ? 'ebook' : undefined,
  };
}
