import type { Message } from '#models/text/message';
import type { Role } from './columns';
import type { DayOrder } from './cells/days';
import type { Encoding } from './list-file';
import type { ListedBook } from './row-reader';

/** What the reader has decided in the preview. */
export interface ListChoices {
  encoding?: Encoding;
  hasNoHeader?: boolean;
  roles?: (Role | null)[];
  dayOrder?: DayOrder;
  areOwned?: boolean;
  isToReadWished?: boolean;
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

export interface ListPreview {
  app: string | null;
  columns: ListColumn[];
  /** Whether a column's name says that it holds the titles. If not, the names may be a book. */
  hasKnownTitle: boolean;
  /** Why nothing can be added as things stand. */
  obstacle: Message | null;
  counts: { fresh: number; alreadyHere: number; unusable: number };
  examples: ListedBook[];
  /** How many collections the new books are in. */
  collectionCount: number;
  remarks: Remark[];
  /** The answers in force. Null for a question that the file answers itself. */
  areOwned: boolean | null;
  isToReadWished: boolean | null;
  /** A date that the file leaves open to two readings. */
  ambiguousDate: string | null;
  /** How many cells that will be kept look wrongly decoded, and the first of them. */
  damage: { count: number; row: number; column: Message; text: string } | null;
}
