import { inject, Injectable } from '@angular/core';
import type { Pair } from '#models/merge/duplicates/duplicate-search';
import type { Choices } from '#models/merge/duplicates/joined-book';
import { Undo } from '#services/book/undo';
import { Steps } from '#services/deleted/steps';
import { BookJoiner } from '#services/merge/duplicates/book-joiner';
import { KeptPairs } from '#services/merge/duplicates/kept-pairs';

/** The two answers to a pair. Each can be undone. */
@Injectable({ providedIn: 'root' })
export class PairActions {
  private readonly joiner = inject(BookJoiner);
  private readonly keptPairs = inject(KeptPairs);
  private readonly steps = inject(Steps);
  private readonly undo = inject(Undo);

  async merge({ older, newer }: Pair, choices: Choices): Promise<void> {
    const step = await this.joiner.join(older.id, newer.id, choices);
    const { title } = choices['title'] === 'right' ? newer : older;
    this.undo.offer({
      message: { key: 'duplicates.merged', params: { title } },
      takeBack: () => this.steps.takeBack(step),
    });
  }

  async keepBoth({ older, newer }: Pair): Promise<void> {
    const id = await this.keptPairs.add([older.id, newer.id]);
    this.undo.offer({
      message: { key: 'duplicates.kept', params: { title: older.title } },
      takeBack: () => this.keptPairs.remove(id),
    });
  }
}
