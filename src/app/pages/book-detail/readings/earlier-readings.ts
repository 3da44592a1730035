import { Component, inject, input, signal } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { pencilOutline } from 'ionicons/icons';
import type { ReadingDates } from '#models/book/book';
import { ReadingTexts } from '#shared/book/reading-texts';
import { Icon } from '#shared/controls/icon';
import { DatesDialog } from './dates-dialog';

/** The readings before the present one. A tap corrects one. */
@Component({
  selector: 'app-earlier-readings',
  imports: [DatesDialog, Icon, TranslatePipe],
  template: `
    @if (readings().length > 0) {
      <section class="ruled">
        <h2>{{ 'readings.earlier' | translate }}</h2>
        @for (dates of readings(); track $index) {
          <button type="button" aria-haspopup="dialog" (click)="editing.set({ dates })">
            {{ texts.period(dates) }}<app-icon [icon]="editIcon" />
          </button>
        }
      </section>
    }
    @if (editing(); as edited) {
      <app-dates-dialog [dates]="edited.dates" (closed)="editing.set(null)" />
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    h2 {
      margin-bottom: 6px;
    }
    button {
      display: flex;
      align-items: center;
      justify-content: space-between;
      gap: 12px;
      width: 100%;
      min-height: 44px;
      padding: 0 12px 0 0;
      background: none;
      color: inherit;
      font: inherit;
      text-align: start;
    }
    button:active {
      background: var(--wash);
    }
    app-icon {
      color: var(--accent);
      font-size: 20px;
    }
  `,
})
export class EarlierReadings {
  readonly readings = input.required<ReadingDates[]>();

  protected readonly texts = inject(ReadingTexts);
  protected readonly editing = signal<{ dates: ReadingDates | null } | null>(null);
  protected readonly editIcon = pencilOutline;

  add(): void {
    this.editing.set({ dates: null });
  }
}
