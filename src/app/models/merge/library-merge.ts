import type { BookRecord, StoredBook } from '#models/book/book';
import { type Deletion, LIST_KINDS, type ListKind } from '#models/storage/record-kinds';
import type { Choice } from './compared-field';
import type { Conflict } from './conflicts';
import { DeletionRecords, type Side } from './deletion-records';
import { type BookCopies, type BookOutcome, MEMBERSHIP, mergeBook } from './merge-book';
import {
  type FilledCollections,
  mergeCollections,
  type MergeContext,
  mergeList,
} from './merge-lists';
import type { Outcome } from './outcome';

/** All of a library but its books and covers, which may be too many to hold at once. */
export type ShortLists = Record<ListKind, readonly object[]> & { deletions: readonly Deletion[] };

/** The reader's answers, by `conflictKey`. */
export type Choices = ReadonlyMap<string, Choice>;

export function conflictKey({ kind, id }: Pick<Outcome, 'kind' | 'id'>, name: string): string {
  return `${kind}/${id}/${name}`;
}

/** An answer to an earlier preview may no longer be on offer. */
export function choiceIn(conflict: Conflict, answer: Choice | undefined): Choice {
  return answer && (answer !== 'both' || conflict.mayKeepBoth) ? answer : conflict.choice;
}

/** The merge of two libraries. It starts with the short lists, and then takes book after book. */
export class LibraryMerge {
  readonly deletions: DeletionRecords;
  readonly lists: Outcome[];
  readonly leavingIds: ReadonlySet<string>;
  private readonly context: MergeContext;

  /** The books fill `filled` in. A collection that got some was changed, so a second merge keeps it. */
  constructor(
    { here, there }: Record<Side, ShortLists>,
    choices: Choices,
    now: number,
    readonly filled: FilledCollections = { here: new Set(), there: new Set() },
  ) {
    this.deletions = new DeletionRecords(here.deletions, there.deletions);
    this.context = {
      now,
      deletions: this.deletions,
      refereeOf: (outcome) => ({
        now,
        ask: (conflict) => {
          outcome.conflicts.push(conflict);
          const choice = choices.get(conflictKey(outcome, conflict.name));
          return choiceIn(conflict, choice);
        },
      }),
    };
    this.lists = LIST_KINDS.flatMap((kind) => {
      const lists = { here: here[kind], there: there[kind] };
      if (kind === 'collections') return mergeCollections(lists, this.context, filled);
      return mergeList(kind, lists, this.context);
    });
    const leaving = this.lists.filter(
      ({ kind, before, after }) => kind === 'collections' && before && !after,
    );
    this.leavingIds = new Set(leaving.map(({ id }) => id));
  }

  /** Whether the book is, or was, in a collection of this library that goes or changes its id. */
  namesLeavingCollection({ collectionIds, edits }: Partial<StoredBook>): boolean {
    if (this.leavingIds.size === 0) return false;
    const stampedIds = Object.keys(edits ?? {}).map((name) => name.slice(MEMBERSHIP.length));
    return [collectionIds ?? [], stampedIds].flat().some((id) => this.leavingIds.has(id));
  }

  book(copies: BookCopies): BookOutcome {
    const outcome = mergeBook(copies, this.context);
    if (outcome.after) {
      this.noteFilled('here', copies.here, copies.there ?? copies.waiting);
      this.noteFilled('there', copies.there, copies.here ?? copies.waiting);
    }
    return outcome;
  }

  private noteFilled(side: Side, record?: BookRecord, other?: BookRecord): void {
    for (const id of record?.collectionIds ?? []) {
      const stamp = record?.book.edits?.[MEMBERSHIP + id]?.at(-1);
      const isKnown = other && (!stamp || other.book.edits?.[MEMBERSHIP + id]?.includes(stamp));
      if (!isKnown) this.filled[side].add(id);
    }
  }
}
