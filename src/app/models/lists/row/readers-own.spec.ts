import { describe, expect, it } from 'vitest';
import { noon, readText } from '#testing/lists';

const UNDATED = { startedAt: null, finishedAt: null };
const causesOf = ({ remarks }) => remarks.flatMap(({ causes }) => causes.map(({ key }) => key));

describe('Read Count', () => {
  it.each([
    ['read', 1, 0],
    ['read', 3, 2],
    ['read', 0, 0],
    ['currently-reading', 1, 0],
    ['currently-reading', 2, 1],
    ['abandoned', 1, 0],
    ['to-read', 0, 0],
    ['to-read', 1, 1],
  ])('of a book on %s, at %i, gives %i earlier readings', (shelf, count, earlier) => {
    const [book] = readText(`Title,Exclusive Shelf,Read Count\nSalt,${shelf},${count}`).books;
    expect(book.earlierReadings).toEqual(Array(earlier).fill(UNDATED));
  });

  it('adds only the readings that read_dates lacks', () => {
    const header = 'Title,Exclusive Shelf,Date Read,Read Count,read_dates';
    const row = 'Salt,read,2022/08/14,3,",2019-01-05;2022-08-11,2022-08-14"';
    expect(readText(`${header}\n${row}`).books[0]).toMatchObject({
      startedAt: noon('2022-08-11'),
      finishedAt: noon('2022-08-14'),
      earlierReadings: [UNDATED, { startedAt: null, finishedAt: noon('2019-01-05') }],
    });
  });

  it('costs only itself where it is absurd', () => {
    const { books, preview } = readText('Title,Status,Read Count\nSalt,read,99999999');
    expect([books[0].earlierReadings, causesOf(preview)]).toEqual([[], ['lists.badCell']]);
  });
});

it.each([
  ['Status,Current Page\nreading,212', 'reading', { page: 212 }],
  ['Read,Page Read\nno,40', 'reading', { page: 40 }],
  ['Status,Progress\nDNF,35%', 'stopped', { percent: 35 }],
  ['Status,Progress\nreading,35', 'reading', undefined],
  ['Status,Current Page\nread,212', 'read', undefined],
  ['Read,Current Page\nno,0', 'unread', undefined],
])('reads the progress in %j', (text, readingStatus, progress) => {
  const [book] = readText(`Title,${text.replace('\n', '\nSalt,')}`).books;
  expect([book.readingStatus, book.progress]).toEqual([readingStatus, progress]);
});

describe('a price', () => {
  it.each([
    ['Purchase Price\n12.990000', 12.99, 'CHF', true],
    ['Preis\n12,50 €', 12.5, 'EUR', false],
    ['Preis in €\n1.200', 1200, 'EUR', false],
    ['Price (GBP)\n7.99', 7.99, 'GBP', false],
    ['Prix;Devise\n9;usd', 9, 'USD', false],
  ])('in %j is %d %s', (text, amount, currency, isAsked) => {
    const { books, preview } = readText(`Title;${text.replace('\n', '\nSalt;')}`, {
      currency: 'CHF',
    });
    expect([books[0].price, preview.currency.isOpen]).toEqual([{ amount, currency }, isAsked]);
  });

  it.each([
    ['List Price\n12.99', []],
    ['Purchase Price\n0.00', []],
    ['Price\ngift', ['lists.badCell']],
    ['Price;Currency\n5;shells', ['lists.badCell']],
  ])('is not taken from %j', (text, causes) => {
    const { books, preview } = readText(`Title;${text.replace('\n', '\nSalt;')}`);
    expect([books[0].price, causesOf(preview)]).toEqual([undefined, causes]);
  });
});

describe('a loan', () => {
  it('comes from CLZ Books, with a due day that is still to come', () => {
    const header = 'Title,Loaned To,Loan Date,Due Date,Purchase Date';
    const [book] = readText(`${header}\nSalt,Anna,03/04/2021,12/31/2090,01/02/2020`).books;
    expect(book).toMatchObject({
      acquiredAt: noon('2020-01-02'),
      loans: [
        { direction: 'lent', person: 'Anna', since: noon('2021-03-04'), due: noon('2090-12-31') },
      ],
    });
  });

  it('from BookBuddy may lack its days, and a borrowed book is not owned', () => {
    const { books, preview } =
      readText(`Title,Loaned To,Borrowed From,Date Borrowed,Returned from Borrow
Salt,Anna,,,0
Tide,,Ben,2021-03-04,0
Reef,,Cy,2021-03-04,1`);
    expect(books.slice(0, 2).map(({ owned }) => owned)).toEqual([true, false]);
    expect(books.map(({ loans }) => loans?.[0].person)).toEqual(['Anna', 'Ben', undefined]);
    expect(causesOf(preview)).toEqual(['lists.loanUndated', 'lists.loanOver']);
  });
});
