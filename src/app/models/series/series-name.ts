import { UI_LANGUAGES } from '#models/settings/language';
import { withoutArticle } from '#models/text/articles';
import { memoized } from '#models/text/memoized';
import { fold } from '#models/text/text';

const LAST_ARTICLE = /,\s*(?:the|an?|der|die|das|eine?|les?|la|l['’]|une?|el|l[ao]s|una)$/iu;

/** For a name whose language is not known. */
export function withoutAnyArticle(name: string): string {
  const shortened = UI_LANGUAGES.map((language) => withoutArticle(name, language));
  return shortened.find((words) => words !== name) ?? name;
}

/** "Expanse" for "Expanse, The". */
export function withoutLastArticle(name: string): string {
  return name.replace(LAST_ARTICLE, '');
}

/** Equal for names that differ only in case, accents, punctuation and a leading article. */
export const seriesKey = memoized(
  (name) => fold(withoutAnyArticle(withoutLastArticle(name))) || name,
);
