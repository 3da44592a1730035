import fc from 'fast-check';
import { BOOK_LIMITS, CONTRIBUTOR_ROLES, FORMATS } from '#models/book/book';
import { isMonthOrYear, localDay, timeOnDay } from '#models/book/reading-dates';
import { encodingOf } from '#models/lists/file/list-file';
import { readList } from '#models/lists/list-reader';
import { anyBook } from './arbitraries';

export const noon = timeOnDay;

/** Takes text or bytes. Each of `books` has its fields beside its collections. */
export function readText(content, choices = {}, library = []) {
  const bytes = Buffer.from(content);
  const encoding = choices.encoding ?? encodingOf(new TextDecoder().decode(bytes));
  const text = new TextDecoder(encoding).decode(bytes);
  const { books: listed, preview } = readList(text, { ...choices, encoding }, library);
  return { listed, preview, books: listed.map(({ fields, ...rest }) => ({ ...fields, ...rest })) };
}

export const GOODREADS = `Book Id,Title,Author,Author l-f,Additional Authors,ISBN13,My Rating,Binding,Date Read,Date Added,Bookshelves,Exclusive Shelf,My Review,Private Notes,Owned Copies
1,Sea Glass,Ana Ruiz,"Ruiz, Ana","Mira Kel, Jo Lind, Jr.","=""9780306406157""",4,Paperback,2020/10/25,2020/10/21,"sea, club",read,Fine &amp; slow.<br/>Twice.,A gift,0
2,"Tide (Coast, #2)",Mira Kel,"Kel, Mira",,"=""9791032305690""",0,,,2021/01/05,to-read,to-read,,,0
3,Der Leuchtturmwärter,Jo Lind,"Lind, Jo",,"=""""",5,,2018/01/15,2017/12/24,currently-reading,currently-reading,,,0
4,Reef,Jo Lind,"Lind, Jo",,9.78053E+12,0,,,2022/02/02,abandoned,abandoned,,,0
5,,Nobody,,,,0,,,,,read,,,0
`;

const risky = fc.constantFrom(
  '=1+1',
  "'=1",
  "'Salem",
  '-',
  '@a;',
  ';b',
  '+1,5',
  'n/a',
  'read',
  'DNF',
  'Total',
  'Kel, Mira',
);

/** A description is stored with the white space around it. */
const edge = fc.constantFrom('', ' ', '  ', '\t', '\n', '\u00a0');

const rough = fc.constantFrom('2019', '2019-05', noon('2020-02-29'));
const some = (item, maxLength = 2) => fc.array(item, { minLength: 1, maxLength });
const name = fc.oneof(risky, fc.constantFrom('Jo (editor)', 'Ember (#2)', 'Standalone', 'A|B'));
const number = fc.oneof(risky, fc.constantFrom('3', '0.5', '1-3', '8.0', 'Vol. 2', '2 (#3)'));

const day = fc.constantFrom(noon('2020-02-29'), noon('2021-11-03'), noon('2090-01-02'));
const withIds = (item) =>
  fc.uniqueArray(item, { minLength: 1, maxLength: 3, selector: ({ id }) => id });
const quote = fc.record(
  {
    id: fc.uuid(),
    text: fc
      .tuple(edge, fc.oneof(risky, fc.constantFrom('So (p. 3, 2020-01-01)', 'One\n\ntwo;')), edge)
      .map((parts) => parts.join('')),
    page: fc.nat(BOOK_LIMITS.pageCount),
    addedAt: day,
  },
  { requiredKeys: ['id', 'text', 'addedAt'] },
);
const loan = fc.record(
  {
    id: fc.uuid(),
    direction: fc.constantFrom('lent', 'borrowed'),
    person: fc.oneof(name, fc.constantFrom('No', 'Jo (lent 2020-01-01..)')),
    since: day,
    due: day,
    returnedAt: day,
  },
  { requiredKeys: ['id', 'direction', 'person', 'since'] },
);
const returnedFirst = (a, b) => Number(!a.returnedAt) - Number(!b.returnedAt);

export const anyListedBooks = fc.array(
  fc
    .tuple(
      anyBook,
      fc.record(
        {
          title: fc.oneof(risky, fc.constant('Tide (Coast, #2)')),
          authors: fc.array(name, { maxLength: 3 }),
          description: fc.tuple(edge, risky, edge).map((parts) => parts.join('')),
          contributors: some(fc.record({ name, role: fc.constantFrom(...CONTRIBUTOR_ROLES) })),
          series: some(fc.record({ name, number }, { requiredKeys: ['name'] }), BOOK_LIMITS.series),
          format: fc.constantFrom(...FORMATS),
          minutes: fc.integer({ min: 1, max: BOOK_LIMITS.minutes }),
          originalYear: fc.integer({ min: -9999, max: 9999 }).filter(Boolean),
          readingStatus: fc.constant('stopped'),
          startedAt: rough,
          stoppedAt: rough,
          earlierReadings: some(
            fc.oneof(
              fc.record({ startedAt: rough, finishedAt: fc.constant(null), stoppedAt: rough }),
              fc.constant({ startedAt: null, finishedAt: null }),
            ),
          ),
          progress: fc.oneof(
            fc.record({ page: fc.constantFrom(0, 212, 1200) }),
            fc.record({ percent: fc.constantFrom(0, 37.5, 100) }),
          ),
          quotes: withIds(quote),
          loans: withIds(loan).map((loans) => loans.toSorted(returnedFirst)),
          price: fc.record({
            amount: fc.constantFrom(0, 12.5, 1.234, 1234, 999_999.99),
            currency: fc.constantFrom('EUR', 'JPY', 'KWD', 'ZZZ'),
          }),
          acquiredAt: rough,
          notes: risky.map((text) => ` ${text}\n`),
        },
        { requiredKeys: [] },
      ),
      fc.uniqueArray(risky, { maxLength: 3 }),
    )
    .map(([book, fields, collections]) => ({ ...book, ...fields, collections })),
  { minLength: 1, maxLength: 8 },
);

const dayOf = (time) => (isMonthOrYear(time) ? time : localDay(time));

/** All but what only a backup holds: ids, covers, the source and the time of day. */
export function exportedFields(book) {
  const omitted = ['id', 'updatedAt', 'mainCoverId', 'sourceRef'];
  const replacer = (key, value) =>
    omitted.includes(key)
      ? undefined
      : /At$|^since$|^due$/.test(key) && value
        ? dayOf(value)
        : value;
  return JSON.parse(JSON.stringify(book, replacer));
}

export async function chooseList(app, content, name = 'books.csv') {
  if (!app.page.url().endsWith('/import')) await app.page.goto('/import');
  await app.screen
    .locator('input[type=file]')
    .setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export const addButton = (app) => app.screen.locator('.foot').getByRole('button');

export async function importList(app, content) {
  await chooseList(app, content);
  await addButton(app).click();
  await app.button('Undo').waitFor();
}

/** The books of a backup, each with the names of its collections. */
export function booksOf({ books, collections, bookCollections }) {
  const namesOf = ({ id }) =>
    collections
      .filter((one) =>
        bookCollections.some((link) => link.bookId === id && link.collectionId === one.id),
      )
      .map(({ name }) => name)
      .sort();
  return books.map((book) => ({ ...book, collections: namesOf(book) }));
}

export async function openHandOver(
  app,
  menu = 'More for these books',
  item = 'Export these books',
) {
  await app.button(menu).click();
  await app.page.locator('ion-action-sheet').getByRole('button', { name: item }).click();
  await app.screen.getByRole('radio').first().waitFor();
}
