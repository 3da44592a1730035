import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyBook } from '#testing/arbitraries';
import { book, TIME, uuid } from '#testing/records';
import { BookDescriber } from './book-lines';
import { CatalogueWriter } from './catalogue-writer';
import { ListWriter } from './list-writer';
import { MessageWriter } from './message-writer';
import { PRIVATE_PARTS } from './writer';

const wording = {
  locale: 'en',
  text: (message) => (message.key ? Object.values(message.params).join(' / ') : message),
};
const layout = { title: 'Mine', remarks: [], hasCovers: true, hasProse: true };
const WRITERS = {
  table: (parts) => new ListWriter('en', parts),
  message: (parts) => new MessageWriter(new BookDescriber(wording, parts), 'Mine'),
  catalogue: (parts) => new CatalogueWriter(new BookDescriber(wording, parts), wording, layout),
};

function write(form, books, parts) {
  const writer = WRITERS[form](parts);
  const listed = books.map((one) => ({ ...one, collections: [] }));
  return writer.header() + writer.rows(listed) + writer.footer();
}

const loan = { id: uuid(1), direction: 'lent', person: 'Anna', since: TIME };
const SALT = book(1, {
  title: 'Salt',
  authors: ['Ana Ruiz'],
  series: [{ name: 'Coast', number: '2' }],
  isbn13: '9780306406157',
  notes: 'Secret',
  quotes: [{ id: uuid(1), text: 'Tidal', addedAt: TIME }],
  price: { amount: 77.25, currency: 'EUR' },
  shelfLocation: 'Cellar',
  loans: [{ ...loan, id: uuid(2), person: 'Annabel', returnedAt: TIME }, loan],
});
const SECRETS = {
  notes: 'Secret',
  quotes: 'Tidal',
  prices: '77.25',
  shelves: 'Cellar',
  loans: 'Anna',
};

it.each(Object.keys(WRITERS))('the %s holds just the private parts that were ticked', (form) => {
  fc.assert(
    fc.property(fc.subarray([...PRIVATE_PARTS]), (parts) => {
      const text = write(form, [SALT], parts);
      expect(PRIVATE_PARTS.filter((part) => text.includes(SECRETS[part]))).toEqual(parts);
    }),
  );
});

it('a message has the title, author, series and ISBN', () => {
  expect(write('message', [SALT, book(2)], [])).toBe(
    'Mine\n\nSalt – Ana Ruiz\nCoast #2\nISBN 9780306406157\n\nBook 2\n',
  );
});

it('the totals keep the currencies apart, and count the books without a price', () => {
  const books = [SALT, SALT, book(2, { price: { amount: 3, currency: 'GBP' } }), book(3)];
  expect(write('message', books, ['prices'])).toMatch(/\n€154\.50 \/ 2\n£3\.00 \/ 1\n1\n$/);
});

it('no text of a book becomes a tag of the catalogue', () => {
  const markup = '"><img src=x onerror=alert(1)></style><!--';
  const fields = {
    subtitle: markup,
    shelfLocation: markup,
    series: [{ name: markup, number: markup }],
    quotes: [{ text: markup }],
    loans: [{ ...loan, person: markup }],
  };
  fc.assert(
    fc.property(anyBook, (one) => {
      const rows = WRITERS.catalogue(PRIVATE_PARTS).rows([{ ...one, ...fields }]);
      const own = /<\/?(?:article|div|span|p|h2|blockquote)(?: class="\w+")?(?: dir="auto")?>/g;
      expect(rows.replace(own, '')).not.toMatch(/[<>"]/);
    }),
  );
});
