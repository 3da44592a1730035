import { keyOf } from '../cells/keys';
import { givenNameFirst, personRole, splitAtCommas } from '../cells/names';
import { fromHtml, withoutTags } from '../cells/wrappers';
import { type CellOf, type ListApp, unless, without } from './list-app';

const turnedAt = (separator: string) => (text: string) => text.split(separator).map(givenNameFirst);
const lines = (text: string): string => fromHtml(text.replaceAll('[return]', '\n'));
const escapedLines = (text: string): string => withoutTags(text.replace(/(?:\\r)?\\n/g, '\n'));
const isIn = (cell: CellOf, name: string): boolean =>
  cell('collections')
    .split(',')
    .some((other) => keyOf(other) === keyOf(name));

/** LibraryThing keeps the roles in a list of their own. Writers of prefaces are left out. */
function withRoles(names: string, roleList: string): string {
  const roles = roleList.split('|');
  const people = names.split('|').flatMap((name, at) => {
    const role = roles[at] ? personRole(roles[at]) : 'author';
    return role && role !== 'other' ? `${givenNameFirst(name)} (${role})` : [];
  });
  return people.join('|');
}

/** Apps that list what a reader has. */
export const CATALOG_APPS: ListApp[] = [
  {
    name: 'LibraryThing',
    marks: [['primaryauthor', 'publication']],
    roles: {
      secondaryauthor: 'authors',
      publication: 'publisher',
      date: 'year',
      summary: null,
      barcode: null,
      isbns: null,
      lendingstatus: 'returnedAt',
    },
    tidy: {
      primaryauthor: givenNameFirst,
      secondaryauthor: (text, cell) => withRoles(text, cell('secondaryauthorroles')),
      publication: (text) =>
        text.replace(
          /\s*\((?:\d{4}|date\?|\?)\).*|(?:^|,\s*)(?:Edition:|\[?c?\d{4}|\d+ pages).*/,
          '',
        ),
      date: unless(/^\D*$/),
      lendingstatus: (text) => (/returned|checked in/i.test(text) ? 'yes' : ''),
      review: lines,
      comment: lines,
      privatecomment: lines,
      collections: without('Your library', 'Wishlist', 'Currently reading', 'Read but unowned'),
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
    people: (text) => text.split('|'),
    leavesOwnedOpen: true,
    isUnquoted: true,
  },
  {
    name: 'BookBuddy',
    marks: [['authorlastfirst', 'wishlist'], ['googlevolumeid']],
    roles: { authorlastfirst: null, genre: null, previouslyowned: 'owned' },
    tidy: { previouslyowned: (text) => (text === '1' ? 'no' : '') },
    people: (text) => text.split(' & ').flatMap(splitAtCommas),
    leavesOwnedOpen: true,
  },
  {
    name: 'Calibre',
    marks: [['authorsort'], ['titlesort'], ['pubdate', 'timestamp']],
    roles: { comments: 'description', timestamp: 'addedAt', formats: null },
    tidy: {
      authors: unless(/^(?:Unknown|Unbekannt|Inconnu(?:\(e\))?|Desconocido)$/),
      comments: fromHtml,
      pubdate: unless(/^0?10[01]-/),
      timestamp: unless(/^0?10[01]-/),
      seriesindex: (text, cell) => (cell('series') ? text : ''),
    },
    people: (text) => text.split(' & '),
  },
  {
    name: 'Handy Library',
    marks: [['pageread', 'copyindex']],
    // Its price is the shop's, which it looks up.
    roles: { bookshelf: 'collections', price: null },
    people: turnedAt(';'),
    collections: (text) => text.split(';'),
  },
  {
    name: 'Libib',
    marks: [['creators', 'eanisbn13']],
    roles: {
      itemtype: 'kind',
      firstname: null,
      lastname: null,
      eanisbn13: 'isbn',
      upcisbn10: 'isbn',
      length: 'pages',
    },
    people: splitAtCommas,
    bookKind: 'book',
  },
  {
    name: 'Book Catalogue',
    marks: [['authordetails']],
    roles: { authordetails: 'authors', seriesdetails: 'series', bookshelf: 'collections' },
    tidy: { bookshelf: without('Default'), notes: escapedLines, description: escapedLines },
    people: turnedAt('|'),
  },
  {
    name: 'CLZ Books',
    marks: [['loanedto', 'loandate'], ['collectionstatus']],
    roles: { collectionstatus: 'owned', issue: 'volume', issuenr: 'volume' },
    tidy: {
      collectionstatus: (text) =>
        /collection|sale/i.test(text) && !/not/i.test(text) ? 'yes' : 'no',
    },
    implies: { wishlist: (cell) => (/wish/i.test(cell('collectionstatus')) ? 'yes' : '') },
  },
  {
    name: 'Zotero',
    marks: [
      ['itemtype', 'abstractnote'],
      ['itemtype', 'publicationtitle'],
    ],
    // Pages is an article's range, and Series is a publisher's. The automatic tags are a library's.
    roles: {
      itemtype: 'kind',
      abstractnote: 'description',
      manualtags: 'collections',
      pages: null,
      series: null,
      seriesnumber: null,
      seriestitle: null,
      runningtime: null,
      contributor: null,
      bookauthor: null,
      type: null,
      medium: null,
    },
    people: turnedAt(';'),
    collections: (text) => text.split(';'),
    bookKind: 'book',
  },
];
