import { Component, computed, inject, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { Debts } from '#services/lookup/debts';
import { LateArrivals } from '#services/lookup/late-arrivals';

/** Says how many saved books still wait for a cover or a page count. It is empty if none does. */
@Component({
  selector: 'app-owed-covers',
  imports: [TranslatePipe],
  template: `
    @if (count(); as count) {
      <div class="owed">
        <p class="hint">{{ (bookId() ? 'owed.thisBook' : 'owed.books') | translate: { count } }}</p>
        @if (late.isStalled()) {
          <button type="button" class="chip" (click)="late.retry()">
            {{ 'owed.retry' | translate }}
          </button>
        }
      </div>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    .owed {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 4px 12px;
    }
    p {
      flex: 1 1 10rem;
    }
    .chip {
      color: var(--accent);
    }
  `,
})
export class OwedCovers {
  private readonly debts = inject(Debts);
  protected readonly late = inject(LateArrivals);

  /** Speaks of this book alone. */
  readonly bookId = input<string>();

  protected readonly count = computed(() => {
    const bookId = this.bookId();
    return this.debts.bookIds().filter((id) => !bookId || id === bookId).length;
  });
}
