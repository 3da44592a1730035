import type { StoredBook } from '#models/book/book';
import { isSame } from '#models/book/book-change';
import type { Collection } from '#models/book/collection';
import type { ComparedField } from './compared-field';
import type { Conflict } from './conflicts';
import type { BookOutcome } from './merge-book';
import type { Effect, Outcome } from './outcome';

/** A book, a collection or a goal, with the fields that change or are in conflict. */
export interface PreviewEntry<Field = ComparedField> {
  kind: Outcome['kind'];
  id: string;
  name: string;
  author?: string;
  fields: Field[];
}

const LISTED_KINDS: readonly Outcome['kind'][] = ['books', 'collections', 'goals'];

/** What a merge would do. It holds a line for each record, and never the record. */
export class MergePreview {
  readonly conflicts: PreviewEntry<Conflict>[] = [];
  readonly entries: Record<Effect, PreviewEntry[]> = {
    added: [],
    changed: [],
    deleted: [],
    stays: [],
    returns: [],
  };
  /** Badges, dismissed suggestions and the like, which have no name to list. */
  otherRecords = 0;
  coversLeftOut = 0;
  private readonly collectionNames = new Map<string, string>();

  constructor(lists: readonly Outcome[]) {
    for (const { kind, id, before, after } of lists) {
      const record = (after ?? before) as Collection | undefined;
      if (kind === 'collections' && record) this.collectionNames.set(id, record.name);
    }
  }

  get changesNothing(): boolean {
    const { stays, ...others } = this.entries;
    const lists = [...Object.values(others), stays.flatMap(({ fields }) => fields), this.conflicts];
    return this.otherRecords === 0 && lists.every(({ length }) => length === 0);
  }

  add(outcome: Outcome | BookOutcome): void {
    const { kind, id, effect, conflicts } = outcome;
    if ('coversLeftOut' in outcome) this.coversLeftOut += outcome.coversLeftOut;
    if (!LISTED_KINDS.includes(kind)) {
      if (effect === 'added' || effect === 'deleted') this.otherRecords++;
      return;
    }
    const { title, name, authors } = outcome.named as Partial<StoredBook & Collection>;
    const entry = { kind, id, name: title ?? name ?? id, author: authors?.[0] };
    if (conflicts.length > 0) this.conflicts.push({ ...entry, fields: conflicts });
    // Its fate is the reader's to choose.
    if (!effect || conflicts.some((conflict) => conflict.name === 'kept')) return;
    const fields = outcome.changes.flatMap((field) => this.withNames(field));
    if (effect !== 'changed' || fields.length > 0) this.entries[effect].push({ ...entry, fields });
  }

  /** A book may still name a deleted collection, which the reader does not see. */
  private withNames(field: ComparedField): ComparedField[] {
    if (field.name !== 'collectionIds') return [field];
    const [before, after] = (field.values as string[][]).map((ids) =>
      ids.flatMap((id) => this.collectionNames.get(id) ?? []).sort(),
    );
    return isSame(before, after) ? [] : [{ ...field, values: [before, after] }];
  }
}
