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

const TITLE_CODES = { subtitle: 'e', partNumber: 'h', partTitle: 'i' };
const ROLES = new Map<string, Person['role']>([
  ['070', 'author'],
  ['730', 'translator'],
  ['440', 'illustrator'],
  ['550', 'narrator'],
  ['340', 'editor'],
]);

function inRoles(person: MarcField): Person[] {
  const name = [person.first('a'), person.first('b')].filter(Boolean).join(', ');
  const codes = person.all('4');
  if (codes.length === 0 && person.tag !== '702') return [{ name, role: 'author' }];
  return codes.map((code) => ({ name, role: ROLES.get(code) }));
}

/** As BnF writes it. A publisher's line is in 410, and is not read. */
export function readUnimarc(record: MarcRecord): Description {
  const title = titleOf(record.fields('200')[0], TITLE_CODES);
  const imprint = record
    .fields('214', '210')
    .find(({ tag, secondIndicator }) => tag === '210' || secondIndicator === '0');
  const series = record
    .fields('461')
    .flatMap((field) => placeOf(field.first('t'), field.first('v')));
  return {
    id: record.control('003'),
    isbns: record.fields('010', '073').flatMap((field) => isbnOf(field.first('a'), field.all('b'))),
    ...title,
    ...peopleOf(record.fields('700', '701', '702').flatMap(inRoles)),
    series: series.length > 0 ? series : title.series,
    publisher: bare(imprint?.first('c') ?? ''),
    publishedYear: yearIn(imprint?.first('d') ?? ''),
    language: record.first('101', 'a'),
    pageCount: pagesIn(record.first('215', 'a')),
    description: record.first('330', 'a'),
  };
}
