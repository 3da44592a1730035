import type { Loan } from '#models/book/book';
import { addToGroup } from '#models/storage/groups';
import { fold } from '#models/text/text';
import { isOverdue } from './open-loan';

const MOST_SUGGESTED = 6;

export interface OnLoan {
  title: string;
  loan: Loan;
}

/** The books that one person has, or that came from them. */
export interface PersonLoans<Book> {
  person: string;
  direction: Loan['direction'];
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
function byUrgency({ loan: a }: OnLoan, { loan: b }: OnLoan): number {
  const dueOf = ({ due }: Loan): number => (due ? Date.parse(due) : Infinity);
  return dueOf(a) - dueOf(b) || Date.parse(a.since) - Date.parse(b.since);
}

/** Those with something overdue come first, the longest overdue at the top. The rest go by name. */
export function byPerson<Book extends OnLoan>(
  books: readonly Book[],
  now: string,
): PersonLoans<Book>[] {
  const sorted = books.toSorted((a, b) => byUrgency(a, b) || a.title.localeCompare(b.title));
  const piles = grouped(sorted, ({ loan }) => `${loan.direction} ${personKey(loan.person)}`);
  const groups = piles.map((own) => {
    const { loan } = own[0] as Book;
    return { person: loan.person, direction: loan.direction, books: own, loan };
  });
  const late = groups.filter(({ loan }) => isOverdue(loan, now));
  const others = groups.filter(({ loan }) => !isOverdue(loan, now));
  return [...late, ...others.sort((a, b) => a.person.localeCompare(b.person))];
}
