import { inject, Injectable } from '@angular/core';
import type { Observable } from 'rxjs';
import { Problem } from '#models/failures/problem';
import { soundSteps, type Step } from '#models/storage/kept';
import type { LibraryInfo } from '#models/storage/library-info';
import type { OnProgress } from '#models/text/message';
import { checkLibrary } from '#services/book/undo';
import { Database, type Work } from '#services/storage/database';
import { recordRemoval } from '#services/storage/deletions';
import { dropSteps } from '#services/storage/kept/steps';
import type { LibraryDb } from '#services/storage/tables';
import { watch } from '#services/storage/watch';
import { type KindPlan, PLAN_KINDS, planFor } from './step-plan';
import { StepReversal } from './step-reversal';

/** A step is named by its library, and by the revision of its write. */
export type StepName = Pick<LibraryInfo, 'id' | 'revision'>;

/** A step with what taking it back would do now. */
export interface PlannedStep extends StepName, Pick<Step, 'kind' | 'keptAt'> {
  books: KindPlan;
  collections: KindPlan;
}

async function stepNamed(db: LibraryDb, info: LibraryInfo, name: StepName): Promise<Step> {
  checkLibrary(info, name);
  const [step] = soundSteps([await db.steps.get(name.revision)]);
  if (!step) throw new Problem('deleted.gone');
  return step;
}

/** Takes back list imports, merges, and merges of duplicates or of collections. */
@Injectable({ providedIn: 'root' })
export class Steps {
  private readonly database = inject(Database);

  /** The last step of each kind, the newest first. */
  watchLast(): Observable<PlannedStep[]> {
    return watch(this.database, async (db, { id }) => {
      const newestFirst = soundSteps(await db.steps.toArray()).reverse();
      const last = newestFirst.filter(
        (step) => step === newestFirst.find(({ kind }) => kind === step.kind),
      );
      const planned: PlannedStep[] = [];
      for (const step of last) {
        const { kind, keptAt, revision } = step;
        const books = await planFor(db, step, 'books');
        const collections = await planFor(db, step, 'collections');
        planned.push({ id, revision, kind, keptAt, books, collections });
      }
      return planned;
    });
  }

  /** All or nothing. Gives the number of books that stay, because they have been changed since. */
  async takeBack(name: StepName, onProgress?: OnProgress): Promise<number> {
    let staying = 0;
    const reverse: Work<StepReversal> = async (db, info) => {
      const step = await stepNamed(db, info, name);
      const reversal = new StepReversal(db, info, step);
      for (const kind of PLAN_KINDS) {
        const plan = await planFor(db, step, kind);
        if (kind === 'books') staying = plan.staying.length;
        onProgress?.(kind === 'books' ? 0.4 : 0.9);
        await reversal.carryOut(kind, plan);
      }
      await dropSteps(db, [step.revision]);
      return reversal;
    };
    const { kind } = await this.database.read((db, info) => stepNamed(db, info, name));
    // A list only adds, so taking it back stores nothing, and works on a full storage.
    if (kind === 'list') await this.database.delete(reverse);
    else
      await this.database.write(async (db, info) =>
        recordRemoval(db, info, await reverse(db, info)),
      );
    return staying;
  }
}
