import {
  afterNextRender,
  Component,
  computed,
  effect,
  inject,
  Injector,
  signal,
  viewChild,
} from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { IonReorder } from '@ionic/angular/ion-reorder';
import { IonReorderGroup } from '@ionic/angular/ion-reorder-group';
import type { ReorderEndEventDetail } from '@ionic/core';
import { TranslatePipe } from '@ngx-translate/core';
import { ellipsisVertical, reorderTwoOutline } from 'ionicons/icons';
import type { Collection } from '#models/book/collection';
import type { Message } from '#models/text/message';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { Collections } from '#services/book/collections';
import { Catalog } from '#services/catalog/catalog';
import { Trail } from '#services/platform/trail';
import { ActionMenu, type MenuItem } from '#shared/dialogs/action-menu';
import { BookCover } from '#shared/book/book-cover';
import { Dialogs } from '#shared/dialogs/dialogs';
import { EmptyState } from '#shared/shell/empty-state';
import { IconButton } from '#shared/controls/icon-button';
import { MessagePipe } from '#shared/tasks/message-pipe';
import { NameForm } from '#shared/controls/name-form';
import { NearRows } from '#shared/shell/near-rows';
import { TitleBar } from '#shared/shell/title-bar';

@Component({
  selector: 'app-collections-page',
  imports: [
    BookCover,
    EmptyState,
    IconButton,
    IonContent,
    IonHeader,
    IonReorder,
    IonReorderGroup,
    MessagePipe,
    NameForm,
    NearRows,
    TitleBar,
    TranslatePipe,
  ],
  templateUrl: './collections-page.html',
  styleUrl: './collections-page.scss',
})
export default class CollectionsPage {
  private readonly collections = inject(Collections);
  private readonly catalogQuery = inject(CatalogQuery);
  private readonly dialogs = inject(Dialogs);
  private readonly injector = inject(Injector);
  private readonly menu = inject(ActionMenu);
  private readonly trail = inject(Trail);
  private readonly entries = inject(Catalog).entries;
  private readonly rows = viewChild(NearRows);
  private readonly createdId = signal<string | null>(null);

  protected readonly icons = { move: reorderTwoOutline, menu: ellipsisVertical };
  protected readonly list = this.collections.all;
  protected readonly renamingId = signal<string | null>(null);
  protected readonly announcement = signal<Message | null>(null);
  /** Each collection's count and first book. Null until the books have loaded. */
  protected readonly contents = computed(() => {
    const contents = new Map<string, { count: number; first: CatalogEntry }>();
    for (const entry of this.entries() ?? []) {
      for (const id of entry.collectionIds) {
        const known = contents.get(id);
        if (known) known.count++;
        else contents.set(id, { count: 1, first: entry });
      }
    }
    return this.entries() && contents;
  });

  constructor() {
    // A new collection joins the end of the list, a moment after it is stored.
    effect(() => {
      const [rows, createdId] = [this.rows(), this.createdId()];
      const index = this.list().findIndex(({ id }) => id === createdId);
      if (!rows || index < 0) return;
      this.createdId.set(null);
      rows.reveal(index);
    });
  }

  protected readonly create = async (name: string): Promise<void> =>
    this.createdId.set(await this.collections.create(name));

  protected readonly rename = async (name: string): Promise<void> => {
    await this.collections.rename(this.renamingId() ?? '', name);
    this.endRenaming();
  };

  protected endRenaming(): void {
    const id = this.renamingId();
    this.renamingId.set(null);
    this.focusSoon(`menu-${id}`);
  }

  protected open({ id }: Collection): void {
    this.catalogQuery.showOnly({ collectionId: id });
    void this.trail.onward('/library');
  }

  protected openMenu(collection: Collection, position: number): void {
    const up: MenuItem = ['collections.moveUp', () => this.move(collection, position - 1)];
    const down: MenuItem = ['collections.moveDown', () => this.move(collection, position + 1)];
    void this.menu.open(collection.name, [
      ['collections.rename', () => this.renamingId.set(collection.id)],
      ...(position > 0 ? [up] : []),
      ...(position < this.list().length - 1 ? [down] : []),
      ['actions.delete', () => this.delete(collection)],
    ]);
  }

  protected drop(drag: ReorderEndEventDetail): void {
    // The rows follow the list, so Ionic must not move them itself.
    drag.complete(false);
    const collection = this.list()[drag.from];
    if (collection && drag.to !== drag.from) void this.move(collection, drag.to);
  }

  protected async move(collection: Collection, position: number): Promise<void> {
    if (position < 0 || position >= this.list().length) return;
    this.rows()?.reveal(position);
    this.focusSoon(`move-${collection.id}`);
    if (await this.dialogs.attempt(this.collections.move(collection.id, position))) {
      const params = { name: collection.name, position: position + 1 };
      this.announcement.set({ key: 'collections.moved', params });
    }
  }

  private async delete({ id, name }: Collection): Promise<void> {
    const isSure = await this.dialogs.confirm({
      title: { key: 'collections.deleteTitle', params: { name } },
      message: 'collections.deleteMessage',
      yes: 'actions.delete',
      isDestructive: true,
    });
    if (isSure) await this.dialogs.attempt(this.collections.delete(id), 'errors.notDeleted');
  }

  /** A row that is moved or drawn anew loses the focus. */
  private focusSoon(elementId: string): void {
    afterNextRender(() => document.getElementById(elementId)?.focus(), { injector: this.injector });
  }
}
