import { Component, computed, inject, signal } from '@angular/core';
import { BOUGHT, FORMATS, READING_STATUSES } from '#models/book/book';
import type { BulkChange } from '#models/book/bulk-change';
import { Books } from '#services/book/books';
import { BulkChanges } from '#services/book/bulk-changes';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { Selection } from '#services/catalog/selection';
import { ActionMenu, type MenuItem } from '#shared/dialogs/action-menu';
import { Dialogs } from '#shared/dialogs/dialogs';
import { type SelectionAction, SelectionFrame } from '#shared/shell/selection-frame';
import { type Placing, PlaceDialog } from './place-dialog';

type Mark = [key: string, fields: BulkChange['fields']];

const MARKS: Mark[] = [
  ...READING_STATUSES.map((status): Mark => [`status.${status}`, { status }]),
  ['bulk.owned', BOUGHT],
  ['bulk.notOwned', { owned: false }],
  ['bulk.wish', { wishlist: true }],
  ['bulk.unwish', { wishlist: false }],
];
const FORMAT_MARKS: Mark[] = [
  ...FORMATS.map((format): Mark => [`formats.${format}`, { format }]),
  ['bulk.noFormat', { format: undefined }],
];

/** What can be done with the selected books. They stay selected for the next change. */
@Component({
  selector: 'app-selection-bar',
  imports: [PlaceDialog, SelectionFrame],
  template: `
    <app-selection-frame
      label="bulk.actions"
      [countKey]="'bulk.selected'"
      [count]="count()"
      [actions]="actions"
      [hasAll]="hasAll()"
      [isBusy]="isBusy()"
      [isReady]="query.isComplete()"
      (all)="setAll($event)"
    />
    @if (placing(); as place) {
      <app-place-dialog
        [place]="place"
        [count]="count()"
        [apply]="apply"
        (closed)="placing.set(null)"
      />
    }
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class SelectionBar {
  private readonly books = inject(Books);
  private readonly bulk = inject(BulkChanges);
  private readonly dialogs = inject(Dialogs);
  private readonly menu = inject(ActionMenu);
  private readonly selection = inject(Selection);
  private readonly ids = this.selection.idList;
  protected readonly query = inject(CatalogQuery);

  protected readonly isBusy = signal(false);
  protected readonly placing = signal<Placing | null>(null);
  protected readonly count = this.selection.count;
  protected readonly hasAll = computed(() => this.selection.hasAll(this.query.results()));
  protected readonly actions: SelectionAction[] = [
    { key: 'bulk.shelf', act: () => this.placing.set('shelf') },
    { key: 'bulk.collection', act: () => this.placing.set('collections') },
    { key: 'bulk.mark', act: () => this.mark() },
    { key: 'actions.delete', act: () => this.delete() },
  ];

  protected readonly apply = (change: BulkChange): Promise<void> =>
    this.bulk.apply(this.ids(), change);

  protected setAll(isSelected: boolean): void {
    this.query.settle();
    this.selection.set(this.query.results(), isSelected);
  }

  private mark(): void {
    this.choose([
      ...this.itemsFor(MARKS),
      ['bulk.series', () => this.placing.set('series')],
      ['bulk.format', () => this.choose(this.itemsFor(FORMAT_MARKS))],
    ]);
  }

  private itemsFor(marks: Mark[]): MenuItem[] {
    return marks.map(([key, fields]) => [key, () => this.wait(this.apply({ fields }))]);
  }

  private choose(items: MenuItem[]): void {
    void this.menu.open({ key: 'bulk.selected', params: { count: this.count() } }, items);
  }

  private async delete(): Promise<void> {
    this.query.settle();
    const count = this.count() - this.selection.among(this.query.results()).length;
    const isSure = await this.dialogs.confirm({
      title: { key: 'bulk.deleteTitle', params: { count: this.count() } },
      message: count > 0 ? { key: 'bulk.deleteUnseen', params: { count } } : 'bulk.deleteMessage',
      yes: 'actions.delete',
      isDestructive: true,
    });
    if (!isSure) return;
    const deleting = this.books.deleteAll(this.ids()).then(() => this.selection.end());
    await this.wait(deleting, 'errors.notDeleted');
  }

  private async wait(write: Promise<void>, failure?: string): Promise<void> {
    this.isBusy.set(true);
    await this.dialogs.attempt(write, failure);
    this.isBusy.set(false);
  }
}
