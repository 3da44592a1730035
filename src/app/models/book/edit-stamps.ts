import * as v from 'valibot';
import { isSame } from './book-change';
import { listOf, optional, timeSchema } from './field-rules';

/**
 * The times of each edited field's last few edits, oldest first. A copy that knows another's newest
 * time has seen that edit, whatever the two clocks say. An item of a list is named `quotes.<id>`.
 */
export type EditStamps = Record<string, string[]>;

type Fields = Record<string, unknown>;

const STAMPS_PER_FIELD = 8;
const UNSTAMPED = new Set(['updatedAt', 'edits']);
const MERGED_BY_ITEM = new Set(['collectionIds', 'quotes', 'loans']);

export const editStampsRule = optional(v.record(v.string(), listOf(timeSchema, 1000)));

function itemsByName(field: string, list: unknown): Fields {
  const items = (list ?? []) as (string | { id: string })[];
  return Object.fromEntries(
    items.map((item) => [`${field}.${typeof item === 'string' ? item : item.id}`, item]),
  );
}

function differences(before: Fields, after: Fields): string[] {
  const names = new Set([...Object.keys(before), ...Object.keys(after)]);
  return [...names].filter((name) => !isSame(before[name], after[name]));
}

function editedNames(before: Fields, after: Fields): string[] {
  return differences(before, after).flatMap((field) => {
    // A book's first cover becomes its main one by itself.
    if (UNSTAMPED.has(field) || (field === 'mainCoverId' && before[field] === null)) return [];
    if (!MERGED_BY_ITEM.has(field)) return field;
    return differences(itemsByName(field, before[field]), itemsByName(field, after[field]));
  });
}

/** The record with a stamp on all that differs. Each stamp is later than the one before it. */
export function stamped<T extends object>(before: T, after: T, now: number): T {
  const names = editedNames(before as Fields, after as Fields);
  if (names.length === 0) return after;
  const edits: EditStamps = { ...(before as { edits?: EditStamps }).edits };
  for (const name of names) {
    const earlier = edits[name] ?? [];
    const next = Math.max(now, ...earlier.map((time) => Date.parse(time) + 1));
    edits[name] = [...earlier, new Date(next).toISOString()].slice(-STAMPS_PER_FIELD);
  }
  return Object.assign({}, after, { edits });
}
