import fc from 'fast-check';

const awkward = fc.constantFrom(
  '"',
  '\\',
  '</script>',
  '{{count}}',
  '$&',
  '\u2028',
  '\u0000',
  '😀',
  'É',
  'e\u0301',
  '\n',
  ' ',
  '\ufeff',
);
const text = fc
  .array(fc.oneof(fc.string({ maxLength: 6, unit: 'grapheme' }), awkward), { maxLength: 4 })
  .map((parts) => parts.join(''));
/** Tidied here, and not by the schema under test, which might lose what it should keep. */
const line = text.map((value) => `a${value}z`.replace(/\s+/g, ' ').normalize('NFC'));
const paragraphs = fc.array(line, { minLength: 1, maxLength: 2 }).map((lines) => lines.join('\n'));
const time = fc
  .date({ min: new Date('1990'), max: new Date('2090'), noInvalidDate: true })
  .map((date) => date.toISOString());

/** Any book that version 1 could have stored. */
export const anyStoredBook = fc.record({
  id: fc.uuid(),
  title: fc.oneof(line, fc.constantFrom('The End', 'End', 'Die Welle', 'Saga 2', 'Saga 10')),
  subtitle: fc.option(line),
  authors: fc.array(fc.oneof(line, fc.constant('Ana Ruiz')), { maxLength: 3 }),
  isbn13: fc.constantFrom(null, '9780306406157', '9791032305690'),
  publisher: fc.option(line),
  publishedYear: fc.option(fc.integer({ min: 1998, max: 2001 })),
  language: fc.constantFrom(null, 'de', 'en', 'ja'),
  pageCount: fc.option(fc.integer({ min: 1, max: 99_999 })),
  description: fc.option(paragraphs),
  owned: fc.boolean(),
  wishlist: fc.boolean(),
  readingStatus: fc.constantFrom('unread', 'reading', 'read'),
  rating: fc.option(fc.integer({ min: 0, max: 10 }).map((halves) => halves / 2)),
  shelfLocation: fc.option(line),
  notes: fc.option(paragraphs),
  mainCoverId: fc.constant(null),
  sourceRef: fc.option(line),
  startedAt: fc.option(time),
  finishedAt: fc.option(time),
  createdAt: time,
  updatedAt: time,
});

export const anyBook = fc
  .tuple(
    anyStoredBook,
    fc.array(fc.record({ startedAt: fc.option(time), finishedAt: time }), { maxLength: 2 }),
  )
  .map(([book, earlierReadings]) => ({ ...book, earlierReadings }));

export const anyBooks = fc.uniqueArray(anyBook, { selector: (book) => book.id, maxLength: 12 });

const some = (item, options) => fc.uniqueArray(item, { minLength: 1, maxLength: 2, ...options });
const withIds = (item) => some(item, { selector: ({ id }) => id });
const roughTime = fc.oneof(time, fc.constantFrom('2019', '2019-05'));

/** What version 6 added to a book. */
export const anyOptionalFields = fc.record(
  {
    readingStatus: fc.constant('stopped'),
    stoppedAt: roughTime,
    series: some(
      fc.record({ name: line, number: fc.constantFrom('0.5', '1-3') }, { requiredKeys: ['name'] }),
    ),
    format: fc.constantFrom('hardcover', 'paperback', 'ebook', 'audiobook'),
    minutes: fc.integer({ min: 1, max: 9999 }),
    contributors: some(fc.record({ name: line, role: fc.constantFrom('translator', 'editor') })),
    originalYear: fc.integer({ min: -800, max: 2026 }),
    progress: fc.oneof(fc.record({ page: fc.nat(900) }), fc.record({ percent: fc.nat(100) })),
    quotes: withIds(fc.record({ id: fc.uuid(), text: paragraphs, addedAt: time })),
    loans: withIds(
      fc.record({
        id: fc.uuid(),
        direction: fc.constantFrom('lent', 'borrowed'),
        person: line,
        since: time,
        due: time,
      }),
    ),
    price: fc.record({
      amount: fc.nat(9999).map((cents) => cents / 100),
      currency: fc.constant('EUR'),
    }),
    acquiredAt: roughTime,
  },
  { requiredKeys: [] },
);
