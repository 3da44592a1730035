import {
  afterNextRender,
  Component,
  computed,
  type ElementRef,
  inject,
  Injector,
  input,
  viewChildren,
} from '@angular/core';
import type { FormControl } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline } from 'ionicons/icons';
import type { Message } from '#models/text/message';
import { Field } from '#shared/controls/field';
import { IconButton } from '#shared/controls/icon-button';
import { Suggest } from '#shared/controls/suggest';
import { TypedValue } from '#shared/controls/typed-value';
import type { Row, RowKind } from './row-kinds';

/** A list of names, each with a detail. Blank rows are shown, but are no part of the value. */
@Component({
  selector: 'app-name-rows',
  imports: [Field, IconButton, IonButton, Suggest, TranslatePipe],
  templateUrl: './name-rows.html',
  styleUrl: './name-rows.scss',
  host: { class: 'stack' },
})
export class NameRows<Item> {
  private readonly injector = inject(Injector);
  private readonly nameInputs = viewChildren<ElementRef<HTMLElement>>('name');

  readonly field = input.required<FormControl<Item[] | null>>();
  readonly kind = input.required<RowKind<Item>>();

  private readonly list = new TypedValue<Row[], Item[] | null>(this.field, () => ({
    show: (items) => (items?.length ? items.map(this.kind().toRow) : [this.blankRow()]),
    read: (rows) => (this.itemsIn(rows).length > 0 ? this.itemsIn(rows) : null),
  }));
  protected readonly rows = this.list.typed;
  protected readonly removeIcon = closeOutline;
  protected readonly isBlank = computed(() => this.rows().length === 1 && !this.list.state().value);
  protected readonly mayAdd = computed(() => {
    const { length } = this.rows();
    return length < this.kind().max && length === this.list.state().value?.length;
  });

  protected errorOf(at: number, key: string): Message | null {
    const place = this.itemsIn(this.rows().slice(0, at)).length;
    const isItem = this.itemsIn(this.rows().slice(at, at + 1)).length > 0;
    return isItem ? this.list.state().errorAt(`${place}.${key}`) : null;
  }

  protected change(at: number, row: Row): void {
    this.list.type(this.rows().with(at, row));
  }

  /** From one part of a row to the next, the row is not finished yet. */
  protected leave({ relatedTarget }: FocusEvent, row: HTMLElement): void {
    if (!row.contains(relatedTarget as Node | null)) this.field().markAsTouched();
  }

  protected add(): void {
    this.rows.update((rows) => [...rows, this.blankRow()]);
    this.focus(this.rows().length - 1);
  }

  protected remove(at: number): void {
    const left = this.rows().toSpliced(at, 1);
    this.list.type(left.length > 0 ? left : [this.blankRow()]);
    this.focus(Math.min(at, this.rows().length - 1));
  }

  private focus(at: number): void {
    afterNextRender(() => this.nameInputs()[at]?.nativeElement.focus(), {
      injector: this.injector,
    });
  }

  private itemsIn(rows: Row[]): Item[] {
    return rows.map(this.kind().toItem).filter((item) => item !== null);
  }

  private blankRow(): Row {
    return { name: '', detail: this.kind().options?.[0]?.value ?? '' };
  }
}
