import { Component, computed, inject, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { FIXED_FILTERS, toggled } from '#models/catalog/filter';
import { fixedCounts, HAS_PART } from '#models/catalog/counts/filter-counts';
import { Catalog } from '#services/catalog/catalog';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { LibrarySummary } from '#services/storage/library-summary';
import { Modal } from '#shared/dialogs/modal';
import { CollectionFilter } from './collection-filter';
import { OptionCount } from './option-count';
import { NAMED_PARTS } from './part-names';
import { PartFold } from './part-fold';

const STOPPED = { part: 'status', value: 'stopped' } as const;

/** Every filter, with the books that each choice would show. A choice applies at once. */
@Component({
  selector: 'app-filter-sheet',
  imports: [OptionCount, CollectionFilter, IonButton, Modal, PartFold, TranslatePipe],
  template: `
    @let filter = query.filter();
    <dialog #sheet [appModal]="'filter.title' | translate" (close)="closed.emit()">
      <h2>{{ 'filter.title' | translate }}</h2>
      @if (query.isComplete()) {
        @for (options of groups(); track $index) {
          <div class="chips">
            @for (option of options; track option.value) {
              <button
                type="button"
                class="chip"
                [attr.aria-pressed]="filter[option.part] === option.value"
                (click)="query.filterBy(toggled(filter, option.part, option.value))"
              >
                {{
                  (option.value === 'stopped' ? 'status.' : 'filter.') + option.value | translate
                }}
                <small [appCount]="counts()[option.value]"></small>
              </button>
            }
          </div>
        }
        @if (collections().length > 0) {
          <app-collection-filter />
        }
        <div>
          @for (part of parts(); track part) {
            <app-part-fold [part]="part" />
          }
        </div>
      } @else {
        <p class="hint" role="status">{{ 'library.loading' | translate }}</p>
      }
      <footer class="actions wide">
        <ion-button fill="outline" (click)="query.filterBy({})">{{
          'filter.clear' | translate
        }}</ion-button>
        <ion-button aria-live="polite" (click)="sheet.dialog.close()">{{
          query.isComplete()
            ? ('filter.show' | translate: { count: query.results().length })
            : ('actions.ok' | translate)
        }}</ion-button>
      </footer>
    </dialog>
  `,
  styles: `
    /* It hangs from the top, so that a choice which changes its height moves no other. */
    dialog {
      margin-top: calc(12px + max(var(--ion-safe-area-top, 0px), var(--ion-safe-area-bottom, 0px)));
    }
    h2 {
      margin-top: -28px;
    }
  `,
})
export class FilterSheet {
  private readonly entries = inject(Catalog).unsorted;
  protected readonly query = inject(CatalogQuery);
  protected readonly collections = inject(LibrarySummary).collections;

  readonly closed = output();

  protected readonly toggled = toggled;
  protected readonly counts = computed(() =>
    fixedCounts(this.query.unfiltered(), this.query.filter()),
  );
  private readonly hasStopped = computed(() =>
    this.entries()?.some(({ status }) => status === 'stopped'),
  );
  protected readonly groups = computed(() => {
    const options = [...FIXED_FILTERS, ...(this.hasStopped() ? [STOPPED] : [])];
    return ['ownership', 'status'].map((name) => options.filter(({ part }) => part === name));
  });
  /** Only those that some book calls for. */
  protected readonly parts = computed(() =>
    NAMED_PARTS.filter((part) => this.entries()?.some(HAS_PART[part])),
  );
}
