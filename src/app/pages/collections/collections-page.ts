import { afterNextRender, Component, computed, inject, Injector, signal } from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import { arrowDownOutline, arrowUpOutline, createOutline, trashOutline } from 'ionicons/icons';
import type { Collection } from '../../models/book/collection';
import type { Message } from '../../models/text/problem';
import type { CatalogEntry } from '../../models/catalog/catalog-entry';
import { CatalogQuery } from '../../services/catalog/catalog-query';
import { Collections } from '../../services/book/collections';
import { Catalog } from '../../services/catalog/catalog';
import { Trail } from '../../services/platform/trail';
import { BookCover } from '../../shared/book-cover';
import { Dialogs } from '../../shared/dialogs';
import { EmptyState } from '../../shared/empty-state';
import { IconButton } from '../../shared/icon-button';
import { MessagePipe } from '../../shared/message-pipe';
import { TitleBar } from '../../shared/title-bar';
import { NameForm } from './name-form';

@Component({
  selector: 'app-collections-page',
  imports: [
    BookCover,
    EmptyState,
    IconButton,
    IonContent,
    IonHeader,
    MessagePipe,
    NameForm,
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
  private readonly trail = inject(Trail);
  private readonly entries = inject(Catalog).entries;

  protected readonly icons = {
    up: arrowUpOutline,
    down: arrowDownOutline,
    rename: createOutline,
    delete: trashOutline,
  };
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

  protected readonly create = (name: string): Promise<unknown> => this.collections.create(name);

  protected readonly rename = async (name: string): Promise<void> => {
    await this.collections.rename(this.renamingId() ?? '', name);
    this.endRenaming();
  };

  protected endRenaming(): void {
    const id = this.renamingId();
    this.renamingId.set(null);
    this.focusSoon(() => document.getElementById(`rename-${id}`));
  }

  protected open({ id }: Collection): void {
    this.catalogQuery.showOnly({ collectionId: id });
    void this.trail.onward('/library');
  }

  protected async move(
    collection: Collection,
    position: number,
    { currentTarget }: Event,
  ): Promise<void> {
    if (position < 0 || position >= this.list().length) return;
    this.focusSoon(() => currentTarget as HTMLElement);
    if (await this.dialogs.attempt(this.collections.move(collection.id, position))) {
      const params = { name: collection.name, position: position + 1 };
      this.announcement.set({ key: 'collections.moved', params });
    }
  }

  protected async delete({ id, name }: Collection): Promise<void> {
    const isSure = await this.dialogs.confirm({
      title: { key: 'collections.deleteTitle', params: { name } },
      message: 'collections.deleteMessage',
      yes: 'actions.delete',
      isDestructive: true,
    });
    if (isSure) await this.dialogs.attempt(this.collections.delete(id));
  }

  /** A row that is moved or drawn anew loses the focus. */
  private focusSoon(find: () => HTMLElement | null): void {
    afterNextRender(() => find()?.focus(), { injector: this.injector });
  }
}
