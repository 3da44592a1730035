import {
  BOOK_LIMITS,
  type Contributor,
  CONTRIBUTOR_ROLES,
  type ContributorRole,
  type SeriesPlace,
} from '#models/book/book';
import { isBlank } from '#models/book/book-change';
import type { KnownKind } from '#services/catalog/known-values';

/** A name, and the one thing that goes with it. */
export interface Row {
  name: string;
  detail: string;
}

export interface RowKind<Item> {
  max: number;
  /** Translation keys. `further` names every row but the first. */
  labels: Record<'first' | 'further' | 'detail' | 'add' | 'remove', string>;
  suggest?: KnownKind;
  /** The detail's name in an item. */
  detailKey: keyof Item & string;
  /** If the detail is chosen and not typed. The first is a new row's. */
  options?: { value: string; label: string }[];
  toRow: (item: Item) => Row;
  /** Null for a row that says nothing. */
  toItem: (row: Row) => Item | null;
}

export const SERIES_ROWS: RowKind<SeriesPlace> = {
  max: BOOK_LIMITS.series,
  labels: {
    first: 'book.series',
    further: 'edit.furtherSeries',
    detail: 'book.seriesNumber',
    add: 'edit.addSeries',
    remove: 'edit.removeSeries',
  },
  suggest: 'series',
  detailKey: 'number',
  toRow: ({ name, number = '' }) => ({ name, detail: number }),
  toItem({ name, detail }) {
    if (!isBlank(detail)) return { name, number: detail };
    return isBlank(name) ? null : { name };
  },
};

export const CONTRIBUTOR_ROWS: RowKind<Contributor> = {
  max: BOOK_LIMITS.contributors,
  labels: {
    first: 'edit.contributor',
    further: 'edit.furtherContributor',
    detail: 'edit.role',
    add: 'edit.addContributor',
    remove: 'edit.removeContributor',
  },
  detailKey: 'role',
  options: CONTRIBUTOR_ROLES.map((value) => ({ value, label: `roles.${value}` })),
  toRow: ({ name, role }) => ({ name, detail: role }),
  toItem: ({ name, detail }) => (isBlank(name) ? null : { name, role: detail as ContributorRole }),
};
