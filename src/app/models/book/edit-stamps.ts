import * as v from 'valibot';
import { hash } from '#models/text/text';
import { isBlank, isSame } from './book-change';
import { listOf, optional } from './field-rules';

/**
 * What each edited part of a record has held, oldest first. A stamp is `<time>#<fingerprint>`, with
 * no time for a value from before the first edit. A copy that has another's newest stamp has seen
 * that edit, whatever the two clocks say.
 */
export type EditStamps = Record<string, string[]>;

export type Fields = Record<string, unknown> & { edits?: EditStamps };

export const ITEM_LISTS = ['collectionIds', 'quotes', 'loans', 'earlierReadings'];

/** Enough for the progress of a long book between two merges. */
const STAMPS_PER_PART = 100;
const BOOKKEEPING = new Set(['id', 'createdAt', 'updatedAt', 'edits', 'revision']);
const STAMP = /^([1-8]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z)?(#[\da-z]{1,7})?$/;

const stampRule = v.pipe(
  v.string(),
  v.regex(STAMP),
  v.check((stamp) => !Number.isNaN(timeOf(stamp))),
);

export const editStampsRule = optional(v.record(v.string(), listOf(stampRule, 1000)));

export function fingerprint(value: unknown): string {
  return `#${hash(isBlank(value) ? '' : JSON.stringify(value)).toString(36)}`;
}

export function isTimed(stamp: string): boolean {
  return !stamp.startsWith('#');
}

export function timeOf(stamp: string): number {
  return isTimed(stamp) ? Date.parse(stamp.split('#')[0] ?? '') : 0;
}

/** A reading has no id, so its dates name it. Equal ones are numbered. */
function itemsOf(field: string, list: unknown): [string, unknown][] {
  const counts = new Map<string, number>();
  return ((list ?? []) as (string | { id?: string })[]).map((item) => {
    if (typeof item === 'string') return [`${field}.${item}`, true];
    if (item.id) return [`${field}.${item.id}`, item];
    const name = `${field}.${fingerprint(item).slice(1)}`;
    const count = (counts.get(name) ?? 0) + 1;
    counts.set(name, count);
    return [`${name}-${count}`, item];
  });
}

/** What is stamped and merged apart: each field, and each item of a list as `quotes.<id>`. */
export function partsOf(record: object, fields = Object.keys(record)): Map<string, unknown> {
  const parts = fields.flatMap((field): [string, unknown][] => {
    const value = (record as Fields)[field];
    if (BOOKKEEPING.has(field)) return [];
    return ITEM_LISTS.includes(field) ? itemsOf(field, value) : [[field, value]];
  });
  return new Map(parts);
}

export function fieldOf(part: string): string {
  return part.split('.')[0] ?? part;
}

export function joinedStamps(...lists: (readonly string[])[]): string[] {
  const all = [...new Set(lists.flat())].sort();
  const untimed = all.filter((stamp) => !isTimed(stamp));
  return [...untimed.slice(-STAMPS_PER_PART), ...all.filter(isTimed).slice(-STAMPS_PER_PART)];
}

export function hasHeld(stamps: readonly string[], value: unknown): boolean {
  const print = fingerprint(value);
  return stamps.some((stamp) => stamp.endsWith(print));
}

/** The stamps after an edit that saw those values. The new one is later than all before it. */
export function stampsAfter(
  earlier: readonly string[],
  seen: unknown[],
  value: unknown,
  now: number,
): string[] {
  const unstamped = seen.filter((old) => !hasHeld(earlier, old)).map(fingerprint);
  const time = Math.max(now, timeOf(earlier.at(-1) ?? '#') + 1);
  return joinedStamps(earlier, unstamped, [new Date(time).toISOString() + fingerprint(value)]);
}

/** The record with a stamp on all that differs. */
export function stamped<T extends object>(before: T, after: T, now: number): T {
  const [old, next] = [before as Fields, after as Fields];
  const fields = [...new Set([...Object.keys(old), ...Object.keys(next)])]
    .filter((field) => !BOOKKEEPING.has(field) && !isSame(old[field], next[field]))
    // A book's first cover becomes its main one by itself.
    .filter((field) => field !== 'mainCoverId' || old[field] !== null);
  const [was, is] = [partsOf(old, fields), partsOf(next, fields)];
  const names = [...new Set([...was.keys(), ...is.keys()])].filter(
    (name) => !isSame(was.get(name), is.get(name)),
  );
  if (names.length === 0) return after;
  const edits: EditStamps = Object.assign({}, old.edits);
  for (const name of names) {
    edits[name] = stampsAfter(edits[name] ?? [], [was.get(name)], is.get(name), now);
  }
  return Object.assign({}, after, { edits });
}

/** A record that returns from its deletion. That counts as a change, or a merge would delete it. */
export function revived<T extends object>(record: T, now: number): T {
  const { edits } = record as Fields;
  const restored = stampsAfter(edits?.['restored'] ?? [], [null], null, now);
  return Object.assign({}, record, { edits: { ...edits, restored } });
}
