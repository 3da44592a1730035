import { Component, contentChild, effect, ElementRef, input } from '@angular/core';
import type { Message } from '#models/text/message';
import { MessagePipe } from '#shared/tasks/message-pipe';

let fieldCount = 0;

/** Puts a label above the control marked `#control` and its error beneath, and ties them to it. */
@Component({
  selector: 'app-field',
  imports: [MessagePipe],
  template: `
    <label class="label" [for]="id"
      >{{ label() }}
      @if (context()) {
        <span class="unseen"> ({{ context() }})</span>
      }
    </label>
    <ng-content />
    @if (error(); as message) {
      <p class="error" role="alert" [id]="errorId">{{ message | message }}</p>
    }
  `,
  styles: `
    :host {
      position: relative;
      display: block;
    }
    .error {
      margin-top: 6px;
      overflow-wrap: anywhere;
    }
  `,
})
export class Field {
  readonly label = input.required<string>();
  /** Tells a screen reader which of several fields with that label this is. */
  readonly context = input<string | null>(null);
  readonly error = input<Message | null>(null);

  private readonly control = contentChild('control', { read: ElementRef });
  protected readonly id = `field-${++fieldCount}`;
  protected readonly errorId = `${this.id}-error`;

  constructor() {
    effect(() => {
      const control = this.control()?.nativeElement as HTMLElement | undefined;
      if (!control) return;
      control.id = this.id;
      control.setAttribute('aria-invalid', String(this.error() !== null));
      control.setAttribute('aria-describedby', this.error() ? this.errorId : '');
    });
  }
}
