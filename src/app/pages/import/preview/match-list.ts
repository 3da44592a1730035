import { Component, computed, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { Match } from '#models/lists/list-preview';
import { ListDraft } from '#services/lists/list-draft';
import { ROWS_PER_PAGE } from '../remark-list';

const HEADINGS = { same: 'lists.sureMatches', perhaps: 'lists.doubtfulMatches' };

/** The rows whose books the library has, or may have. The reader has the last word on each. */
@Component({
  selector: 'app-match-list',
  imports: [IonButton, TranslatePipe],
  template: `
    @if (rows().length; as count) {
      <details #fold (toggle)="isOpen.set(fold.open)">
        <summary>{{ heading() | translate: { count } }}</summary>
        @if (isOpen()) {
          <ul>
            @for (match of rows().slice(0, shown()); track match.row) {
              <li>
                <label>
                  <span>
                    <span class="row">{{ 'lists.row' | translate: { row: match.row } }}</span>&ngsp;
                    <span class="title">{{ match.title }}</span>&ngsp;
                    <span class="hint">{{
                      'lists.knownAs' | translate: { book: match.known }
                    }}</span>
                  </span>
                  <span class="answer">
                    <input
                      #box
                      type="checkbox"
                      [checked]="draft.choices().addsRow?.[match.row] ?? match.isAdded"
                      (change)="choose(match, box.checked)"
                    />
                    {{ 'lists.addRow' | translate }}
                  </span>
                </label>
              </li>
            }
          </ul>
          @if (count > shown()) {
            <ion-button fill="outline" (click)="showMore()">{{
              'lists.moreRows' | translate
            }}</ion-button>
          }
        }
      </details>
    }
  `,
  styleUrls: ['../fold.scss', '../row-list.scss'],
  styles: `
    details {
      border-block: 0 solid var(--rule);
      border-bottom-width: 1px;
    }
    label {
      display: flex;
      align-items: center;
      justify-content: space-between;
      gap: 12px;
      min-height: 44px;
      cursor: pointer;
    }
    label:active {
      background: var(--wash);
    }
    .hint {
      display: block;
    }
    .answer {
      display: grid;
      flex: none;
      justify-items: center;
      gap: 2px;
      max-width: 40%;
      font-size: 0.8125rem;
    }
    input {
      width: 22px;
      height: 22px;
      accent-color: var(--accent);
    }
  `,
})
export class MatchList {
  protected readonly draft = inject(ListDraft);

  readonly matches = input.required<Match[]>();
  readonly sameness = input.required<Match['sameness']>();

  protected readonly heading = computed(() => HEADINGS[this.sameness()]);
  protected readonly rows = computed(() =>
    this.matches().filter(({ sameness }) => sameness === this.sameness()),
  );
  protected readonly isOpen = signal(false);
  protected readonly shown = signal(ROWS_PER_PAGE);

  protected choose({ row }: Match, isAdded: boolean): void {
    this.draft.choose({ addsRow: { ...this.draft.choices().addsRow, [row]: isAdded } });
  }

  protected showMore(): void {
    this.shown.update((count) => count + ROWS_PER_PAGE);
  }
}
