import { Component, computed, type ElementRef, inject, viewChild } from '@angular/core';
import { FormControl, FormGroup } from '@angular/forms';
import { TranslatePipe } from '@ngx-translate/core';
import type { Placement } from '#models/lookup/placement';
import { Collections } from '#services/book/collections';
import { ScanList } from '#services/scanner/scan-list';
import { CollectionPicker } from '#shared/book/collection-picker';
import { shelfControl, shelfIn } from '#shared/book/shelf-control';
import { TextField } from '#shared/controls/text-field';

/** The shelf and the collections, set once for every book of the list. */
@Component({
  selector: 'app-placement-form',
  imports: [CollectionPicker, TextField, TranslatePipe],
  template: `
    <app-text-field
      label="book.shelfLocation"
      suggest="shelves"
      [field]="form.controls.shelfLocation"
    />
    <details #details>
      <summary>
        <span class="label">{{ 'collections.title' | translate }}</span>
        {{ collectionNames() }}
      </summary>
      <app-collection-picker [chosen]="form.controls.collectionIds" [draft]="collectionDraft" />
    </details>
  `,
  styles: `
    summary {
      padding: 12px 0;
      color: var(--accent);
      overflow-wrap: anywhere;
      cursor: pointer;
    }
    summary .label {
      display: inline;
      margin-inline: 4px 8px;
    }
  `,
})
export class PlacementForm {
  private readonly list = inject(ScanList);
  private readonly collections = inject(Collections);
  private readonly picker = viewChild.required(CollectionPicker);
  private readonly details = viewChild.required<ElementRef<HTMLDetailsElement>>('details');

  protected readonly collectionDraft = new FormControl('', { nonNullable: true });
  protected readonly form = new FormGroup({
    shelfLocation: shelfControl(this.list.placement().shelfLocation),
    collectionIds: new FormControl(this.list.placement().collectionIds, { nonNullable: true }),
  });
  protected readonly collectionNames = computed(() =>
    this.collections
      .all()
      .filter(({ id }) => this.list.placement().collectionIds.includes(id))
      .map(({ name }) => name)
      .join(', '),
  );

  constructor() {
    this.form.valueChanges.subscribe(() => this.list.place(this.form.getRawValue()));
  }

  /** Takes in a collection that is typed but not added. Null, with the focus on it, for a fault. */
  async confirm(): Promise<Placement | null> {
    await this.picker().addDraft();
    if (this.form.valid && this.collectionDraft.valid) {
      const { shelfLocation, collectionIds } = this.form.controls;
      return { shelfLocation: shelfIn(shelfLocation), collectionIds: collectionIds.value };
    }
    const details = this.details().nativeElement;
    details.open ||= this.collectionDraft.invalid;
    const faulty = this.form.invalid ? details.parentElement : details;
    faulty?.querySelector<HTMLElement>('input[type=text]')?.focus();
    return null;
  }
}
