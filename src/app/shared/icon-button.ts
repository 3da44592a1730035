import { Component, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';

@Component({
  selector: 'button[appIcon]',
  imports: [IonIcon],
  template: `<ion-icon [icon]="appIcon()" aria-hidden="true" />`,
  styles: `
    :host {
      display: grid;
      flex: none;
      place-items: center;
      width: 44px;
      min-height: 44px;
      padding: 0;
      border-radius: var(--radius);
      background: none;
      color: var(--accent);
      font-size: 22px;
    }
    :host(:active) {
      background-color: var(--wash);
    }
    :host(:disabled),
    :host([aria-disabled='true']) {
      opacity: 0.35;
    }
  `,
  host: { type: 'button', '[attr.aria-label]': 'label()' },
})
export class IconButton {
  readonly appIcon = input.required<string>();
  readonly label = input.required<string>();
}
