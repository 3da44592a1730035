import { fromSurnameFirst, givenNameFirst, splitAtCommas } from '../cells/names';
import { fromHtml, withLineBreaks } from '../cells/wrappers';
import { type ListApp, unless, without } from './list-app';

/** A book's place in a list: "Winter (#3)". */
const withoutPlaces = (text: string): string => text.replace(/ \(#?\d+\)(?=[,;]|$)/g, '');

/** Apps that follow what a reader reads. */
export const READING_APPS: ListApp[] = [
  {
    name: 'Goodreads',
    marks: [['exclusiveshelf'], ['authorlf', 'myrating']],
    tidy: {
      myreview: fromHtml,
      privatenotes: withLineBreaks,
      ownedcopies: unless(/^0/),
      readdates: (text) => text.replaceAll(',', '..'),
    },
    people: splitAtCommas,
    leavesOwnedOpen: true,
  },
  {
    name: 'StoryGraph',
    marks: [['isbnuid']],
    tidy: {
      review: fromHtml,
      owned: unless(/^no$/i),
      datesread: (text) =>
        text.replaceAll(',', ';').replace(/(\/\d+|\d{4}(?=\s*-\s*(?:\d{4}|;|$)))\s*-/g, '$1..'),
      lastdateread: (text, cell) => (/\d+\D\d+\D\d/.test(cell('datesread')) ? '' : text),
    },
    people: splitAtCommas,
    leavesOwnedOpen: true,
  },
  {
    name: 'Hardcover',
    marks: [['hardcoverbookid']],
    tidy: { lists: (text) => without('Owned')(withoutPlaces(text)) },
    people: splitAtCommas,
  },
  {
    name: 'Babelio',
    marks: [['datedentreedansbabelio'], ['datedentr\ufffdedansbabelio']],
    roles: { datedentreedansbabelio: 'addedAt' },
    tidy: { datedepublication: unless(/^(?:01\/01\/1900|1900-01-01)/) },
    people: (text) => text.split(',').map((name) => fromSurnameFirst(name.trim())),
    writesWindows1252: true,
  },
  {
    name: 'Openreads',
    marks: [['readings', 'deleted']],
    collections: (text) => text.split('|||||'),
    tidy: { readings: (text) => text.replace(/\|([^|;]*)(?:\|[^;]*)?/g, '..$1') },
    isDeleted: (cell) => /^(?:true|wahr|vrai|verdadero|yes|1)$/i.test(cell('deleted')),
  },
  {
    name: 'BookWyrm',
    marks: [['authortext', 'remoteid']],
    roles: {
      shelf: 'status',
      shelfname: 'collections',
      shelfdate: 'addedAt',
      reviewname: 'notes',
      reviewcontent: 'notes',
    },
    tidy: {
      // The reader's own shelf has an id like "cooking-9", and its name in the next column.
      shelf: unless(/-\d+$/),
      shelfname: (text, cell) => (/-\d+$/.test(cell('shelf')) ? text : ''),
      reviewcontent: fromHtml,
    },
    people: splitAtCommas,
  },
  {
    name: 'Reading List',
    marks: [['googlebooksid', 'startedreading']],
    tidy: { lists: withoutPlaces },
    people: (text) => text.split(';').map(givenNameFirst),
    collections: (text) => text.split(';'),
  },
  {
    name: 'Audible',
    marks: [['asin', 'narrators']],
    // Added is a running number. The tags and categories are the shop's.
    roles: { added: null, tags: null, categories: null, rating: null, progress: 'status' },
    tidy: { progress: (text) => (/\d/.test(text) ? 'reading' : text) },
    people: splitAtCommas,
  },
];
