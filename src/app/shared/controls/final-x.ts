import { Component, input } from '@angular/core';
import { translate } from '@ngx-translate/core';

/** The key that a number pad lacks: an ISBN-10 may end in X. */
@Component({
  selector: 'button[appFinalX]',
  // A lone X would look like a button that clears the field.
  template: '…X',
  styles: ':host { flex: none; }',
  host: {
    type: 'button',
    class: 'chip',
    '[attr.aria-label]': 'label()',
    // The field keeps the focus, and so its keyboard.
    '(mousedown)': '$event.preventDefault()',
    '(click)': 'type()',
  },
})
export class FinalX {
  readonly appFinalX = input.required<HTMLInputElement>();

  protected readonly label = translate('book.finalX');

  protected type(): void {
    const field = this.appFinalX();
    field.value = field.value.replace(/x?\s*$/i, 'X');
    field.dispatchEvent(new Event('input'));
  }
}
