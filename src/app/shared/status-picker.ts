import { Component, input, output } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { READING_STATUSES, type ReadingStatus } from '../models/book/book';

@Component({
  selector: 'app-status-picker',
  imports: [TranslatePipe],
  template: `
    <fieldset>
      <legend class="label">{{ 'book.status' | translate }}</legend>
      <div class="chips">
        @for (option of statuses; track option) {
          <label class="chip">
            <input
              class="overlay-input"
              type="radio"
              [name]="group"
              [checked]="option === status()"
              (change)="picked.emit(option)"
            />
            {{ 'status.' + option | translate }}
          </label>
        }
      </div>
    </fieldset>
  `,
  styles: `
    .chip {
      flex: 1 1 auto;
      padding-inline: 8px;
    }
  `,
})
export class StatusPicker {
  readonly status = input.required<ReadingStatus>();
  readonly picked = output<ReadingStatus>();

  protected readonly statuses = READING_STATUSES;
  /** Book detail stays in the page beneath Edit book, and their radios must not mix. */
  protected readonly group = crypto.randomUUID();
}
