import { Component, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import type { ReadingStatus } from '#models/book/book';

@Component({
  selector: 'app-status-badge',
  imports: [TranslatePipe],
  template: `{{ 'status.' + status() | translate }}`,
  styles: `
    :host {
      padding: 0 0.5em;
      border: 1px solid var(--rule);
      border-radius: 3px;
      color: var(--ink-soft);
      font-size: 0.75rem;
      font-weight: 600;
      white-space: nowrap;
    }
    :host(.reading) {
      border-color: var(--accent);
      background: var(--accent);
      color: var(--on-accent);
    }
    :host(.read) {
      background: var(--wash);
      color: var(--ink);
    }
  `,
  host: { '[class]': 'status()' },
})
export class StatusBadge {
  readonly status = input.required<ReadingStatus>();
}
