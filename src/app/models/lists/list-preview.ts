import type { ReadingStatus } from '#models/book/book';
import type { Message } from '#models/text/message';
import type { ColumnStyles, StyleChoices } from './columns/column-styles';
import type { Role } from './columns/roles';
import type { Encoding } from './file/list-file';
import type { ListedBook } from './row-reader';

/** What the reader has decided in the preview. */
export interface ListChoices extends StyleChoices {
  encoding?: Encoding;
  hasNoHeader?: boolean;
  roles?: (Role | null)[];
  areOwned?: boolean;
  isToReadWished?: boolean;
  /** Whether to add a book that the library has, or may have. By the number of its row. */
  addsRow?: Record<number, boolean>;
}

export interface ListColumn {
  name: Message;
  role: Role | null;
  /** One of its cells. Empty if none is filled. */
  example: string;
}

/** A row that is skipped, or that loses something. */
export interface Remark {
  row: number;
  title: string;
  causes: Message[];
}

/** A row whose book the library has, or may have. */
export interface Match {
  row: number;
  title: string;
  sameness: 'same' | 'perhaps';
  /** The library's book, in a line. */
  known: string;
  isAdded: boolean;
}

export type Tally = Record<ReadingStatus | 'wished' | 'rated', number>;

export interface ListPreview {
  app: string | null;
  encoding: Encoding;
  columns: ListColumn[];
  /** Whether a column's name says that it holds the titles. If not, the names may be a book. */
  hasKnownTitle: boolean;
  /** Why nothing can be added as things stand. */
  obstacle: Message | null;
  /** What is wrong with the file as a whole. */
  warnings: Message[];
  /** Those of a list that has no titles, which can only be looked up. */
  isbns: string[] | null;
  counts: { fresh: number; alreadyHere: number; unusable: number };
  /** How many of the unusable rows are films and the like. */
  otherItemCount: number;
  /** Of the new books, as are the next three. */
  tally: Tally;
  examples: ListedBook[];
  /** The book with the most fields. */
  sample: ListedBook | null;
  collectionCount: number;
  remarks: Remark[];
  matches: Match[];
  /** The answers in force. Null for a question that the file answers itself. */
  areOwned: boolean | null;
  isToReadWished: boolean | null;
  ambiguousDate: ColumnStyles['ambiguousDate'];
  ratingScale: ColumnStyles['ratingScale'];
  currency: ColumnStyles['currency'];
  crowded: ColumnStyles['crowded'];
  /** How many cells that will be kept look wrongly decoded, and the first of them. */
  damage: { count: number; row: number; column: Message; text: string } | null;
}

/** Every row that did not come in whole, for after the import. */
export function allRemarks({ remarks, matches }: ListPreview): Remark[] {
  const skipped = matches
    .filter(({ isAdded }) => !isAdded)
    .map(({ row, title, sameness }) => {
      const key = sameness === 'same' ? 'lists.isHere' : 'lists.wasLeftOut';
      return { row, title, causes: [{ key }] };
    });
  return remarks.concat(skipped);
}
