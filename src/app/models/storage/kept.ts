import * as v from 'valibot';
import type { Cover } from '#models/covers/cover';
import { type ListKind, RECORD_KINDS, type RecordOf, soundRecords } from './record-kinds';
import { salvageBook } from './salvage';

// What is kept so that a change can be taken back. It stays on the device: no file holds it.

export type KeptKind = 'books' | ListKind;

/** A record with all that comes and goes with it. Only a book has covers. */
export interface Whole<K extends KeptKind = KeptKind> {
  id: string;
  record: RecordOf<K>;
  covers: Cover[];
}

/** A record as it was. The images of its covers stay in their table. */
export interface KeptRecord<K extends KeptKind = KeptKind> extends Whole<K> {
  /** The revision of its step, or `WAITING`. */
  step: number;
  kind: K;
  keptAt: number;
}

export type KeptKey = [step: number, kind: KeptKind, id: string];

/** In place of a step, for a deleted record that waits to be put back. No write has this revision. */
export const WAITING = 0;

export const STEP_KINDS = ['merge', 'list', 'duplicates', 'collections'] as const;
export type StepKind = (typeof STEP_KINDS)[number];

const stepSchema = v.object({
  revision: v.number(),
  kind: v.picklist(STEP_KINDS),
  keptAt: v.number(),
  /** By kind, the ids of the records that were not there before. */
  added: v.record(v.string(), v.array(v.string())),
  /** Of those records, the ones that had been deleted. */
  deletions: v.array(RECORD_KINDS.deletions.schema),
});

/** One write that changed many records, and can be taken back as a whole. */
export type Step = v.InferOutput<typeof stepSchema>;

export function soundSteps(rows: readonly unknown[]): Step[] {
  return rows.filter((row): row is Step => v.is(stepSchema, row));
}

/** What can be read of a record. */
export function recordIn<K extends KeptKind>(kind: K, row: unknown): RecordOf<K> | undefined {
  return kind === 'books' ? salvageBook(row)?.book : soundRecords(kind, [row])[0];
}

export function coversIn(row: unknown): Cover[] {
  const { covers } = Object(row) as Partial<Whole>;
  return Array.isArray(covers) ? soundRecords('covers', covers) : [];
}

export function soundKept<K extends KeptKind>(kind: K, rows: readonly unknown[]): KeptRecord<K>[] {
  return rows.flatMap((row) => {
    const kept = Object(row) as KeptRecord<K>;
    const record = recordIn(kind, kept.record);
    return record ? { ...kept, record, covers: coversIn(row) } : [];
  });
}
