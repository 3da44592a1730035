import { Component, computed, inject, signal } from '@angular/core';
import { NavigationStart, Router } from '@angular/router';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline } from 'ionicons/icons';
import { BOUGHT, READING_STATUSES } from '#models/book/book';
import type { BulkChange } from '#models/book/bulk-change';
import { Books } from '#services/book/books';
import { BulkChanges } from '#services/book/bulk-changes';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { Selection } from '#services/catalog/selection';
import { ActionMenu, type MenuItem } from '#shared/dialogs/action-menu';
import { takeBackButton } from '#shared/dialogs/dialog-back';
import { Dialogs } from '#shared/dialogs/dialogs';
import { IconButton } from '#shared/controls/icon-button';
import { PlaceDialog } from './place-dialog';

/** Above the screens' own Back, below that of menus and dialogs. */
const BACK_PRIORITY = 50;

const MARKS: [key: string, fields: BulkChange['fields']][] = [
  ...READING_STATUSES.map((status): (typeof MARKS)[number] => [`status.${status}`, { status }]),
  ['bulk.owned', BOUGHT],
  ['bulk.notOwned', { owned: false }],
  ['bulk.wish', { wishlist: true }],
  ['bulk.unwish', { wishlist: false }],
];

/** What can be done with the selected books. It is there for as long as the reader is selecting. */
@Component({
  selector: 'app-selection-bar',
  imports: [IconButton, PlaceDialog, TranslatePipe],
  templateUrl: './selection-bar.html',
  styleUrl: './selection-bar.scss',
})
export class SelectionBar {
  private readonly books = inject(Books);
  private readonly bulk = inject(BulkChanges);
  private readonly dialogs = inject(Dialogs);
  private readonly menu = inject(ActionMenu);
  private readonly ids = computed(() => [...(this.selection.ids() ?? [])]);
  protected readonly query = inject(CatalogQuery);
  protected readonly selection = inject(Selection);

  protected readonly closeIcon = closeOutline;
  protected readonly isBusy = signal(false);
  protected readonly placing = signal<'shelf' | 'collections' | null>(null);
  protected readonly count = computed(() => this.ids().length);
  protected readonly label = computed(() => ({
    key: 'bulk.selected',
    params: { count: this.count() },
  }));
  protected readonly hasAllInView = computed(
    () => this.count() > 0 && this.query.results().every(({ id }) => this.isSelected(id)),
  );

  protected readonly apply = async (change: BulkChange): Promise<void> => {
    await this.bulk.apply(this.ids(), change);
    this.placing.set(null);
  };

  constructor() {
    takeBackButton(() => this.selection.end(), BACK_PRIORITY);
    inject(Router)
      .events.pipe(takeUntilDestroyed())
      .subscribe((event) => event instanceof NavigationStart && this.selection.end());
  }

  protected toggleAll(): void {
    const isSelecting = !this.hasAllInView();
    const inView = this.idsInView();
    if (isSelecting) this.selection.add(inView);
    else this.selection.remove(inView);
  }

  protected mark(): void {
    const items = MARKS.map(([key, fields]): MenuItem => [
      key,
      () => this.wait(this.apply({ fields })),
    ]);
    void this.menu.open(this.label(), items);
  }

  protected async delete(): Promise<void> {
    const unseen = this.count() - this.idsInView().filter((id) => this.isSelected(id)).length;
    const isSure = await this.dialogs.confirm({
      title: { key: 'bulk.deleteTitle', params: { count: this.count() } },
      message: unseen
        ? { key: 'bulk.deleteUnseen', params: { count: unseen } }
        : 'bulk.deleteMessage',
      yes: 'actions.delete',
      isDestructive: true,
    });
    if (!isSure) return;
    const deleting = this.books.deleteAll(this.ids()).then(() => this.selection.end());
    await this.wait(deleting, 'errors.notDeleted');
  }

  private isSelected(id: string): boolean {
    return this.selection.ids()?.has(id) ?? false;
  }

  private idsInView(): string[] {
    this.query.settle();
    return this.query.results().map(({ id }) => id);
  }

  private async wait(write: Promise<void>, failure?: string): Promise<void> {
    this.isBusy.set(true);
    await this.dialogs.attempt(write, failure);
    this.isBusy.set(false);
  }
}
