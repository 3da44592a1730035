import { isSame } from '#models/book/book-change';
import { marksOf } from '#models/book/edit-marks';
import { type Fields, isTimed, revived, timeOf } from '#models/book/edit-stamps';
import type { Cover } from '#models/covers/cover';
import type { Deletion } from '#models/storage/record-kinds';
import type { Referee } from './conflicts';

export type Side = 'here' | 'there';
type DeletedKind = Deletion['kind'];

const keyOf = (kind: DeletedKind, id: string): string => `${kind}/${id}`;

function byKey(deletions: readonly Deletion[]): Map<string, Deletion> {
  return new Map(deletions.map((deletion) => [keyOf(deletion.kind, deletion.id), deletion]));
}

function joinedDeletions(one: Deletion | undefined, other: Deletion): Deletion {
  if (!one || isSame(one, other)) return other;
  const marks = [...new Set([...(one.seen ?? []), ...(other.seen ?? [])])].sort();
  // One that has seen all that the other has, and more, is the later whatever the clocks say.
  const [oneSawAll, otherSawAll] = [one, other].map(
    ({ seen = [] }) => seen.length === marks.length,
  );
  const isLater =
    oneSawAll === otherSawAll
      ? Date.parse(other.deletedAt) > Date.parse(one.deletedAt)
      : otherSawAll;
  return {
    ...one,
    deletedAt: isLater ? other.deletedAt : one.deletedAt,
    seen: marks.length > 0 ? marks : undefined,
    into: [one.into, other.into].sort()[0],
  };
}

/** Without marks, only the clocks can tell. */
function isChangedAfter(record: Fields, covers: readonly Cover[], deletedAt: number): boolean {
  const stamps = Object.values(record.edits ?? {}).flat();
  const photos = covers.filter(({ kind }) => kind === 'user_photo');
  const times = [...stamps.map(timeOf), ...photos.map(({ addedAt }) => Date.parse(addedAt))];
  return times.some((time) => time > deletedAt);
}

/** What either library has deleted, and what of that still holds after the merge. */
export class DeletionRecords {
  private readonly sides: Record<Side, Map<string, Deletion>>;
  private readonly merged: Map<string, Deletion>;

  constructor(here: readonly Deletion[], there: readonly Deletion[]) {
    this.sides = { here: byKey(here), there: byKey(there) };
    this.merged = new Map(this.sides.here);
    for (const deletion of there) this.add(deletion);
  }

  /** Those that this library has yet to record. */
  get news(): Deletion[] {
    return [...this.merged]
      .filter(([key, deletion]) => !isSame(this.sides.here.get(key), deletion))
      .map(([, deletion]) => deletion);
  }

  find(kind: DeletedKind, id: string, side?: Side): Deletion | undefined {
    return (side ? this.sides[side] : this.merged).get(keyOf(kind, id));
  }

  ofKind(kind: DeletedKind): Deletion[] {
    return [...this.merged.values()].filter((deletion) => deletion.kind === kind);
  }

  add(deletion: Deletion): void {
    const key = keyOf(deletion.kind, deletion.id);
    this.merged.set(key, joinedDeletions(this.merged.get(key), deletion));
  }

  /** For a record that is there after the merge. */
  drop(kind: DeletedKind, id: string): void {
    this.merged.delete(keyOf(kind, id));
  }

  /** The record of that side, if it has a change that the other side's deletion did not see. */
  survivor<T extends object>(
    { record, covers = [], side }: { record: T; covers?: readonly Cover[]; side: Side },
    deletion: Deletion,
    { ask, now }: Referee,
  ): T | undefined {
    const deletedAt = Date.parse(deletion.deletedAt);
    if (!deletion.seen)
      return isChangedAfter(record as Fields, covers, deletedAt) ? record : undefined;
    const seen = new Set(deletion.seen);
    const unseen = marksOf(record, covers).filter((mark) => !seen.has(mark));
    if (unseen.length === 0) return undefined;
    if (unseen.some(isTimed)) return record;

    // The copies differed before there were stamps.
    const [keeping, deleting] =
      side === 'here' ? (['left', 'right'] as const) : (['right', 'left'] as const);
    const isOlder = Date.parse((record as Fields)['updatedAt'] as string) <= deletedAt;
    const values: [boolean, boolean] = [side === 'here', side === 'there'];
    if (ask({ name: 'kept', values, choice: isOlder ? deleting : keeping }) === keeping) {
      return revived(record, now);
    }
    this.add({ ...deletion, seen: unseen });
    return undefined;
  }
}
