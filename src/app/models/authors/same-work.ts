import { withoutArticle } from '#models/catalog/sort-keys';
import { UI_LANGUAGES } from '#models/settings/language';
import { addToGroup } from '#models/storage/groups';
import { fold } from '#models/text/text';

const BRACKETS = /(?<=\S)\s*(?:\([^()]*\)|\[[^[\]]*\])/g;
const SUBTITLE = /\s*[:;]\s.*|\s[—–/-]\s.*|,\s+or,?\s.*/iu;
const GENRE = /(?:[:;,.]|\s[—–-])\s+(?:a novel|a play|roman|novela|erzählung)\.?$/iu;
const AND = / (?:and|und|et|y) /g;

function keyOf(title: string): string {
  const bare = UI_LANGUAGES.map((language) => withoutArticle(title, language)).find(
    (words) => words !== title,
  );
  return (
    fold(bare ?? title)
      .replace(AND, ' ')
      .replaceAll(' ', '') || title
  );
}

function keysOf(title: string): { whole: string; main: string } {
  const plain = title.replace(BRACKETS, '').replace(GENRE, '');
  return { whole: keyOf(plain), main: keyOf(plain.replace(SUBTITLE, '')) };
}

/**
 * Finds the same work among those of one author. Editions differ in case, accents, punctuation, the
 * leading article and remarks in brackets, and may leave out the subtitle. Two different subtitles
 * are two works.
 */
export class TitleIndex<Item> {
  private readonly byWholeTitle = new Map<string, Item[]>();
  private readonly byMainTitle = new Map<string, Item[]>();

  constructor(items: readonly Item[] = [], titlesOf: (item: Item) => string[] = () => []) {
    for (const item of items) this.add(item, titlesOf(item));
  }

  /** An earlier item keeps its titles. */
  add(item: Item, titles: readonly string[]): void {
    for (const { whole, main } of titles.map(keysOf)) {
      addToGroup(this.byWholeTitle, whole, item);
      addToGroup(this.byMainTitle, main, item);
    }
  }

  find(titles: readonly string[], test: (item: Item) => boolean = () => true): Item | undefined {
    for (const { whole, main } of titles.map(keysOf)) {
      const item =
        this.byWholeTitle.get(whole)?.find(test) ??
        this.byWholeTitle.get(main)?.find(test) ??
        this.byMainTitle.get(whole)?.find(test);
      if (item !== undefined) return item;
    }
    return undefined;
  }
}

export function sameTitle(a: string, b: string): boolean {
  return new TitleIndex([a], (title) => [title]).find([b]) !== undefined;
}
