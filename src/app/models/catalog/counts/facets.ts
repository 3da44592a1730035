import { memoized } from '#models/text/memoized';
import type { CatalogEntry } from '../catalog-entry';
import { decadeOf, type Filter } from '../filter';
import { authorKeyOf, booksByAuthor, booksByPublisher, publisherKeyOf } from '../named-books';
import { authorSortKey, titleSortKey } from '../sort-keys';
import type { NamedCount } from './named-count';

/** Something that books can be counted by. */
export interface Facet {
  /** What the book is counted under, with no two spellings of one name. */
  namesOf: (entry: CatalogEntry) => readonly string[];
  keyOf: (name: string) => string;
  /** Sorts right with `<`. */
  sortKeyOf: (name: string) => string;
  /** Lets exactly the counted books pass. */
  filterFor: (counted: NamedCount) => Filter;
}

export type FacetKind = keyof typeof FACETS;

const NONE: readonly string[] = [];
const itself = (name: string): string => name;
const oneOrNone = (value: string | number | null): readonly string[] =>
  value === null ? NONE : [String(value)];

function distinctAuthors({ authors }: CatalogEntry): readonly string[] {
  if (authors.length < 2) return authors;
  const keys = authors.map(authorKeyOf);
  return authors.filter((name, at) => keys.indexOf(authorKeyOf(name)) === at);
}

export const FACETS = {
  author: {
    namesOf: distinctAuthors,
    keyOf: authorKeyOf,
    sortKeyOf: memoized(authorSortKey),
    filterFor: ({ name }) => ({ author: booksByAuthor(name) }),
  },
  publisher: {
    namesOf: ({ publisher }) => oneOrNone(publisher),
    keyOf: publisherKeyOf,
    sortKeyOf: memoized((name) => titleSortKey(name, '')),
    filterFor: ({ name }) => ({ publisher: booksByPublisher(name) }),
  },
  language: {
    namesOf: ({ language }) => oneOrNone(language),
    keyOf: itself,
    sortKeyOf: itself,
    filterFor: ({ key }) => ({ language: key }),
  },
  decade: {
    namesOf: ({ year }) => oneOrNone(decadeOf(year)),
    keyOf: itself,
    sortKeyOf: (decade) => decade.padStart(4, '0'),
    filterFor: ({ key }) => ({ decade: Number(key) }),
  },
  format: {
    namesOf: ({ format }) => oneOrNone(format),
    keyOf: itself,
    sortKeyOf: itself,
    filterFor: ({ key }) => ({ format: key as Filter['format'] }),
  },
} satisfies Record<string, Facet>;
