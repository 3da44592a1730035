import { Component, input, signal } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { READING_STATUSES, type ReadingStatus } from '#models/book/book';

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
              [checked]="option === (pending() ?? status())"
              (change)="choose(option)"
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
  /** Settles once `status` has changed, or is certain not to. */
  readonly pick = input.required<(status: ReadingStatus) => Promise<unknown>>();

  /** The radios move by themselves, and move back only if this followed them. */
  protected readonly pending = signal<ReadingStatus | null>(null);
  protected readonly statuses = READING_STATUSES;
  /** Book detail stays in the page beneath Edit book, and their radios must not mix. */
  protected readonly group = crypto.randomUUID();

  protected async choose(status: ReadingStatus): Promise<void> {
    this.pending.set(status);
    await this.pick()(status);
    if (this.pending() === status) this.pending.set(null);
  }
}
