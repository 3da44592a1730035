export type Choice = 'left' | 'right' | 'both';

/** One field of two books, or of two copies of a record. */
export interface ComparedField {
  /** A field, an item such as `quotes.<id>`, `reading` for the status with its dates, or `kept`. */
  name: string;
  values: [left: unknown, right: unknown];
  /** What holds unless the reader chooses otherwise. A field without it is only shown. */
  choice?: Choice;
  mayKeepBoth?: boolean;
}
