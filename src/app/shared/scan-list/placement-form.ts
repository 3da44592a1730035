import { Component, type ElementRef, inject, viewChild } from '@angular/core';
import { FormControl, FormGroup } from '@angular/forms';
import { TranslatePipe } from '@ngx-translate/core';
import { ScanRows } from '#services/scanner/scan-rows';
import { CollectionPicker } from '#shared/book/collection-picker';
import { shelfControl, shelfIn } from '#shared/book/shelf-control';
import { TextField } from '#shared/controls/text-field';
import { collectionNamesOf } from './collection-names';

/** The shelf and the collections, for the books that are scanned next. */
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
        <span class="names">{{ collectionNames() }}</span>
      </summary>
      <app-collection-picker [chosen]="form.controls.collectionIds" [draft]="collectionDraft" />
    </details>
  `,
  styleUrl: './placement-form.scss',
})
export class PlacementForm {
  private readonly rows = inject(ScanRows);
  private readonly picker = viewChild.required(CollectionPicker);
  private readonly details = viewChild.required<ElementRef<HTMLDetailsElement>>('details');

  protected readonly collectionDraft = new FormControl('', { nonNullable: true });
  protected readonly form = new FormGroup({
    shelfLocation: shelfControl(null),
    collectionIds: new FormControl<string[]>([], { nonNullable: true }),
  });
  protected readonly collectionNames = collectionNamesOf(this.rows.placement);

  constructor() {
    this.form.setValue(this.rows.placement());
    this.form.valueChanges.subscribe(() => this.place());
  }

  /** Takes in a collection that is typed but not added. False, with the focus on it, for a fault. */
  async confirm(): Promise<boolean> {
    await this.picker().addDraft();
    if (this.form.valid && this.collectionDraft.valid) return true;
    const details = this.details().nativeElement;
    details.open ||= this.collectionDraft.invalid;
    const faulty = this.form.invalid ? details.parentElement : details;
    faulty?.querySelector<HTMLElement>('input[type=text]')?.focus();
    return false;
  }

  /** While the shelf breaks a rule, books are scanned under the last one that did not. */
  private place(): void {
    const { shelfLocation: shelf, collectionIds } = this.form.controls;
    const shelfLocation = shelf.valid ? shelfIn(shelf) : this.rows.placement().shelfLocation;
    this.rows.place({ shelfLocation, collectionIds: collectionIds.value });
  }
}
