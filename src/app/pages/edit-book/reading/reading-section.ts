import { Component, inject } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline } from 'ionicons/icons';
import { IconButton } from '#shared/controls/icon-button';
import { ReadingTexts } from '#shared/book/reading-texts';
import { StatusPicker } from '#shared/book/status-picker';
import { BookEditor } from '../book-editor';
import { DayField } from '../day-field';

@Component({
  selector: 'app-reading-section',
  imports: [DayField, IconButton, StatusPicker, TranslatePipe],
  template: `
    @let book = draft.value();
    <app-status-picker [status]="book.readingStatus" [pick]="draft.setStatus" />
    @if (texts.outsideForm(book).join(' · '); as facts) {
      <p>{{ facts }}</p>
    }
    @if (draft.takesDates()) {
      <div class="dates">
        <app-day-field
          label="book.startedAt"
          clearLabel="edit.clearStartedAt"
          [field]="fields.startedAt"
          (typed)="draft.type('startedAt', $event)"
        />
        @if (book.readingStatus !== 'stopped' || book.finishedAt) {
          <app-day-field
            label="book.finishedAt"
            clearLabel="edit.clearFinishedAt"
            [field]="fields.finishedAt"
            (typed)="draft.type('finishedAt', $event)"
          />
        }
      </div>
    }
    @if (book.earlierReadings.length > 0) {
      <fieldset>
        <legend class="label">{{ 'readings.earlier' | translate }}</legend>
        @for (reading of book.earlierReadings; track $index) {
          @let dates = texts.period(reading);
          <p>
            {{ dates }}
            <button
              [appIcon]="removeIcon"
              [label]="'readings.remove' | translate: { dates }"
              (click)="draft.removeEarlier($index)"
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
  private readonly editor = inject(BookEditor);
  protected readonly draft = this.editor.reading;
  protected readonly fields = this.editor.form.controls;
  protected readonly texts = inject(ReadingTexts);
  protected readonly removeIcon = closeOutline;
}
