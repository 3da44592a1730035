import { inject, Injectable } from '@angular/core';
import { isSame } from '#models/book/book-change';
import { isOutdated, Problem } from '#models/failures/problem';
import { type Choices, LibraryMerge, type ShortLists } from '#models/merge/library-merge';
import { changesCovers } from '#models/merge/merge-book';
import { MergePreview } from '#models/merge/merge-preview';
import { isWritten } from '#models/merge/outcome';
import type { LibraryInfo } from '#models/storage/library-info';
import { LIST_KINDS, soundRecords } from '#models/storage/record-kinds';
import type { OnProgress } from '#models/text/message';
import type { LibraryBuilder } from '#services/backup/library-builder';
import { Database } from '#services/storage/database';
import { recordDeletions, unrecordedDeletions } from '#services/storage/deletions';
import { asStep, type StepNotes } from '#services/storage/kept/steps';
import { readList } from '#services/storage/row-reads';
import type { LibraryDb } from '#services/storage/tables';
import { BookScan } from './book-scan';
import { MergeWriter } from './merge-writer';

export interface MergeSteps {
  /** Each starts its stage, and gives what follows that stage's progress. */
  comparing: () => OnProgress;
  /** Null if the reader declines. If the library changes meanwhile, it is asked again with its answer. */
  decide: (preview: MergePreview, earlier: Choices | null) => Promise<Choices | null>;
  writing: () => OnProgress;
}

/** A preview, with what spares its merge from looking at every book again. */
interface Plan {
  preview: MergePreview;
  basis: LibraryInfo;
  merge: LibraryMerge;
  differingIds: Set<string>;
}

async function bothLists(
  db: LibraryDb,
  info: LibraryInfo,
  { checker }: LibraryBuilder,
): Promise<Record<'here' | 'there', ShortLists>> {
  const rows = [...(await db.deletions.toArray()), ...unrecordedDeletions(info)];
  const here = { deletions: soundRecords('deletions', rows) } as unknown as ShortLists;
  const there = { deletions: checker.deletions } as unknown as ShortLists;
  for (const kind of LIST_KINDS) {
    here[kind] = await readList(db, kind);
    there[kind] = [...(checker.lists.get(kind)?.values() ?? [])];
  }
  return { here, there };
}

function joinedCollections({ deletions }: LibraryMerge): string[] {
  return deletions.ofKind('collections').flatMap(({ id, into }) => (into ? id + into : []));
}

@Injectable({ providedIn: 'root' })
export class BackupMerge {
  private readonly database = inject(Database);

  /** Gives the preview that was applied, or null. If it throws, the library is unchanged. */
  async run(backup: LibraryBuilder, steps: MergeSteps): Promise<MergePreview | null> {
    let choices: Choices | null = null;
    for (;;) {
      try {
        const plan = await this.plan(backup, steps.comparing());
        choices = await steps.decide(plan.preview, choices);
        if (!choices) return null;
        await this.apply(backup, plan, choices, steps.writing());
        return plan.preview;
      } catch (error) {
        if (!isOutdated(error)) throw error;
      }
    }
  }

  private async plan(backup: LibraryBuilder, onProgress: OnProgress): Promise<Plan> {
    const [basis, lists] = await this.database.read(
      async (db, info) => [info, await bothLists(db, info, backup)] as const,
    );
    const merge = new LibraryMerge(lists, new Map(), Date.now());
    const preview = new MergePreview(merge.lists);
    const differingIds = new Set<string>();
    await new BookScan(merge, backup, this.database.readerOf(basis, 'id', 'revision')).run({
      onProgress,
      onMerged: (outcomes) => {
        for (const outcome of outcomes) {
          preview.add(outcome);
          const { id, effect, conflicts } = outcome;
          if (effect || conflicts[0] || isWritten(outcome) || changesCovers(outcome))
            differingIds.add(id);
        }
      },
    });
    // Only the books have shown which collections stay because they were filled.
    for (const outcome of new LibraryMerge(lists, new Map(), Date.now(), merge.filled).lists) {
      preview.add(outcome);
    }
    return { preview, basis, merge, differingIds };
  }

  /** One transaction, so that a kill or a full storage leaves the library as it was. */
  private apply(
    backup: LibraryBuilder,
    plan: Plan,
    choices: Choices,
    onProgress: OnProgress,
  ): Promise<void> {
    return this.database.write(async (db, info) => {
      const isAsShown = info.id === plan.basis.id && info.revision === plan.basis.revision + 1;
      if (!isAsShown) throw new Problem('backup.changedMeanwhile');
      const lists = await bothLists(db, info, backup);
      const merge = new LibraryMerge(lists, choices, Date.now(), plan.merge.filled);
      // A name that the reader chose can join further collections, and so touch further books.
      const isAsPlanned = isSame(joinedCollections(merge), joinedCollections(plan.merge));

      const write = async (notes?: StepNotes): Promise<void> => {
        const writer = new MergeWriter(db, info, backup, notes);
        const scan = new BookScan(merge, backup, (work) => work(db));
        await writer.lists(merge.lists);
        await scan.run({
          onlyIds: isAsPlanned ? plan.differingIds : undefined,
          onProgress,
          onMerged: (outcomes) => writer.books(outcomes),
        });
        const deletions = merge.deletions.news.map((deletion) => ({
          ...deletion,
          bookId:
            deletion.kind === 'covers' ? scan.ownersOfDeletedCovers.get(deletion.id) : undefined,
        }));
        await recordDeletions(db, info, deletions);
      };
      await (plan.preview.changesNothing ? write() : asStep(db, info, 'merge', write));
    });
  }
}
