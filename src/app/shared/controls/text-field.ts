import { Component, input } from '@angular/core';
import { type FormControl, ReactiveFormsModule } from '@angular/forms';
import { TranslatePipe } from '@ngx-translate/core';
import type { KnownKind } from '#services/catalog/known-values';
import { Field } from './field';
import { controlState } from './control-state';
import { FinalX } from './final-x';
import { Suggest } from './suggest';

@Component({
  selector: 'app-text-field',
  imports: [Field, FinalX, ReactiveFormsModule, Suggest, TranslatePipe],
  template: `
    <app-field [label]="label() | translate" [error]="state().error">
      @if (kind() === 'paragraphs') {
        <textarea #control class="control" rows="4" [formControl]="field()"></textarea>
      } @else {
        <input
          #control
          class="control"
          type="text"
          autocomplete="off"
          [attr.inputmode]="kind() === 'line' ? null : 'numeric'"
          [appSuggest]="suggest()"
          [attr.spellcheck]="kind() === 'line'"
          [formControl]="field()"
        />
        @if (kind() === 'isbn') {
          <app-final-x [field]="control" [typed]="state().value" />
        }
      }
    </app-field>
  `,
})
export class TextField {
  /** A translation key. */
  readonly label = input.required<string>();
  readonly field = input.required<FormControl<string | null>>();
  readonly kind = input<'line' | 'paragraphs' | 'isbn'>('line');
  readonly suggest = input<KnownKind | null>(null);

  protected readonly state = controlState(this.field);
}
