import { Component, computed, inject, input, model } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import type { DateParts } from '#models/reading/typed-reading';
import type { Message } from '#models/text/message';
import { Language } from '#services/settings/language';
import { MessagePipe } from '#shared/tasks/message-pipe';

function twoDigitsUpTo(last: number): string[] {
  return Array.from({ length: last }, (_, at) => String(at + 1).padStart(2, '0'));
}

/** A date of which the reader may know only the month or the year. No system's picker takes that. */
@Component({
  selector: 'app-rough-date-field',
  imports: [MessagePipe, TranslatePipe],
  template: `
    <fieldset>
      <legend class="label">{{ label() | translate }}</legend>
      <div class="parts">
        <input
          #year
          class="control"
          type="text"
          inputmode="numeric"
          autocomplete="off"
          [attr.aria-label]="'book.year' | translate"
          [attr.aria-invalid]="error() !== null"
          [attr.aria-describedby]="error() && errorId"
          [placeholder]="'book.year' | translate"
          [value]="parts().year"
          (input)="set('year', year.value)"
        />
        @for (choice of choices(); track choice.part) {
          <select
            #select
            class="control"
            [class]="choice.part"
            [class.blank]="!parts()[choice.part]"
            [attr.aria-label]="choice.label | translate"
            (change)="set(choice.part, select.value)"
          >
            <option value="">{{ choice.label | translate }}</option>
            @for (option of choice.options; track option.value) {
              <option [value]="option.value" [selected]="option.value === parts()[choice.part]">
                {{ option.text }}
              </option>
            }
          </select>
        }
      </div>
      @if (error(); as message) {
        <p class="error" role="alert" [id]="errorId">{{ message | message }}</p>
      }
    </fieldset>
  `,
  styles: `
    .parts {
      display: flex;
      flex-wrap: wrap;
      gap: 8px;
    }
    .control {
      flex: 1 1 4.25em;
      width: 0;
      padding-inline: 10px;
    }
    select.control {
      padding-right: 24px;
      background-position:
        right 14px center,
        right 8px center;
    }
    .month {
      flex: 6 1 6em;
    }
    .blank {
      color: var(--ink-soft);
    }
    .error {
      margin-top: 6px;
    }
  `,
})
export class RoughDateField {
  private readonly locale = inject(Language).locale;

  readonly label = input.required<string>();
  readonly parts = model.required<DateParts>();
  readonly error = input<Message | null>(null);

  protected readonly errorId = crypto.randomUUID();
  protected readonly choices = computed(() => {
    const names = new Intl.DateTimeFormat(this.locale(), { month: 'long' });
    const months = twoDigitsUpTo(12).map((value, at) => ({
      value,
      text: names.format(new Date(2000, at)),
    }));
    const days = twoDigitsUpTo(31).map((value, at) => ({ value, text: String(at + 1) }));
    return [
      { part: 'month', label: 'readings.month', options: months },
      { part: 'day', label: 'readings.day', options: days },
    ] as const;
  });

  protected set(part: keyof DateParts, value: string): void {
    this.parts.update((parts) => ({ ...parts, [part]: value }));
  }
}
