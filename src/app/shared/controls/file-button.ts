import { Component, output } from '@angular/core';
import { TEXT_FILES } from '#services/platform/file-types';

@Component({
  selector: 'app-file-button',
  template: `
    <label class="chip">
      <input #file class="overlay-input" type="file" [attr.accept]="accept" (change)="take(file)" />
      <ng-content />
    </label>
  `,
  styles: `
    :host {
      display: grid;
    }
    .chip {
      border-color: var(--accent);
      color: var(--accent);
      font-size: 1rem;
      font-weight: 600;
      text-align: center;
    }
    .chip:not(:active) {
      background: none;
    }
    :host(.solid) .chip:not(:active) {
      background: var(--accent);
      color: var(--on-accent);
    }
  `,
})
export class FileButton {
  readonly chosen = output<File>();

  protected readonly accept = TEXT_FILES;

  protected take(input: HTMLInputElement): void {
    const file = input.files?.[0];
    // Otherwise choosing the same file again would go unnoticed.
    input.value = '';
    if (file) this.chosen.emit(file);
  }
}
