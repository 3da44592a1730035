import { memoized } from '#models/text/memoized';
import { fold } from '#models/text/text';

/** Equal for names and words that differ only in case, accents, spaces and punctuation. */
export const keyOf = memoized((text) => fold(text).replaceAll(' ', ''));

/** Turns comma lists of words into a table from each word's key to what it means. */
export function meanings<Meaning extends string>(
  words: Record<Meaning, string>,
): Map<string, Meaning> {
  return new Map(
    (Object.entries(words) as [Meaning, string][]).flatMap(([meaning, list]) =>
      list.split(',').map((word) => [keyOf(word), meaning] as const),
    ),
  );
}
