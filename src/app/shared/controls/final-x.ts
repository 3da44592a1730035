import { Component, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { mayEndInX } from '#models/book/isbn';

/** The key that a number pad lacks: an ISBN-10 may end in X. It shows only where one can follow. */
@Component({
  selector: 'app-final-x',
  imports: [TranslatePipe],
  // With `mousedown` prevented, the field keeps the focus, and so its keyboard.
  template: `
    @if (mayEndInX(typed() ?? '')) {
      <button type="button" class="chip" (mousedown)="$event.preventDefault()" (click)="type()">
        {{ 'book.finalX' | translate }}
      </button>
    }
  `,
  styles: `
    button {
      margin-top: 8px;
    }
  `,
})
export class FinalX {
  readonly field = input.required<HTMLInputElement>();
  readonly typed = input.required<string | null>();

  protected readonly mayEndInX = mayEndInX;

  protected type(): void {
    const field = this.field();
    field.value = `${field.value.trimEnd()}X`;
    field.dispatchEvent(new Event('input'));
    field.focus();
  }
}
