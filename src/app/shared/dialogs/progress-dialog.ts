import { afterNextRender, Component, type ElementRef, input, viewChild } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import type { Progress } from '#models/text/message';
import { takeBackButton } from './dialog-back';

/** Holds the whole app while long work runs. */
@Component({
  selector: 'app-progress-dialog',
  imports: [TranslatePipe],
  template: `
    <dialog #dialog aria-labelledby="progress-label" (cancel)="$event.preventDefault()">
      <h2 id="progress-label" tabindex="-1">{{ progress().label | translate }}</h2>
      <progress aria-labelledby="progress-label" [value]="progress().fraction"></progress>
    </dialog>
  `,
  styles: `
    :host {
      display: contents;
    }
    dialog {
      width: min(86vw, 22rem);
      padding: 24px;
      border: 0;
      border-radius: var(--radius);
      background: var(--leaf);
      color: var(--ink);
    }
    dialog::backdrop {
      background: #0006;
    }
    progress {
      width: 100%;
      margin-top: 16px;
    }
  `,
})
export class ProgressDialog {
  readonly progress = input.required<Progress>();

  private readonly dialog = viewChild.required<ElementRef<HTMLDialogElement>>('dialog');

  constructor() {
    afterNextRender(() => this.dialog().nativeElement.showModal());
    takeBackButton(() => undefined);
  }
}
