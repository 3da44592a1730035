import { batches } from '#models/storage/batches';
import type { KeptKind, Step, StepKind } from '#models/storage/kept';
import type { LibraryInfo } from '#models/storage/library-info';
import { soundRecords } from '#models/storage/record-kinds';
import { readRows, ROWS_AT_ONCE } from '../row-reads';
import type { LibraryDb } from '../tables';
import { keepingTime } from './days-of-use';
import { dropKept, keepWholes, keysOfStep, readWholes } from './kept-rows';

/** Notes what a step is about to change. */
export class StepNotes {
  private readonly noted = new Set<string>();

  constructor(
    private readonly db: LibraryDb,
    private readonly step: Step,
  ) {}

  /** Call it before those records, or their covers, are added, changed or deleted. */
  async keep(kind: KeptKind, ids: readonly string[]): Promise<void> {
    const { db, step, noted } = this;
    const unnoted = ids.filter((id) => noted.size < noted.add(kind + id).size);
    for (const batch of batches(unnoted, ROWS_AT_ONCE)) {
      const wholes = await readWholes(db, kind, batch);
      await keepWholes(db, step.revision, kind, wholes);
      const present = new Set(wholes.map(({ id }) => id));
      const absent = batch.filter((id) => !present.has(id));
      this.added(kind, absent);
      const deletions = await readRows(
        db.deletions,
        absent.map((id) => [kind, id]),
      );
      step.deletions.push(...soundRecords('deletions', deletions.filter(Boolean)));
    }
  }

  /** In place of `keep`, for records whose ids are new. It reads nothing. */
  added(kind: KeptKind, ids: readonly string[]): void {
    const added = (this.step.added[kind] ??= []);
    for (const id of ids) added.push(id);
  }
}

/** Makes the write that this runs in a step, which is named by that write's revision. */
export async function asStep<T>(
  db: LibraryDb,
  { revision }: LibraryInfo,
  kind: StepKind,
  work: (notes: StepNotes) => Promise<T>,
): Promise<T> {
  const step: Step = { revision, kind, keptAt: keepingTime(), added: {}, deletions: [] };
  const result = await work(new StepNotes(db, step));
  await db.steps.put(step);
  return result;
}

/** It stores nothing, so it works on a full storage. */
export async function dropSteps(db: LibraryDb, revisions: readonly number[]): Promise<void> {
  for (const revision of revisions) await dropKept(db, await keysOfStep(db, revision));
  await db.steps.bulkDelete([...revisions]);
}
