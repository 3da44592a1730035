import { isSame } from '#models/book/book-change';
import { originsOf } from '#models/book/edit-marks';
import {
  type EditStamps,
  fieldOf,
  type Fields,
  ITEM_LISTS,
  joinedStamps,
  partsOf,
} from '#models/book/edit-stamps';
import { mergePart, mergeReading, READING_PARTS, type Referee } from './conflicts';
import { settled, type Version, type Versions } from './merge-part';

type Parts = Map<string, Version>;

const ITEM_TIMES = ['addedAt', 'since', 'startedAt', 'finishedAt', 'stoppedAt'];

function instant(time: unknown): number {
  return Date.parse(time as string) || 0;
}

function mergeParts(here: Fields, there: Fields, referee: Referee): Parts {
  const [ours, theirs] = [partsOf(here), partsOf(there)];
  const versionsOf = (name: string): Versions => [
    { value: ours.get(name), stamps: here.edits?.[name] ?? [] },
    { value: theirs.get(name), stamps: there.edits?.[name] ?? [] },
  ];
  const updatedAt: [number, number] = [instant(here['updatedAt']), instant(there['updatedAt'])];
  const merged: Parts = new Map();
  if (ours.has('readingStatus')) {
    const reading = mergeReading(READING_PARTS.map(versionsOf), updatedAt, referee);
    READING_PARTS.forEach((name, at) => merged.set(name, reading[at] as Version));
  }
  const stampedNames = Object.keys({ ...here.edits, ...there.edits });
  for (const name of [...ours.keys(), ...theirs.keys(), ...stampedNames]) {
    if (!merged.has(name)) merged.set(name, mergePart(name, versionsOf(name), updatedAt, referee));
  }
  return merged;
}

/** The order of a side that has just these items, or else that of their dates. */
function itemsInOrder(field: string, parts: Parts, sides: Fields[]): unknown[] {
  const valueOf = (name: string): unknown => parts.get(name)?.value;
  const keyOf = (name: string): string => {
    const item = valueOf(name) as Record<string, string | undefined>;
    return `${ITEM_TIMES.map((key) => item[key]).find(Boolean) ?? ''} ${name}`;
  };
  const names = [...parts.keys()].filter((name) => name.startsWith(`${field}.`) && valueOf(name));
  const [order, other = order] = sides
    .map((side) => [...partsOf(side, [field]).keys()])
    .filter((own) => own.length === names.length && own.every(valueOf));
  const inOrder =
    order && isSame(order, other) ? order : names.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  return inOrder.map((name) =>
    valueOf(name) === true ? name.slice(field.length + 1) : valueOf(name),
  );
}

function withValues(here: Fields, there: Fields, parts: Parts): Fields {
  const record = { ...here };
  for (const field of new Set([...Object.keys(here), ...Object.keys(there)])) {
    if (ITEM_LISTS.includes(field)) {
      const items = itemsInOrder(field, parts, [here, there]);
      if (!isSame(items, here[field] ?? [])) record[field] = items;
    } else if (parts.has(field)) {
      record[field] = parts.get(field)?.value;
    }
  }
  if (instant(there['createdAt']) < instant(here['createdAt']))
    record['createdAt'] = there['createdAt'];
  if (instant(there['updatedAt']) > instant(here['updatedAt']))
    record['updatedAt'] = there['updatedAt'];
  return record;
}

function editsOf(record: Fields, parts: Parts, now: number): EditStamps {
  const readings = partsOf(record, ['earlierReadings']);
  const edits: EditStamps = { ...record.edits };
  for (const [name, version] of parts) {
    // Of equal readings, one takes the number of another that has gone.
    const value = fieldOf(name) === 'earlierReadings' ? readings.get(name) : version.value;
    const { stamps } = settled([version, { value, stamps: [] }], value, now);
    if (stamps.length > 0) edits[name] = [...stamps];
  }
  return edits;
}

/** Two copies of a book, a collection or a goal as one. Merging either again changes nothing. */
export function mergeRecords<T extends object>(here: T, there: T, referee: Referee): T {
  const parts = mergeParts(here as Fields, there as Fields, referee);
  const record = withValues(here as Fields, there as Fields, parts);
  const edits = editsOf(record, parts, referee.now);
  const origins = joinedStamps(originsOf(here), originsOf(there));
  if (!isSame(originsOf({ ...record, edits }), origins)) edits['origins'] = origins;
  if (Object.keys(edits).length > 0) record.edits = edits;
  return record as T;
}
