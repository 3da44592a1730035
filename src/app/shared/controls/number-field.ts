import { Component, computed, input } from '@angular/core';
import type { FormControl } from '@angular/forms';
import { TranslatePipe } from '@ngx-translate/core';
import { parseWholeNumber, parseYear } from '#models/book/book-schema';
import { lengthText, parseLength } from '#models/book/words/length';
import { Field } from './field';
import { type Notation, TypedValue } from './typed-value';

/** Text that is no number stays text, so that nothing typed is lost and the rule refuses it. */
export type TypedNumber = number | string | null;

function notation(
  parse: (text: string) => number | null,
  write: (value: number) => string = String,
): Notation<string, TypedNumber> {
  return {
    show: (value) => (typeof value === 'number' ? write(value) : (value ?? '')),
    read: (text) => (Number.isNaN(parse(text)) ? text : parse(text)),
  };
}

const NOTATIONS = {
  whole: notation(parseWholeNumber),
  signedYear: notation(parseYear),
  length: notation(parseLength, lengthText),
};

@Component({
  selector: 'app-number-field',
  imports: [Field, TranslatePipe],
  template: `
    <app-field [label]="label() | translate" [error]="error()">
      <!-- A phone's keypad for numbers has neither a minus nor a colon. -->
      <input
        #control
        class="control"
        type="text"
        autocomplete="off"
        spellcheck="false"
        [attr.inputmode]="kind() === 'whole' ? 'numeric' : null"
        [attr.placeholder]="kind() === 'length' ? ('edit.lengthExample' | translate) : null"
        [value]="number.typed()"
        (input)="number.type(control.value)"
        (blur)="leave()"
      />
    </app-field>
  `,
})
export class NumberField {
  /** A translation key. */
  readonly label = input.required<string>();
  readonly field = input.required<FormControl<TypedNumber>>();
  readonly kind = input<keyof typeof NOTATIONS>('whole');

  protected readonly number = new TypedValue(this.field, () => NOTATIONS[this.kind()]);
  /** The rule counts minutes, which is not what the reader typed. */
  protected readonly error = computed(() => {
    const { error } = this.number.state();
    return error && this.kind() === 'length' ? { key: 'invalid.length' } : error;
  });

  /** Shows how the text was read: "9" is nine minutes. */
  protected leave(): void {
    this.field().markAsTouched();
    this.number.typed.set(NOTATIONS[this.kind()].show(this.field().value));
  }
}
