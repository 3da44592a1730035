import { memoized } from '#models/text/memoized';
import { personKey } from '#models/text/same-person';
import { fold } from '#models/text/text';
import type { NamedBooks } from './filter';

/** Equal for the spellings of one author: in either order, and with any case, accents and dots. */
export const authorKeyOf = memoized(personKey);

/** Equal for names that differ only in case, accents, punctuation and spacing. */
export const publisherKeyOf = memoized((name) => fold(name).replaceAll(' ', '') || name);

/** Those written with others too. */
export function booksByAuthor(name: string): NamedBooks {
  const key = authorKeyOf(name);
  return { name, key, has: ({ authors }) => authors.some((one) => authorKeyOf(one) === key) };
}

export function booksByPublisher(name: string): NamedBooks {
  const key = publisherKeyOf(name);
  return { name, key, has: ({ publisher }) => !!publisher && publisherKeyOf(publisher) === key };
}
