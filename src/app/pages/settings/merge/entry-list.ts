import { Component, computed, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { ComparedField } from '#models/merge/compared-field';
import type { PreviewEntry } from '#models/merge/merge-preview';
import { clip } from '#models/text/text';
import { Language } from '#services/settings/language';
import { FieldTexts } from '#shared/merge/field-texts';
import { EntryName } from './entry-name';

const ENTRIES_PER_PAGE = 100;
const VALUE_LENGTH = 200;

/** The records that a merge treats alike, under a fold. */
@Component({
  selector: 'app-entry-list',
  imports: [EntryName, IonButton, TranslatePipe],
  template: `
    @if (entries().length; as count) {
      <details #fold (toggle)="isOpen.set(fold.open)">
        <summary>{{ heading() | translate: { count } }}</summary>
        @if (isOpen()) {
          @if (hint(); as key) {
            <p class="hint">{{ key | translate }}</p>
          }
          <ul>
            @for (entry of sorted().slice(0, shown()); track entry) {
              <li>
                <p [appEntryName]="entry"></p>
                @for (field of entry.fields; track field.name) {
                  <p class="hint">
                    <b>{{ texts.label(field.name) }}</b>&ensp;{{ change(field) }}
                  </p>
                }
              </li>
            }
          </ul>
          @if (count > shown()) {
            <ion-button fill="outline" (click)="showMore()">{{
              'actions.showMore' | translate
            }}</ion-button>
          }
        }
      </details>
    }
  `,
  styles: `
    details {
      border-bottom: 1px solid var(--rule);
    }
    details[open] {
      padding-bottom: 8px;
    }
    summary {
      padding-block: 12px;
      color: var(--accent);
      font-weight: 600;
      cursor: pointer;
    }
    summary:active {
      background: var(--wash);
    }
    ul {
      margin: 0;
      padding: 0;
      list-style: none;
      overflow-wrap: anywhere;
    }
    li {
      padding-block: 6px;
    }
  `,
})
export class EntryList {
  private readonly language = inject(Language);
  protected readonly texts = inject(FieldTexts);

  /** Translation keys. */
  readonly heading = input.required<string>();
  readonly hint = input<string>();
  readonly entries = input.required<PreviewEntry[]>();

  protected readonly isOpen = signal(false);
  protected readonly shown = signal(ENTRIES_PER_PAGE);
  protected readonly sorted = computed(() => {
    const { compare } = new Intl.Collator(this.language.locale(), { numeric: true });
    return this.entries().toSorted((a, b) => compare(a.name, b.name));
  });

  protected change({ name, values }: ComparedField): string {
    const [before, after] = values.map((value) => this.texts.lines(name, value).join(' · '));
    // As when one cover takes the place of another.
    if (before === after) return '';
    const text = clip(after || this.language.text('merge.removed'), VALUE_LENGTH);
    return before ? `${clip(before, VALUE_LENGTH)} → ${text}` : text;
  }

  protected showMore(): void {
    this.shown.update((count) => count + ENTRIES_PER_PAGE);
  }
}
