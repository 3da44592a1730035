import { Component, input } from '@angular/core';
import { Icon } from './icon';

@Component({
  selector: 'button[appIcon]',
  imports: [Icon],
  template: `<app-icon [icon]="appIcon()" />`,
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
