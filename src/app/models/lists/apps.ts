import { plainText } from '#models/text/markup';
import { keyOf, type Role } from './columns';
import { OWN_MARKS, splitItems, withoutFormulaGuard } from './list-writer';
import { givenNameFirst, splitAtCommas, splitPeople } from './cells/names';

/** Gives a cell of the same row. Columns are named by their keys, here and below. */
export type CellOf = (column: string) => string;

/** How a list differs from a plain table. */
interface ListApp {
  /** Null for a table from anywhere else. */
  name: string | null;
  /** The app is known by any one of these sets of columns. */
  marks: string[][];
  roles?: Record<string, Role | null>;
  /** Rewrites a column's cells as a plain table would have them. */
  tidy?: Record<string, (text: string, cell: CellOf) => string>;
  /** What a row says in no column of its own. */
  implies?: Partial<Record<Role, (cell: CellOf) => string>>;
  authors?: (text: string) => string[];
  collections?: (text: string) => string[];
  isDeleted?: (cell: CellOf) => boolean;
  /** Few of its readers mark what they own, so an unmarked book may be owned too. */
  leavesOwnedOpen?: true;
  isUnquoted?: true;
  /** Our own export, whose every cell means just what it says. */
  unescape?: (text: string) => string;
}

const LINE_BREAK = /<br\s*\/?>|\n/gi;
const html = (text: string): string => text.split(LINE_BREAK).map(plainText).join('\n');
const unless = (none: RegExp) => (text: string) => (none.test(text) ? '' : text);
const lines = (text: string): string => html(text.replaceAll('[return]', '\n'));
const isIn = (cell: CellOf, name: string): boolean =>
  cell('collections')
    .split(',')
    .some((other) => keyOf(other) === keyOf(name));
const BUILT_IN =
  /(?<=^|,)\s*(?:Your library|Wishlist|Currently reading|Read but unowned)\s*(?=,|$)/gi;
const WRITER = /^(?:|aut(?:h?or|eur).*|co-?author|editor)$/i;

const APPS: ListApp[] = [
  {
    name: 'Book Library',
    marks: [OWN_MARKS.map(keyOf)],
    authors: splitItems,
    collections: splitItems,
    unescape: withoutFormulaGuard,
  },
  {
    name: 'Goodreads',
    marks: [['exclusiveshelf'], ['authorlf', 'myrating']],
    tidy: {
      myreview: html,
      privatenotes: (text) => text.replace(LINE_BREAK, '\n'),
      ownedcopies: unless(/^0/),
    },
    authors: splitAtCommas,
    leavesOwnedOpen: true,
  },
  {
    name: 'StoryGraph',
    marks: [['isbnuid']],
    tidy: {
      review: html,
      owned: unless(/^no$/i),
      datesread: (text) => text.replaceAll(',', ';').replace(/(\/\d+)\s*-/g, '$1..'),
      lastdateread: (text, cell) => (/\d+\D\d+\D\d/.test(cell('datesread')) ? '' : text),
    },
    authors: splitAtCommas,
    leavesOwnedOpen: true,
  },
  {
    name: 'LibraryThing',
    marks: [['primaryauthor', 'publication']],
    roles: { secondaryauthor: 'authors', publication: 'publisher', date: 'year', summary: null },
    tidy: {
      secondaryauthor: (text, cell) => {
        const roles = cell('secondaryauthorroles').split('|');
        return text
          .split('|')
          .filter((_, at) => WRITER.test(roles[at] ?? ''))
          .join('|');
      },
      publication: (text) =>
        text.replace(
          /\s*\((?:\d{4}|date\?|\?)\).*|(?:^|,\s*)(?:Edition:|\[?c?\d{4}|\d+ pages).*/,
          '',
        ),
      date: unless(/^\D*$/),
      review: lines,
      comment: lines,
      privatecomment: lines,
      collections: (text) => text.replace(BUILT_IN, ''),
    },
    implies: {
      owned: (cell) => {
        if (isIn(cell, 'Your library')) return 'yes';
        return isIn(cell, 'Wishlist') || isIn(cell, 'Read but unowned') ? 'no' : '';
      },
      wishlist: (cell) => (isIn(cell, 'Wishlist') ? 'yes' : 'no'),
      status: (cell) =>
        ['Currently reading', 'To read'].find((name) => isIn(cell, name)) ??
        (parseFloat(cell('rating')) > 0 || isIn(cell, 'Read but unowned') ? 'read' : ''),
    },
    authors: (text) => text.split('|').map(givenNameFirst),
    leavesOwnedOpen: true,
    isUnquoted: true,
  },
  {
    name: 'Openreads',
    marks: [['readings', 'deleted']],
    collections: (text) => text.split('|||||'),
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
      shelf: (text, cell) =>
        /-\d+$/.test(text) ? (cell('stoppeddate') && !cell('finishdate') ? 'abandoned' : '') : text,
      shelfname: (text, cell) => (/-\d+$/.test(cell('shelf')) ? text : ''),
      reviewcontent: html,
    },
    authors: splitAtCommas,
  },
  {
    name: 'BookBuddy',
    marks: [['authorlastfirst', 'wishlist'], ['googlevolumeid']],
    roles: { authorlastfirst: null, genre: null, previouslyowned: 'owned' },
    tidy: { previouslyowned: (text) => (text === '1' ? 'no' : '') },
    authors: (text) => text.split(' & ').flatMap(splitAtCommas),
    leavesOwnedOpen: true,
  },
  {
    name: 'Calibre',
    marks: [['authorsort'], ['titlesort'], ['pubdate', 'timestamp']],
    roles: { comments: 'description', timestamp: 'addedAt' },
    tidy: {
      authors: unless(/^(?:Unknown|Unbekannt|Inconnu(?:\(e\))?|Desconocido)$/),
      comments: html,
      pubdate: unless(/^0?10[01]-/),
      timestamp: unless(/^0?10[01]-/),
    },
    authors: (text) => text.split(' & '),
  },
];

export const APP_NAMES = APPS.flatMap(({ name, unescape }) => (name && !unescape ? name : []));

export function appOf(
  header: readonly string[],
): ListApp & Required<Pick<ListApp, 'authors' | 'collections'>> {
  const keys = header.map(keyOf);
  const app = APPS.find(({ marks }) => marks.some((set) => set.every((key) => keys.includes(key))));
  return {
    name: null,
    marks: [],
    authors: splitPeople,
    collections: (text) => text.split(/[,;|\n]/),
    ...app,
  };
}
