import { afterRenderEffect, Component, ElementRef, inject, input } from '@angular/core';
import type { Message } from '#models/text/message';
import { MessagePipe } from './message-pipe';

/** What came of something that the reader asked for. It brings itself into view. */
@Component({
  selector: 'app-outcome',
  imports: [MessagePipe],
  template: `<p>{{ message() | message }}</p>
    <ng-content />`,
  styles: `
    :host {
      display: grid;
      gap: 6px;
      scroll-margin-block: 24px calc(var(--ion-safe-area-bottom, 0px) + 24px);
    }
  `,
  host: {
    class: 'callout',
    '[class.error]': 'isFailure()',
    '[attr.role]': 'isFailure() ? "alert" : "status"',
  },
})
export class Outcome {
  readonly message = input.required<Message>();
  readonly isFailure = input(false);

  constructor() {
    const callout = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterRenderEffect(() => {
      this.message();
      callout.scrollIntoView({ block: 'nearest' });
    });
  }
}
