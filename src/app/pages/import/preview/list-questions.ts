import { Component, computed, inject, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { DAY_ORDERS, readDay } from '#models/lists/cells/days';
import { RATING_SCALES } from '#models/lists/cells/ratings';
import type { ListPreview } from '#models/lists/list-preview';
import { ListDraft } from '#services/lists/list-draft';
import { Language } from '#services/settings/language';
import { CurrencySelect } from '#shared/loans/currency-select';
import { MessagePipe } from '#shared/tasks/message-pipe';
import { Outcome } from '#shared/tasks/outcome';
import { type Answer, Question } from './question';

/** What the file cannot say. */
@Component({
  selector: 'app-list-questions',
  imports: [CurrencySelect, MessagePipe, Outcome, Question, TranslatePipe],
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
    @if (preview().ratingScale.isOpen) {
      <app-question
        [text]="'lists.askScale' | translate"
        [answers]="scales"
        [chosen]="choices.ratingScale ?? preview().ratingScale.best"
        (answered)="draft.choose({ ratingScale: $event })"
      />
    }
    @if (preview().currency.isOpen) {
      <label class="currency">
        {{ 'lists.askCurrency' | translate }}
        <select
          class="control"
          [appCurrency]="choices.currency ?? preview().currency.code"
          (chosen)="draft.choose({ currency: $event })"
        ></select>
      </label>
    }
    @for (crowded of preview().crowded; track crowded.column) {
      @let column = preview().columns[crowded.column]!.name | message;
      <app-question
        [text]="'lists.askCollections' | translate: { column, count: crowded.count }"
        [answers]="yesOrNo()"
        [chosen]="choices.keepsCollections?.[crowded.column] ?? crowded.isKept"
        (answered)="keepCollections(crowded.column, $event)"
      />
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
    .currency {
      display: grid;
      gap: 8px;
      font: 600 1.0625rem / 1.35 var(--serif);
    }
    select {
      font-family: var(--ion-font-family);
      font-weight: 400;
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
  protected readonly scales = RATING_SCALES.map((value) => ({ value, label: String(value) }));

  protected keepCollections(column: number, isKept: boolean): void {
    const { keepsCollections } = this.draft.choices();
    this.draft.choose({ keepsCollections: { ...keepsCollections, [column]: isKept } });
  }
}
