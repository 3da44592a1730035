import { Component, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import type { PreviewEntry } from '#models/merge/merge-preview';

/** A record's title or name, and what tells it from others: its author, or else its kind. */
@Component({
  selector: '[appEntryName]',
  imports: [TranslatePipe],
  template: `
    @let entry = appEntryName();
    <span class="name">{{ entry.name }}</span>&ngsp;
    <span class="hint">
      @switch (entry.kind) {
        @case ('collections') {
          {{ 'merge.collection' | translate }}
        }
        @case ('goals') {
          {{ 'merge.goal' | translate }}
        }
        @default {
          {{ entry.author }}
        }
      }
    </span>
  `,
  styles: `
    :host {
      overflow-wrap: anywhere;
    }
    .name {
      margin-right: 4px;
      font-family: var(--serif);
      font-weight: 600;
    }
    .hint {
      font-weight: 400;
    }
  `,
})
export class EntryName {
  readonly appEntryName = input.required<PreviewEntry>();
}
