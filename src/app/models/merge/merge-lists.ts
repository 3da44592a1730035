import { type Collection, collectionNameKey } from '#models/book/collection';
import { revived } from '#models/book/edit-stamps';
import { idOf, type ListKind, RECORD_KINDS } from '#models/storage/record-kinds';
import type { Conflict, Referee } from './conflicts';
import type { DeletionRecords, Side } from './deletion-records';
import { mergeRecords } from './merge-record';
import { changesBetween, effectOf, type Outcome } from './outcome';

export interface MergeContext {
  now: number;
  deletions: DeletionRecords;
  /** Decides the conflicts of one record, and notes them in its outcome. */
  refereeOf: (outcome: { kind: Outcome['kind']; id: string; conflicts: Conflict[] }) => Referee;
}

/** The ids of the collections that a side has put books into, unknown to the other. */
export type FilledCollections = Record<Side, Set<string>>;

type Listed = { id: string } | { year: number };

/** A kind without stamps is never edited. Of a badge's two times, this takes the earlier. */
function eitherOf<T>(here: T, there: T): T {
  return JSON.stringify(there) < JSON.stringify(here) ? there : here;
}

function finish(outcome: Outcome, shownBefore: object | undefined, context: MergeContext): void {
  const { kind, id, after, conflicts } = outcome;
  const deletion = context.deletions.find(kind, id, shownBefore ? 'there' : 'here');
  outcome.changes = shownBefore && after ? changesBetween(shownBefore, after, conflicts) : [];
  outcome.effect = effectOf({ ...outcome, before: shownBefore }, deletion !== undefined);
  if (after) context.deletions.drop(kind, id);
}

function mergeById(
  kind: ListKind,
  lists: Record<Side, readonly object[]>,
  context: MergeContext,
  filled?: FilledCollections,
): Outcome[] {
  const [ours, theirs] = [lists.here, lists.there].map(
    (records) => new Map(records.map((record) => [idOf(record as Listed), record])),
  ) as [Map<string, object>, Map<string, object>];
  const isStamped = 'edits' in RECORD_KINDS[kind].schema.entries;
  return [...new Set([...ours.keys(), ...theirs.keys()])].map((id) => {
    const [before, there] = [ours.get(id), theirs.get(id)];
    const record = (before ?? there) as object;
    const outcome: Outcome = { kind, id, named: record, before, changes: [], conflicts: [] };
    const referee = context.refereeOf(outcome);
    if (before && there) {
      outcome.after = isStamped ? mergeRecords(before, there, referee) : eitherOf(before, there);
      return outcome;
    }
    const side = before ? 'here' : 'there';
    const deletion = context.deletions.find(kind, id, before ? 'there' : 'here');
    if (!deletion || deletion.into) return { ...outcome, after: record };
    outcome.after = context.deletions.survivor({ record, side }, deletion, referee);
    if (filled?.[side].has(id)) outcome.after ??= revived(record, context.now);
    return outcome;
  });
}

export function mergeList(
  kind: ListKind,
  lists: Record<Side, readonly object[]>,
  context: MergeContext,
): Outcome[] {
  const outcomes = mergeById(kind, lists, context);
  for (const outcome of outcomes) finish(outcome, outcome.before, context);
  return outcomes;
}

/** The id that a collection has now. It only ever passes to a lower one, so all devices agree. */
export function presentIdOf(id: string, deletions: DeletionRecords): string {
  const into = deletions.find('collections', id)?.into;
  return into && into < id ? presentIdOf(into, deletions) : id;
}

/** Collections of one name become one. The deletion of the other's id says where it went. */
export function mergeCollections(
  lists: Record<Side, readonly object[]>,
  context: MergeContext,
  filled: FilledCollections,
): Outcome[] {
  const { deletions, now } = context;
  const merged = mergeById('collections', lists, context, filled) as Outcome<Collection>[];
  const outcomes = new Map(merged.map((outcome) => [outcome.id, outcome]));
  const shownBefore = new Map(merged.map(({ id, before }) => [id, before]));

  const join = (leaving: Outcome<Collection>, id: string, isAsked: boolean): void => {
    const target = outcomes.get(id) ?? {
      kind: 'collections',
      id,
      named: leaving.named,
      changes: [],
      conflicts: [],
    };
    const referee = isAsked
      ? context.refereeOf(target)
      : { now, ask: ({ choice }: Conflict) => choice };
    const record = { ...(leaving.after as Collection), id };
    const deletion = deletions.find('collections', id);
    const side = leaving.before ? 'here' : 'there';
    if (target.after) target.after = mergeRecords(target.after, record, referee);
    else target.after = deletion ? deletions.survivor({ record, side }, deletion, referee) : record;
    outcomes.set(id, target);
    leaving.after = undefined;
    if (!target.after) return;
    shownBefore.set(id, shownBefore.get(id) ?? leaving.before);
    shownBefore.delete(leaving.id);
  };

  for (const outcome of merged) {
    const id = presentIdOf(outcome.id, deletions);
    if (outcome.after && id !== outcome.id) join(outcome, id, true);
  }
  const idsByName = new Map<string, string>();
  for (const outcome of [...outcomes.values()].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    if (!outcome.after) continue;
    const nameKey = collectionNameKey(outcome.after.name);
    const into = idsByName.get(nameKey) ?? outcome.id;
    idsByName.set(nameKey, into);
    if (into === outcome.id) continue;
    join(outcome, into, false);
    deletions.add({
      kind: 'collections',
      id: outcome.id,
      deletedAt: new Date(now).toISOString(),
      into,
    });
  }
  for (const outcome of outcomes.values()) finish(outcome, shownBefore.get(outcome.id), context);
  return [...outcomes.values()];
}
