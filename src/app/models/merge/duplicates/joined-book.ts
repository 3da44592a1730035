import { BOOK_LIMITS, type BookFields, type Loan, type Quote } from '#models/book/book';
import { isBlank, isSame } from '#models/book/book-change';
import { bookFieldRules } from '#models/book/book-schema';
import { localDay } from '#models/book/reading-dates';
import { Problem } from '#models/failures/problem';
import { whenOf } from '#models/reading/earlier-readings';
import type { Choice, ComparedField } from '../compared-field';
import { earlierThan, type Pool, pooledReadings } from './pooled-readings';

type Field = keyof BookFields;
export type Choices = Partial<Record<string, Choice>>;

const KEPT_FROM_BOTH: Field[] = ['earlierReadings', 'notes', 'quotes', 'loans'];
const OF_A_READING: Field[] = ['readingStatus', 'startedAt', 'finishedAt', 'stoppedAt', 'progress'];
/** The reader never sees these, so there is nothing to ask. */
const UNSEEN: Field[] = ['mainCoverId', 'sourceRef'];
/** Those that hold one book's value or the other's. A new field of the schema is one of them. */
const SINGLE = (Object.keys(bookFieldRules) as Field[]).filter(
  (field) => ![...KEPT_FROM_BOTH, ...OF_A_READING, ...UNSEEN].includes(field),
);

const NOT_BEGUN = { readingStatus: 'unread', startedAt: null, finishedAt: null } as const;

/** The owned copy knows whether the book is still a wish, and the longer list says more. */
function prefersRight(field: Field, left: BookFields, right: BookFields): boolean {
  if (field === 'owned' || field === 'wishlist') return right.owned && !left.owned;
  const [a, b] = [left[field], right[field]];
  return Array.isArray(a) && Array.isArray(b) && b.length > a.length;
}

function fieldRow(name: Field, left: BookFields, right: BookFields): ComparedField {
  const values: ComparedField['values'] = [left[name], right[name]];
  if (values.some(isBlank) || isSame(...values)) return { name, values };
  return { name, values, choice: prefersRight(name, left, right) ? 'right' : 'left' };
}

/** Of two readings, one becomes an earlier one. That in hand stays, or else the later. */
function presentChoice({ present: [left, right] }: Pool): Choice | undefined {
  if (!left || !right || left === right) return undefined;
  const inHand =
    Number(right.readingStatus === 'reading') - Number(left.readingStatus === 'reading');
  return (inHand || whenOf(right) - whenOf(left)) > 0 ? 'right' : 'left';
}

function readingRows(left: BookFields, right: BookFields): ComparedField[] {
  const choice = presentChoice(pooledReadings(left, right));
  const shown = ({ readingStatus, startedAt, finishedAt, stoppedAt }: BookFields): object => ({
    readingStatus,
    startedAt,
    finishedAt,
    stoppedAt,
  });
  const progress = fieldRow('progress', left, right);
  return [
    { name: 'reading', values: [shown(left), shown(right)], choice },
    // A page belongs to its reading, and follows the choice of that.
    choice ? { name: progress.name, values: progress.values } : progress,
  ];
}

/** All that either book has. A row with a choice has two values of which only one can stay. */
export function comparedFields(
  left: BookFields,
  right: BookFields,
  choices: Choices = {},
): ComparedField[] {
  const rows: ComparedField[] = [
    ...SINGLE.map((name) => fieldRow(name, left, right)),
    ...readingRows(left, right),
    ...KEPT_FROM_BOTH.map((name): ComparedField => ({ name, values: [left[name], right[name]] })),
  ];
  return rows
    .filter(({ values }) => !values.every(isBlank))
    .map((row) => ({ ...row, choice: row.choice && (choices[row.name] ?? row.choice) }));
}

function joinedNotes(left: string | null, right: string | null): string | null {
  const holds = (whole: string, part: string): boolean => `\n${whole}\n`.includes(`\n${part}\n`);
  if (!left || !right) return left ?? right;
  if (holds(left, right)) return left;
  return holds(right, left) ? right : `${left}\n\n${right}`;
}

const quoteKey = ({ text, page }: Quote): unknown => [text, page];
const loanKey = ({ direction, person, since, due, returnedAt }: Loan): unknown => [
  direction,
  person,
  [since, due, returnedAt].map((time) => time && localDay(time)),
];

/** What both books say alike stands once. */
function united<Item>(
  keyOf: (item: Item) => unknown,
  left: Item[] = [],
  right: Item[] = [],
): Item[] {
  const known = new Set(left.map((item) => JSON.stringify(keyOf(item))));
  return [...left, ...right.filter((item) => !known.has(JSON.stringify(keyOf(item))))];
}

/** The fields of one book in place of two. Throws if it could not hold the notes of both. */
export function joinedFields(left: BookFields, right: BookFields, choices: Choices): BookFields {
  const rows = comparedFields(left, right, choices);
  const choiceFor = (name: string): Choice | undefined =>
    rows.find((row) => row.name === name)?.choice;
  const valueOf = <F extends Field>(field: F, choice = choiceFor(field)): BookFields[F] => {
    const takesRight = choice ? choice === 'right' : isBlank(left[field]);
    return (takesRight ? right : left)[field];
  };
  const pool = pooledReadings(left, right);
  const [ofLeft, ofRight] = pool.present;
  const present = choiceFor('reading') === 'right' ? ofRight : (ofLeft ?? ofRight);
  const notes = joinedNotes(left.notes, right.notes);
  if ([...(notes ?? '')].length > BOOK_LIMITS.notes) {
    throw new Problem('duplicates.notesTooLong', { limit: BOOK_LIMITS.notes });
  }
  return {
    ...left,
    ...Object.fromEntries([...SINGLE, ...UNSEEN].map((field) => [field, valueOf(field)])),
    ...(present ?? NOT_BEGUN),
    stoppedAt: present?.stoppedAt,
    progress: valueOf('progress', choiceFor('reading')),
    earlierReadings: earlierThan(present, pool),
    notes,
    quotes: united(quoteKey, left.quotes, right.quotes),
    loans: united(loanKey, left.loans, right.loans).sort(
      (a, b) => Date.parse(a.since) - Date.parse(b.since),
    ),
  };
}
