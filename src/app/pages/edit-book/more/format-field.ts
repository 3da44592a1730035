import { Component, input } from '@angular/core';
import { type FormControl, ReactiveFormsModule } from '@angular/forms';
import { TranslatePipe } from '@ngx-translate/core';
import { type Format, FORMATS } from '#models/book/book';
import { Field } from '#shared/controls/field';

@Component({
  selector: 'app-format-field',
  imports: [Field, ReactiveFormsModule, TranslatePipe],
  template: `
    <app-field [label]="'book.format' | translate">
      <select #control class="control" [formControl]="field()">
        <option [ngValue]="null">{{ 'edit.noFormat' | translate }}</option>
        @for (format of formats; track format) {
          <option [ngValue]="format">{{ 'formats.' + format | translate }}</option>
        }
      </select>
    </app-field>
  `,
})
export class FormatField {
  readonly field = input.required<FormControl<Format | null>>();

  protected readonly formats = FORMATS;
}
