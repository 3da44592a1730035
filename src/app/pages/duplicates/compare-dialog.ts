import { Component, computed, inject, input, output, signal, viewChild } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { combineLatest, switchMap } from 'rxjs';
import type { BookRecord } from '#models/book/book';
import { isBlank, isSame } from '#models/book/book-change';
import type { Choice, ComparedField } from '#models/merge/compared-field';
import type { Pair } from '#models/merge/duplicates/duplicate-search';
import { type Choices, comparedFields } from '#models/merge/duplicates/joined-book';
import { Books } from '#services/book/books';
import { Language } from '#services/settings/language';
import { LibrarySummary } from '#services/storage/library-summary';
import { BookCover } from '#shared/book/book-cover';
import { Modal } from '#shared/dialogs/modal';
import { BookComparison } from '#shared/merge/book-comparison';
import { Outcome } from '#shared/tasks/outcome';
import { Task } from '#shared/tasks/task';
import { PairActions } from './pair-actions';

/** The questions come first, and then what else differs. A description may be long, and is last. */
function placeOf({ name, values, choice }: ComparedField): number {
  if (choice) return 0;
  if (name === 'description') return 3;
  return isSame(...values) ? 2 : 1;
}

@Component({
  selector: 'app-compare-dialog',
  imports: [BookComparison, BookCover, IonButton, Modal, Outcome, TranslatePipe],
  templateUrl: './compare-dialog.html',
  styleUrl: './compare-dialog.scss',
})
export class CompareDialog {
  private readonly books = inject(Books);
  private readonly actions = inject(PairActions);
  private readonly language = inject(Language);
  private readonly collections = inject(LibrarySummary).collections;
  private readonly modal = viewChild.required(Modal);
  private readonly choices = signal<Choices>({});

  readonly pair = input.required<Pair>();
  readonly closed = output();

  private readonly records = toSignal(
    toObservable(this.pair).pipe(
      switchMap(({ older, newer }) =>
        combineLatest([this.books.watch(older.id), this.books.watch(newer.id)]),
      ),
    ),
  );
  protected readonly task = new Task();
  protected readonly headings = computed(() =>
    ['duplicates.older', 'duplicates.newer'].map((key) => this.language.text(key)),
  );
  protected readonly rows = computed(() => {
    const [left, right] = this.records() ?? [];
    if (!left || !right) return [];
    const rows = [
      ...comparedFields(left.book, right.book, this.choices()),
      ...this.rowsBesideFields(left, right),
    ];
    return rows.sort((a, b) => placeOf(a) - placeOf(b));
  });
  protected readonly hasQuestions = computed(() => this.rows().some(({ choice }) => choice));

  protected choose({ name, choice }: { name: string; choice: Choice }): void {
    this.choices.update((choices) => ({ ...choices, [name]: choice }));
  }

  protected merge(): void {
    this.closeAfter(() => this.actions.merge(this.pair(), this.choices()));
  }

  protected keepBoth(): void {
    this.closeAfter(() => this.actions.keepBoth(this.pair()));
  }

  private closeAfter(answer: () => Promise<void>): void {
    const { dialog } = this.modal();
    void this.task.run(() => answer().then(() => dialog.close()));
  }

  private rowsBesideFields(left: BookRecord, right: BookRecord): ComparedField[] {
    const row = (name: string, valueOf: (record: BookRecord) => unknown): ComparedField => ({
      name,
      values: [valueOf(left), valueOf(right)],
    });
    return [
      row('collectionIds', ({ collectionIds }) =>
        this.collections().flatMap(({ id, name }) => (collectionIds.includes(id) ? name : [])),
      ),
      row('covers', ({ covers: { length: count } }) =>
        count ? this.language.text({ key: 'covers.count', params: { count } }) : null,
      ),
      row('createdAt', ({ book }) => book.createdAt),
    ].filter(({ values }) => !values.every(isBlank));
  }
}
