import { Component, computed, inject, signal } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { BOUGHT, FORMATS, READING_STATUSES } from '#models/book/book';
import type { BulkChange } from '#models/book/bulk-change';
import type { Message } from '#models/text/message';
import { BulkChanges } from '#services/book/bulk-changes';
import { Catalog } from '#services/catalog/catalog';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { Selection } from '#services/catalog/selection';
import { Deleting } from '#shared/deleted/deleting';
import { ActionMenu, type MenuItem } from '#shared/dialogs/action-menu';
import { Dialogs } from '#shared/dialogs/dialogs';
import { LoanDialog } from '#shared/loans/loan-dialog';
import { type SelectionAction, SelectionFrame } from '#shared/shell/selection-frame';
import { GivingUp } from './giving-up';
import { type Placing, PlaceDialog } from './place-dialog';

type Mark = [key: string, fields: BulkChange['fields']];

const STATUS_MARKS = READING_STATUSES.map((status): Mark => [`status.${status}`, { status }]);
const OWNERSHIP_MARKS: Mark[] = [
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
  imports: [LoanDialog, PlaceDialog, SelectionFrame, TranslatePipe],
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
    @if (isLending()) {
      <app-loan-dialog
        [ids]="ids()"
        [heading]="'bulk.selected' | translate: { count: count() }"
        (closed)="isLending.set(false)"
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
  private readonly deleting = inject(Deleting);
  private readonly bulk = inject(BulkChanges);
  private readonly dialogs = inject(Dialogs);
  private readonly givingUp = inject(GivingUp);
  private readonly catalog = inject(Catalog);
  private readonly menu = inject(ActionMenu);
  private readonly selection = inject(Selection);
  protected readonly ids = this.selection.idList;
  protected readonly query = inject(CatalogQuery);

  protected readonly isBusy = signal(false);
  protected readonly isLending = signal(false);
  protected readonly placing = signal<Placing | null>(null);
  protected readonly count = this.selection.count;
  protected readonly hasAll = computed(() => this.selection.hasAll(this.query.results()));
  protected readonly actions: SelectionAction[] = [
    { key: 'bulk.shelf', act: () => this.placing.set('shelf') },
    { key: 'bulk.collection', act: () => this.placing.set('collections') },
    { key: 'bulk.mark', act: () => this.mark() },
    { key: 'loans.lend', act: () => this.isLending.set(true) },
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
      ...this.itemsFor(STATUS_MARKS),
      ['status.stopped', () => this.giveUp()],
      ...this.itemsFor(OWNERSHIP_MARKS),
      ['bulk.series', () => this.placing.set('series')],
      ['bulk.format', () => this.choose(this.itemsFor(FORMAT_MARKS))],
    ]);
  }

  private async giveUp(): Promise<void> {
    const marking = this.givingUp.mark(this.ids());
    if (!(await this.wait(marking))) return;
    for (const emptied of await marking) await this.givingUp.offerToDelete(emptied);
  }

  private itemsFor(marks: Mark[]): MenuItem[] {
    return marks.map(([key, fields]) => [key, () => this.wait(this.apply({ fields }))]);
  }

  private choose(items: MenuItem[]): void {
    void this.menu.open({ key: 'bulk.selected', params: { count: this.count() } }, items);
  }

  private async delete(): Promise<void> {
    this.query.settle();
    const isSure = await this.dialogs.confirm({
      title: { key: 'bulk.deleteTitle', params: { count: this.count() } },
      message: this.deletionMessage(),
      yes: 'actions.delete',
      isDestructive: true,
    });
    if (!isSure) return;
    this.isBusy.set(true);
    if (await this.deleting.run('books', this.ids())) this.selection.end();
    this.isBusy.set(false);
  }

  /** Says how many of the books are on loan, and how many are out of view. */
  private deletionMessage(): Message {
    const count = this.count() - this.selection.among(this.query.results()).length;
    const rest = { key: count > 0 ? 'bulk.deleteUnseen' : 'bulk.deleteMessage', params: { count } };
    const onLoan = this.selection.among(this.catalog.unsorted()?.filter(({ loan }) => loan) ?? []);
    const loans = { key: 'loans.stillOut', params: { count: onLoan.length } };
    return onLoan.length > 0 ? { key: 'bulk.deleteOnLoan', params: { loans, rest } } : rest;
  }

  private wait(write: Promise<unknown>): Promise<boolean> {
    this.isBusy.set(true);
    return this.dialogs.attempt(write).finally(() => this.isBusy.set(false));
  }
}
