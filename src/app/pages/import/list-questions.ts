import { Component, computed, inject, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { DAY_ORDERS, readDay } from '#models/lists/cells/days';
import type { ListPreview } from '#models/lists/list-preview';
import { ListDraft } from '#services/lists/list-draft';
import { Language } from '#services/settings/language';
import { Outcome } from '#shared/tasks/outcome';
import { type Answer, Question } from './question';

/** What the file cannot say. */
@Component({
  selector: 'app-list-questions',
  imports: [Outcome, Question, TranslatePipe],
  template: `
    @let choices = draft.choices();
    @if (preview().ambiguousDate; as date) {
      <app-question
        [text]="'lists.askDayOrder' | translate: { date }"
        [answers]="days()"
        [chosen]="choices.dayOrder"
        (answered)="draft.choose({ dayOrder: $event })"
      />
      @if (isUrgent() && !choices.dayOrder) {
        <app-outcome [message]="{ key: 'lists.dayOrderNeeded' }" [isFailure]="true" />
      }
    }
    @if (preview().areOwned !== null) {
      <app-question
        [text]="'lists.askOwned' | translate"
        [hint]="'lists.askOwnedHint' | translate"
        [answers]="yesOrNo()"
        [chosen]="choices.areOwned ?? preview().areOwned === true"
        (answered)="draft.choose({ areOwned: $event })"
      />
    }
    @if (preview().isToReadWished !== null) {
      <app-question
        [text]="'lists.askWishlist' | translate"
        [answers]="yesOrNo()"
        [chosen]="choices.isToReadWished ?? preview().isToReadWished === true"
        (answered)="draft.choose({ isToReadWished: $event })"
      />
    }
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class ListQuestions {
  private readonly language = inject(Language);
  protected readonly draft = inject(ListDraft);

  readonly preview = input.required<ListPreview>();
  /** The reader wants to go on, so an open question says that it needs an answer. */
  readonly isUrgent = input.required<boolean>();

  protected readonly yesOrNo = computed((): Answer<boolean>[] => [
    { value: true, label: this.language.text('lists.yes') },
    { value: false, label: this.language.text('lists.no') },
  ]);
  protected readonly days = computed(() =>
    DAY_ORDERS.map((value) => ({
      value,
      label: this.language.day(readDay(this.preview().ambiguousDate ?? '', value) ?? ''),
    })),
  );
}
