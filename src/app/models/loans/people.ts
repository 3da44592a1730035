import type { Loan } from '#models/book/book';
import { addToGroup } from '#models/storage/groups';
import { sortedByText } from '#models/text/sorted-by-text';
import { fold } from '#models/text/text';
import { isOverdue } from './open-loan';

const MOST_SUGGESTED = 6;

export interface OnLoan {
  titleKey: string;
  loan: Loan;
}

/** The books that one person has, or that came from them. */
export interface PersonLoans<Book> {
  person: string;
  direction: Loan['direction'];
  count: number;
  books: Book[];
}

/** "anna" and "Anna" are one person, but "Rene" and "René" may be two. */
function personKey(name: string): string {
  return name.toLowerCase();
}

function grouped<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) addToGroup(groups, keyOf(item), item);
  return [...groups.values()];
}

/** The names that contain what was typed, the most frequent first. */
export function suggestedPeople(names: readonly string[], typed: string): string[] {
  const part = fold(typed);
  return grouped(names, personKey)
    .sort((a, b) => b.length - a.length)
    .flatMap(([name]) => (name && name !== typed && fold(name).includes(part) ? name : []))
    .slice(0, MOST_SUGGESTED);
}

/** What is due soonest comes first, and what has no due day follows, the oldest first. */
function urgencyOf({ loan, titleKey }: OnLoan): string {
  return `${loan.due ?? 'never'} ${loan.since} ${titleKey}`;
}

/** Those with something overdue come first, the longest overdue at the top. The rest go by name, lenders last. */
export function byPerson<Book extends OnLoan>(
  books: readonly Book[],
  now: string,
): PersonLoans<Book>[] {
  const sorted = sortedByText(books, urgencyOf);
  const piles = grouped(sorted, ({ loan }) => `${loan.direction} ${personKey(loan.person)}`);
  const groups = piles.map((own) => {
    const { loan } = own[0] as Book;
    return { person: loan.person, direction: loan.direction, count: own.length, books: own, loan };
  });
  const late = groups.filter(({ loan }) => isOverdue(loan, now));
  const others = groups.filter(({ loan }) => !isOverdue(loan, now));
  const byName = sortedByText(others, ({ person }) => fold(person));
  const lent = byName.filter(({ direction }) => direction === 'lent');
  return [...late, ...lent, ...byName.filter(({ direction }) => direction === 'borrowed')];
}

/** The start of a long list. Each person keeps the count of all their books. */
export function firstBooks<Book>(
  people: readonly PersonLoans<Book>[],
  limit: number,
): PersonLoans<Book>[] {
  const shown: PersonLoans<Book>[] = [];
  let room = limit;
  for (const person of people) {
    if (room <= 0) break;
    shown.push({ ...person, books: person.books.slice(0, room) });
    room -= person.count;
  }
  return shown;
}
