import { BLANK_BOOK, BOOK_LIMITS } from '#models/book/book';
import { isBlank, isSame } from '#models/book/book-change';
import { fieldOf, ITEM_LISTS } from '#models/book/edit-stamps';
import { isDayBefore, type Reading, withBulkStatus } from '#models/book/reading-dates';
import type { Choice, ComparedField } from './compared-field';
import {
  areExplained,
  editOf,
  joined,
  laterSide,
  settled,
  type Version,
  type Versions,
  winnerOf,
} from './merge-part';

export type Conflict = ComparedField & { choice: Choice };

export interface Referee {
  now: number;
  /** Gives the reader's choice, or the preselected one. */
  ask: (conflict: Conflict) => Choice;
}

/** A status makes sense only with its own dates, so a conflict takes them from one side. */
export const READING_PARTS = ['readingStatus', 'startedAt', 'finishedAt', 'stoppedAt'];

/** Nothing typed is at stake in these. */
const UNASKED_FIELDS = new Set(['sortIndex', 'collectionIds']);

/** The earlier text first. A paragraph that both have stands once. */
function bothTexts(versions: Versions): string | undefined {
  const inOrder = versions.toSorted((a, b) => ((editOf(a) ?? '') < (editOf(b) ?? '') ? -1 : 1));
  const [first, second] = inOrder.map(({ value }) => value);
  if (typeof first !== 'string' || typeof second !== 'string') return undefined;
  const known = first.split('\n\n');
  const text = [first, ...second.split('\n\n').filter((part) => !known.includes(part))].join(
    '\n\n',
  );
  return [...text].length <= BOOK_LIMITS.notes ? text : undefined;
}

function preselected(name: string, versions: Versions, updatedAt: [number, number]): Choice {
  const isKeptIfRemoved = name === 'notes' || ITEM_LISTS.includes(fieldOf(name));
  if (isKeptIfRemoved && areExplained(versions)) {
    if (isBlank(versions[0].value)) return 'right';
    if (isBlank(versions[1].value)) return 'left';
    if (name === 'notes' && bothTexts(versions)) return 'both';
  }
  return laterSide([versions], updatedAt);
}

export function mergePart(
  name: string,
  versions: Versions,
  updatedAt: [number, number],
  { ask, now }: Referee,
): Version {
  const winner = winnerOf(versions);
  if (winner) return joined(versions, winner.value);
  const [{ value: left }, { value: right }] = versions;
  const both = name === 'notes' ? bothTexts(versions) : undefined;
  const conflict: Conflict = {
    name,
    values: [left, right],
    choice: preselected(name, versions, updatedAt),
    mayKeepBoth: both !== undefined,
  };
  const choice = UNASKED_FIELDS.has(fieldOf(name)) ? conflict.choice : ask(conflict);
  return settled(versions, { left, right, both }[choice], now);
}

function readingOf(values: unknown[]): Reading {
  const fields = READING_PARTS.map((name, at) => [name, values[at]]);
  return { ...BLANK_BOOK, ...(Object.fromEntries(fields) as object) };
}

function isPossible(reading: Reading): boolean {
  const datesFit = withBulkStatus(reading, reading.readingStatus).earlierReadings.length === 0;
  return datesFit && !isDayBefore(reading.finishedAt ?? reading.stoppedAt, reading.startedAt);
}

/** Takes and gives the `READING_PARTS`, in their order. */
export function mergeReading(
  parts: Versions[],
  updatedAt: [number, number],
  { ask, now }: Referee,
): Version[] {
  const left = readingOf(parts.map(([here]) => here.value));
  const right = readingOf(parts.map(([, there]) => there.value));
  const winners = parts.map(winnerOf);
  const mixed = readingOf(winners.map((winner) => winner?.value));
  if (
    winners.every(Boolean) &&
    (isSame(mixed, left) || isSame(mixed, right) || isPossible(mixed))
  ) {
    return parts.map((versions, at) => joined(versions, winners[at]?.value));
  }
  const disputed = parts.filter((_, at) => !winners[at]);
  const choice = laterSide(disputed.length > 0 ? disputed : parts, updatedAt);
  const side = ask({ name: 'reading', values: [left, right], choice }) === 'left' ? 0 : 1;
  return parts.map((versions) => settled(versions, versions[side].value, now));
}
