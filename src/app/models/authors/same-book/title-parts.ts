import type { Book } from '#models/book/book';
import { withoutArticle } from '#models/catalog/sort-keys';
import { UI_LANGUAGES } from '#models/settings/language';
import { fold } from '#models/text/text';
import { splitAtVolume, volumeKey } from './volumes';

export type Titled = Pick<Book, 'title'> & Partial<Pick<Book, 'subtitle' | 'series'>>;

/** A title, taken apart. Each text is a key, without case, accents, punctuation or article. */
export interface TitleParts {
  /** The title with its subtitles. */
  whole: string;
  /** What an edition may shorten it to: the title without a subtitle, or the subtitle alone. */
  shortForms: string[];
  /** A number that the title itself carries: "Saga (Volume 2)". */
  volume: string | null;
  /** That number, and those that the book has in any series. */
  numbers: string[];
  /** Its number in a series that is named like the book, which may be all that sets it apart. */
  numberUnderTitle: string | null;
  /** Brackets that hold neither a number nor an edition. */
  remark: string;
}

const BRACKETS = /(?<=\S)\s*(?:\(([^()]*)\)|\[([^[\]]*)\])/g;
const SUBTITLE_MARK = /\s*[:;]\s+|\s[—–/-]\s/u;
const SECOND_TITLE = /(?:[,;:]\s+or,?|\sor,)\s[^:;]*?(?=$|[:;]|[,.]\s+(?:vol|part|book)\b)/iu;
const GENRE =
  /(?:[:;,.]|\s[—–-])\s+(?:a (?:novel|play|memoir)|(?:kriminal)?roman|novela|erzählung|thriller)\.?$/iu;
/** Folded words by which a remark tells editions apart, and not books. */
const EDITION_WORDS = new Set(
  `edition edicion ausgabe auflage classics classiques clasicos klassiker illustrated unabridged
  annotated paperback hardcover taschenbuch poche pocket bolsillo ebook kindle penguin puffin oxford
  vintage signet everymans folio reclam dtv austral`.split(/\s+/),
);
/** A longer remark describes the book, and is no part of its name. */
const MAX_REMARK_WORDS = 10;
const LAST_ARTICLE = /,\s*(?:the|an?|der|die|das|eine?|les?|la|l['’]|une?|el|l[ao]s|una)$/iu;
const FILLER = / (?:and|und|et|y|the)(?= )/g;

export function fullTitle({ title, subtitle }: Titled): string {
  return subtitle ? `${title}: ${subtitle}` : title;
}

function wordsOf(title: string): string {
  const bare = UI_LANGUAGES.map((language) => withoutArticle(title, language)).find(
    (words) => words !== title,
  );
  return fold(bare ?? title).replace(FILLER, '');
}

/** Spaces count only between digits. */
function keyOf(title: string): string {
  return wordsOf(title).replace(/(?<!\d) | (?!\d)/g, '') || title;
}

/** The title and each subtitle, without the volume's number. */
function phrasesOf(text: string): { phrases: string[]; volumes: string[] } {
  const phrases: string[] = [];
  const volumes: string[] = [];
  for (const phrase of text.replace(GENRE, '').replace(SECOND_TITLE, '').split(SUBTITLE_MARK)) {
    const split = splitAtVolume(phrase);
    // "Book One" may be all the title there is.
    const isNumbered = split && (phrases.length > 0 || split.before !== '');
    phrases.push(...(isNumbered ? [split.before, split.after].filter(Boolean) : [phrase]));
    if (isNumbered) volumes.push(split.volume);
  }
  return { phrases: phrases.map((phrase) => phrase.replace(LAST_ARTICLE, '')), volumes };
}

function mayNameAnotherBook(remark: string): boolean {
  const words = fold(remark).split(' ');
  if (/^\d{4}$/.test(remark) || GENRE.test(`: ${remark}`)) return false;
  return words.length <= MAX_REMARK_WORDS && !words.some((word) => EDITION_WORDS.has(word));
}

function shortFormsOf(phrases: string[]): string[] {
  return phrases
    .slice(1)
    .flatMap((_, at) => [phrases.slice(0, at + 1), phrases.slice(at + 1)])
    .map((form) => keyOf(form.join(' ')));
}

/** Folded words, of which any other spelling of the title has at least one. */
export function tellingWords({ title, subtitle }: Titled): string[] {
  const { phrases } = phrasesOf(fullTitle({ title, subtitle }).replace(BRACKETS, ''));
  return phrases.map((phrase) =>
    wordsOf(phrase)
      .split(' ')
      .reduce((longest, word) => (word.length > longest.length ? word : longest)),
  );
}

export function titlePartsOf({ title, subtitle, series = [] }: Titled): TitleParts {
  const text = fullTitle({ title, subtitle });
  const { phrases, volumes } = phrasesOf(text.replace(BRACKETS, ''));
  const places = series.flatMap(({ name, number }) =>
    number ? { name, number: volumeKey(number) } : [],
  );
  const remarks: string[] = [];
  for (const [, round, square] of text.matchAll(BRACKETS)) {
    const remark = (round ?? square ?? '').trim();
    const split = splitAtVolume(remark);
    if (split?.before) places.push({ name: split.before, number: split.volume });
    else if (split) volumes.push(split.volume);
    else if (mayNameAnotherBook(remark)) remarks.push(keyOf(remark));
  }
  const whole = keyOf(phrases.join(' '));
  const volume = volumes.join() || null;
  return {
    whole,
    shortForms: shortFormsOf(phrases),
    volume,
    numbers: [...(volume ? [volume] : []), ...places.map(({ number }) => number)],
    numberUnderTitle: places.find(({ name }) => keyOf(name) === whole)?.number ?? null,
    remark: remarks.join(),
  };
}
