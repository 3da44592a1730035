import {
  afterNextRender,
  Component,
  inject,
  Injector,
  input,
  output,
  signal,
  viewChild,
} from '@angular/core';
import { IonReorder } from '@ionic/angular/ion-reorder';
import { IonReorderGroup } from '@ionic/angular/ion-reorder-group';
import type { ReorderEndEventDetail } from '@ionic/core';
import { TranslatePipe } from '@ngx-translate/core';
import { ellipsisVertical, reorderTwoOutline } from 'ionicons/icons';
import type { Collection } from '#models/book/collection';
import type { Message } from '#models/text/message';
import { Collections } from '#services/book/collections';
import type { RowPlace } from '#services/catalog/library-visits';
import { Selection } from '#services/catalog/selection';
import { BookCover } from '#shared/book/book-cover';
import { IconButton } from '#shared/controls/icon-button';
import { NameForm } from '#shared/controls/name-form';
import { ActionMenu, type MenuItem } from '#shared/dialogs/action-menu';
import { Deleting } from '#shared/deleted/deleting';
import { Dialogs } from '#shared/dialogs/dialogs';
import { NearRows } from '#shared/shell/near-rows';
import { MessagePipe } from '#shared/tasks/message-pipe';
import type { Contents } from './collection-contents';

/** The rows of Collections, and what can be done with one of them. */
@Component({
  selector: 'app-collection-list',
  imports: [
    BookCover,
    IconButton,
    IonReorder,
    IonReorderGroup,
    MessagePipe,
    NameForm,
    NearRows,
    TranslatePipe,
  ],
  templateUrl: './collection-list.html',
  styleUrl: './collection-list.scss',
})
export class CollectionList {
  readonly list = input.required<readonly Collection[]>();
  readonly contents = input.required<Contents | null>();
  /** The rows that a search has found cannot be moved. */
  readonly isWhole = input.required<boolean>();
  readonly startAt = input<RowPlace>();
  readonly opened = output<{ id: string; row: RowPlace }>();

  private readonly collections = inject(Collections);
  private readonly deleting = inject(Deleting);
  private readonly dialogs = inject(Dialogs);
  private readonly injector = inject(Injector);
  private readonly menu = inject(ActionMenu);
  private readonly rows = viewChild.required(NearRows);
  protected readonly selection = inject(Selection);

  protected readonly icons = { move: reorderTwoOutline, menu: ellipsisVertical };
  protected readonly renamingId = signal<string | null>(null);
  protected readonly announcement = signal<Message | null>(null);

  reveal(index: number): void {
    this.rows().reveal(index);
  }

  protected readonly rename = async (name: string): Promise<void> => {
    await this.collections.rename(this.renamingId() ?? '', name);
    this.endRenaming();
  };

  protected endRenaming(): void {
    const id = this.renamingId();
    this.renamingId.set(null);
    this.focusSoon(`menu-${id}`);
  }

  protected openMenu(collection: Collection, position: number): void {
    const up: MenuItem = ['collections.moveUp', () => this.step(collection, position - 1)];
    const down: MenuItem = ['collections.moveDown', () => this.step(collection, position + 1)];
    void this.menu.open(collection.name, [
      ['collections.rename', () => this.renamingId.set(collection.id)],
      ...(this.canMoveTo(position - 1) ? [up] : []),
      ...(this.canMoveTo(position + 1) ? [down] : []),
      ['actions.delete', () => this.delete(collection)],
    ]);
  }

  protected drop(drag: ReorderEndEventDetail): void {
    // The rows follow the list, so Ionic must not move them itself.
    drag.complete(false);
    const collection = this.list()[drag.from];
    if (collection && drag.to !== drag.from) void this.move(collection, drag.to);
  }

  protected step(collection: Collection, position: number): void {
    if (!this.canMoveTo(position)) return;
    this.reveal(position);
    void this.move(collection, position);
  }

  private canMoveTo(position: number): boolean {
    return this.isWhole() && position >= 0 && position < this.list().length;
  }

  private async move(collection: Collection, position: number): Promise<void> {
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
    if (isSure) await this.deleting.run('collections', [id]);
  }

  /**
   * A row that is moved or drawn anew loses the focus. One that was dropped is still shifted by its
   * drag, so a scroll to it would go astray.
   */
  private focusSoon(elementId: string): void {
    afterNextRender(() => document.getElementById(elementId)?.focus({ preventScroll: true }), {
      injector: this.injector,
    });
  }
}
