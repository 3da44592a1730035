import { Component, input, output } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline, searchOutline } from 'ionicons/icons';
import { Icon } from './icon';
import { IconButton } from './icon-button';

/** The search of a screen. The keyboard is told not to learn or correct what is typed. */
@Component({
  selector: 'app-search-box',
  imports: [Icon, IconButton, TranslatePipe],
  template: `
    <app-icon [icon]="icons.search" />
    <input
      #field
      class="control"
      type="search"
      autocomplete="off"
      autocorrect="off"
      autocapitalize="off"
      spellcheck="false"
      enterkeyhint="search"
      [attr.aria-label]="'library.search' | translate"
      [placeholder]="hint()"
      [value]="text()"
      (input)="typed.emit(field.value)"
    />
    @if (text()) {
      <button
        [appIcon]="icons.clear"
        [label]="'library.clearSearch' | translate"
        (click)="typed.emit(''); field.focus()"
      ></button>
    }
  `,
  styles: `
    :host {
      position: relative;
      display: block;
      min-width: 0;
    }
    app-icon {
      position: absolute;
      top: calc(50% - 10px);
      left: 12px;
      color: var(--ink-soft);
      font-size: 20px;
      pointer-events: none;
    }
    .control {
      height: 100%;
      min-height: 44px;
      padding-block: 4px;
      padding-left: 40px;
      text-overflow: ellipsis;
    }
    .control:not(:placeholder-shown) {
      padding-right: 44px;
    }
    ::-webkit-search-cancel-button {
      display: none;
    }
    button {
      position: absolute;
      top: calc(50% - 22px);
      right: 0;
    }
  `,
  host: { role: 'search' },
})
export class SearchBox {
  readonly text = input.required<string>();
  readonly hint = input.required<string>();
  readonly typed = output<string>();

  protected readonly icons = { search: searchOutline, clear: closeOutline };
}
