import type { StoredBook } from '#models/book/book';
import { isSame } from '#models/book/book-change';
import { batches } from '#models/storage/batches';
import { type KeptKind, soundKept, type Step } from '#models/storage/kept';
import { LIST_KINDS } from '#models/storage/record-kinds';
import { keysOfStep, type LiveRecord, readWholes } from '#services/storage/kept/kept-rows';
import { readRows, ROWS_AT_ONCE } from '#services/storage/row-reads';
import type { LibraryDb } from '#services/storage/tables';

/** What taking a step back would do to the records of one kind, by their ids. */
export interface KindPlan {
  /** The step added them. */
  leaving: string[];
  /** The step changed them. */
  reverting: string[];
  /** The step deleted them. */
  returning: string[];
  /** They have been changed since, and no later change is ever taken back with a step. */
  staying: string[];
}

/** Books come first, since a collection may go only once no book is in it. */
export const PLAN_KINDS: KeptKind[] = ['books', ...LIST_KINDS];

/** A cover that was fetched for a book is no work of the reader's. */
function isUntouchedSince(step: Step, kind: KeptKind, live: LiveRecord): boolean {
  if (live.revision <= step.revision) return true;
  const hasOwnPhoto = live.covers.some((cover) => cover.kind !== 'fetched');
  return kind === 'books' && !(live.record as StoredBook).edits && !hasOwnPhoto;
}

async function planKept(
  db: LibraryDb,
  step: Step,
  kind: KeptKind,
  keptIds: string[],
  plan: KindPlan,
): Promise<void> {
  const keys = keptIds.map((id) => [step.revision, kind, id]);
  const kept = soundKept(kind, await readRows(db.kept, keys));
  const ids = kept.map(({ id }) => id);
  const present = new Map((await readWholes(db, kind, ids)).map((live) => [live.id, live]));
  const deletions = await db.deletions.bulkGet(ids.map((id) => [kind, id]));
  for (const [at, { id, record, covers }] of kept.entries()) {
    const live = present.get(id);
    if (!live) {
      if (deletions[at]?.revision === step.revision) plan.returning.push(id);
    } else if (!isSame([record, covers], [live.record, live.covers])) {
      (isUntouchedSince(step, kind, live) ? plan.reverting : plan.staying).push(id);
    }
  }
}

export async function planFor(db: LibraryDb, step: Step, kind: KeptKind): Promise<KindPlan> {
  const { revision } = step;
  // The index names the books that are as the step left them, so only the others are read.
  const asLeft = new Set(kind === 'books' ? await db.books.where({ revision }).primaryKeys() : []);
  const added = step.added[kind] ?? [];
  const kept = (await keysOfStep(db, revision)).flatMap(([, of, id]) => (of === kind ? id : []));
  const isAsLeft = (id: string): boolean => asLeft.has(id);
  const others = (ids: string[]): Iterable<string[]> =>
    batches(
      ids.filter((id) => !isAsLeft(id)),
      ROWS_AT_ONCE,
    );
  const plan: KindPlan = {
    leaving: added.filter(isAsLeft),
    reverting: kept.filter(isAsLeft),
    returning: [],
    staying: [],
  };
  for (const ids of others(added)) {
    for (const live of await readWholes(db, kind, ids)) {
      (isUntouchedSince(step, kind, live) ? plan.leaving : plan.staying).push(live.id);
    }
  }
  for (const ids of others(kept)) await planKept(db, step, kind, ids, plan);
  return plan;
}
