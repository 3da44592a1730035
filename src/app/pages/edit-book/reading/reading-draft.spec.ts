import '@angular/compiler';
import { Injector, runInInjectionContext } from '@angular/core';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ALL_STATUSES, BLANK_BOOK, READING_STATUSES } from '#models/book/book';
import { ReadingQuestions } from '#shared/book/reading-questions';
import { ReadingTexts } from '#shared/book/reading-texts';
import { Language } from '#services/settings/language';
import { Dialogs } from '#shared/dialogs/dialogs';
import { createBookForm, toFormValue } from '../book-form';
import { ReadingDraft } from './reading-draft';

// These two need a browser.
vi.mock('#shared/dialogs/dialogs', () => ({ Dialogs: vi.fn() }));
vi.mock('#services/settings/language', () => ({ Language: vi.fn() }));

const noon = (day) => `${day}T12:00:00.000Z`;
const READ = {
  readingStatus: 'read',
  startedAt: noon('2024-01-02'),
  finishedAt: noon('2024-02-03'),
};
const [MARCH, APRIL] = [noon('2026-03-01'), noon('2026-04-01')];

beforeEach(() => vi.setSystemTime(noon('2026-05-05')));
afterEach(() => vi.useRealTimers());

/** The real form and questions. `agreed` holds each question that gave dates up, as it was worded. */
function openForm(stored) {
  const reader = { answer: null, agreed: [] };
  const dialogs = {
    choose: async (_, { key, params }, [first, second]) => {
      if (key === 'readings.takeUpMessage') {
        if (reader.answer === 'readings.same') reader.agreed.push(params.facts);
        return { 'readings.same': first, 'readings.new': second }[reader.answer] ?? null;
      }
      if (reader.answer === 'readings.same' && key === 'readings.newOrCleared')
        reader.agreed.push(params.end);
      return reader.answer;
    },
    confirm: async ({ message }) => reader.agreed.push(message.params.dates) > 0,
  };
  const injector = Injector.create({
    providers: [
      { provide: Dialogs, useValue: dialogs },
      { provide: Language, useValue: { day: (time) => `<${time}>`, text: JSON.stringify } },
      { provide: ReadingTexts, useFactory: () => new ReadingTexts() },
    ],
  });
  const book = { ...BLANK_BOOK, title: 'A', ...stored };
  const form = createBookForm();
  const draft = new ReadingDraft(
    form,
    runInInjectionContext(injector, () => new ReadingQuestions()),
  );
  draft.start(book);
  form.setValue(toFormValue(book, []));
  const tap = (status, answer = null) => {
    reader.answer = answer;
    return draft.setStatus(status);
  };
  return { form, draft, tap, agreed: reader.agreed };
}

it('keeps both readings when a new one gets its dates and is then marked Read', async () => {
  const { draft, tap } = openForm(READ);
  await tap('reading', 'readings.new');
  draft.type('startedAt', MARCH);
  draft.type('finishedAt', APRIL);
  await tap('read');
  const earlierReadings = [{ startedAt: READ.startedAt, finishedAt: READ.finishedAt }];
  expect(draft.value()).toEqual({ ...READ, startedAt: MARCH, finishedAt: APRIL, earlierReadings });
});

it('refuses a finish before the start, once the status is Read', async () => {
  const { form, draft, tap } = openForm({});
  await tap('reading');
  draft.type('startedAt', APRIL);
  draft.type('finishedAt', MARCH);
  await tap('read');
  expect(form.controls.finishedAt.errors.message.key).toBe('invalid.finishedBeforeStart');
});

it('refuses a start after the book was given up', () => {
  const { form, draft } = openForm({ readingStatus: 'stopped', stoppedAt: '2026-03' });
  draft.type('startedAt', MARCH);
  expect(form.valid).toBe(true);
  draft.type('startedAt', APRIL);
  expect(form.controls.startedAt.errors.message.key).toBe('invalid.startedAfterStop');
});

it('gives an unread book no typed date, and brings it back with the next status', async () => {
  const { draft, tap } = openForm({});
  await tap('read');
  draft.type('finishedAt', MARCH);
  await tap('unread');
  expect(draft.value().finishedAt).toBeNull();
  await tap('read');
  expect(draft.value().finishedAt).toBe(MARCH);
});

const datesOf = ({ startedAt, finishedAt, stoppedAt }) =>
  [startedAt, finishedAt, stoppedAt].filter(Boolean);
const allDatesOf = (book) => [...book.earlierReadings, book].flatMap(datesOf);
/** No two stored dates are equal, so each can be followed. */
const dateIn = (year) => fc.constantFrom(null, noon(`${year}-07-24`), `${year}-05`, `${year}`);
const storedReading = fc
  .record({
    readingStatus: fc.constantFrom(...ALL_STATUSES),
    startedAt: dateIn(2019),
    end: dateIn(2020),
    earlierReadings: fc.subarray(
      [2010, 2012].map((year) => ({ startedAt: null, finishedAt: `${year}` })),
    ),
  })
  .map(({ end, ...book }) =>
    book.readingStatus === 'stopped'
      ? { ...book, finishedAt: null, stoppedAt: end ?? undefined }
      : { ...book, finishedAt: end },
  );
const step = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      status: fc.constantFrom(...READING_STATUSES),
      answer: fc.constantFrom('readings.new', 'readings.same', null),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      key: fc.constantFrom('startedAt', 'finishedAt'),
      time: fc.constantFrom(null, MARCH, APRIL),
    }),
  },
  { weight: 1, arbitrary: fc.record({ removeAt: fc.nat(2) }) },
);

it('lets no stored date go, unless a question named it or the reader edited that very date', () =>
  fc.assert(
    fc.asyncProperty(storedReading, fc.array(step, { maxLength: 10 }), async (stored, steps) => {
      const { draft, tap, agreed } = openForm(stored);
      const edited = [];
      for (const { status, answer, key, time, removeAt } of steps) {
        const shown = draft.value();
        if (status && status !== shown.readingStatus) await tap(status, answer);
        if (key && draft.takesDates() && time !== shown[key]) {
          edited.push(shown[key]);
          draft.type(key, time);
        }
        if (shown.earlierReadings[removeAt]) {
          edited.push(...datesOf(shown.earlierReadings[removeAt]));
          draft.removeEarlier(removeAt);
        }
      }
      await draft.maySave();
      const accounted = [...allDatesOf(draft.value()), ...edited];
      const isAgreed = (date) => agreed.some((question) => question.includes(`<${date}>`));
      expect(
        allDatesOf(stored).filter((date) => !accounted.includes(date) && !isAgreed(date)),
      ).toEqual([]);
    }),
    { numRuns: 1000 },
  ));
