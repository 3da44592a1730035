import { Component, inject } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline } from 'ionicons/icons';
import { Language } from '#services/settings/language';
import { IconButton } from '#shared/controls/icon-button';
import { StatusPicker } from '#shared/book/status-picker';
import { BookEditor } from '../book-editor';
import { DayField } from './day-field';

@Component({
  selector: 'app-reading-section',
  imports: [DayField, IconButton, StatusPicker, TranslatePipe],
  template: `
    @let book = editor.value();
    @let fields = editor.form.controls;
    <app-status-picker [status]="book.readingStatus" [pick]="editor.reading.setStatus" />
    @if (book.readingStatus !== 'unread' || book.startedAt || book.finishedAt) {
      <div class="dates">
        <app-day-field
          label="book.startedAt"
          clearLabel="edit.clearStartedAt"
          [field]="fields.startedAt"
        />
        <app-day-field
          label="book.finishedAt"
          clearLabel="edit.clearFinishedAt"
          [field]="fields.finishedAt"
        />
      </div>
    }
    @if (book.earlierReadings.length > 0) {
      <fieldset>
        <legend class="label">{{ 'readings.earlier' | translate }}</legend>
        @for (reading of book.earlierReadings; track reading) {
          @let dates = language.period(reading);
          <p>
            {{ dates }}
            <button
              [appIcon]="removeIcon"
              [label]="'readings.remove' | translate: { dates }"
              (click)="editor.reading.removeEarlier(reading)"
            ></button>
          </p>
        }
      </fieldset>
    }
  `,
  styles: `
    .dates {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(min(13rem, 100%), 1fr));
      gap: 16px 12px;
    }
    p {
      display: flex;
      align-items: center;
      justify-content: space-between;
    }
  `,
  host: { class: 'stack' },
})
export class ReadingSection {
  protected readonly editor = inject(BookEditor);
  protected readonly language = inject(Language);
  protected readonly removeIcon = closeOutline;
}
