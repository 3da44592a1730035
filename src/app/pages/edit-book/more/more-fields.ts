import {
  afterRenderEffect,
  Component,
  computed,
  type ElementRef,
  inject,
  type Signal,
  viewChild,
  viewChildren,
} from '@angular/core';
import type { FormControl } from '@angular/forms';
import { TranslatePipe } from '@ngx-translate/core';
import { isBlank } from '#models/book/book-change';
import { NumberField } from '#shared/controls/number-field';
import { PriceField } from '#shared/loans/price-field';
import { BookEditor } from '../book-editor';
import { DayField } from '../day-field';
import { FormatField } from './format-field';
import { NameRows } from './name-rows';
import { CONTRIBUTOR_ROWS, SERIES_ROWS } from './row-kinds';

/** The fold with the optional fields. It opens when a control marked `#folded` gets a value. */
@Component({
  selector: 'app-more-fields',
  imports: [DayField, FormatField, NameRows, NumberField, PriceField, TranslatePipe],
  template: `
    <details #fold>
      <summary>{{ 'edit.moreFields' | translate }}</summary>
      <div class="stack">
        <app-name-rows #folded [kind]="seriesRows" [field]="fields.series" />
        <div class="pair">
          <app-format-field #folded [field]="fields.format" />
          <app-number-field #folded label="edit.length" kind="length" [field]="fields.minutes" />
        </div>
        <app-name-rows #folded [kind]="contributorRows" [field]="fields.contributors" />
        <app-number-field
          #folded
          label="book.originalYear"
          kind="signedYear"
          [field]="fields.originalYear"
        />
        <div class="pair wide">
          <app-price-field #folded [field]="fields.price" />
          <app-day-field
            #folded
            label="book.acquiredAt"
            clearLabel="edit.clearAcquiredAt"
            [field]="fields.acquiredAt"
            (typed)="fields.acquiredAt.markAsDirty(); fields.acquiredAt.setValue($event)"
          />
        </div>
      </div>
    </details>
  `,
  styleUrl: './more-fields.scss',
})
export class MoreFields {
  private readonly editor = inject(BookEditor);
  private readonly fold = viewChild.required<ElementRef<HTMLDetailsElement>>('fold');
  private readonly controls = viewChildren<{ field: Signal<FormControl<unknown>> }>('folded');
  private readonly isFilled = computed(() => {
    this.editor.value();
    return this.controls().some(({ field }) => !isBlank(field().value));
  });

  protected readonly fields = this.editor.form.controls;
  protected readonly seriesRows = SERIES_ROWS;
  protected readonly contributorRows = CONTRIBUTOR_ROWS;

  constructor() {
    afterRenderEffect(() => {
      if (this.isFilled()) this.fold().nativeElement.open = true;
    });
  }
}
