import { Component, computed, inject, input, output, viewChild } from '@angular/core';
import { FormControl } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import * as v from 'valibot';
import { describeIssue } from '#models/book/field-rules';
import { type Goal, type GoalUnit, isSet } from '#models/reading/year/goal';
import { RECORD_KINDS } from '#models/storage/record-kinds';
import { Goals } from '#services/reading/goals';
import { NumberField, type TypedNumber } from '#shared/controls/number-field';
import { Modal } from '#shared/dialogs/modal';
import { Outcome } from '#shared/tasks/outcome';
import { Task } from '#shared/tasks/task';

function controlFor(goal: Goal, unit: GoalUnit): FormControl<TypedNumber> {
  return new FormControl<TypedNumber>(goal[unit] ?? null, ({ value }) => {
    const { issues } = v.safeParse(RECORD_KINDS.goals.schema.entries[unit], value);
    return issues ? { message: describeIssue(issues[0]) } : null;
  });
}

@Component({
  selector: 'app-goal-dialog',
  imports: [IonButton, Modal, NumberField, Outcome, TranslatePipe],
  template: `
    @let title = 'goal.title' | translate: { year: '' + goal().year };
    <dialog [appModal]="title" (close)="closed.emit()">
      <h2>{{ title }}</h2>
      <form class="stack" (submit)="submit($event)">
        <p class="hint">{{ 'goal.hint' | translate }}</p>
        <app-number-field label="year.booksColumn" [field]="fields().books" />
        <app-number-field label="book.pages" [field]="fields().pages" />
        @if (task.failure(); as failure) {
          <app-outcome [message]="failure" [isFailure]="true" />
        }
        <div class="actions wide">
          @if (isSet(goal())) {
            <ion-button fill="outline" (click)="save({})">{{
              'goal.remove' | translate
            }}</ion-button>
          }
          <ion-button type="submit">{{ 'actions.save' | translate }}</ion-button>
        </div>
      </form>
    </dialog>
  `,
})
export class GoalDialog {
  private readonly goals = inject(Goals);
  private readonly modal = viewChild.required(Modal);

  readonly goal = input.required<Goal>();
  readonly closed = output();

  protected readonly isSet = isSet;
  protected readonly task = new Task();
  protected readonly fields = computed(() => ({
    books: controlFor(this.goal(), 'books'),
    pages: controlFor(this.goal(), 'pages'),
  }));

  protected submit(event: Event): void {
    event.preventDefault();
    const { books, pages } = this.fields();
    for (const field of [books, pages]) field.markAsTouched();
    if (books.invalid || pages.invalid) return;
    this.save({ books: Number(books.value) || undefined, pages: Number(pages.value) || undefined });
  }

  protected save(amounts: Pick<Goal, GoalUnit>): void {
    void this.task.run(async () => {
      await this.goals.save({ year: this.goal().year, ...amounts });
      this.modal().dialog.close();
    });
  }
}
