import { Component, computed, inject, input, output, signal } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import type { Collection } from '#models/book/collection';
import { Collections } from '#services/book/collections';
import { Undo } from '#services/book/undo';
import { Selection } from '#services/catalog/selection';
import { Steps } from '#services/deleted/steps';
import { NameForm } from '#shared/controls/name-form';
import { Deleting } from '#shared/deleted/deleting';
import { Dialogs } from '#shared/dialogs/dialogs';
import { Modal } from '#shared/dialogs/modal';
import { type SelectionAction, SelectionFrame } from '#shared/shell/selection-frame';
import type { Contents } from './collection-contents';

/** Merges or deletes the selected collections. */
@Component({
  selector: 'app-collection-actions',
  imports: [Modal, NameForm, SelectionFrame, TranslatePipe],
  template: `
    <app-selection-frame
      label="collections.actions"
      [countKey]="'collections.selected'"
      [count]="selected().length"
      [actions]="actions"
      [hasAll]="selection.hasAll(inView())"
      [isBusy]="isBusy()"
      (all)="selection.set(inView(), $event)"
    />
    @if (merging(); as plan) {
      @let heading = 'collections.mergeTitle' | translate: { count: plan.ids.length };
      <dialog #modal [appModal]="heading" (close)="merging.set(null)">
        <h2>{{ heading }}</h2>
        @if (plan.unseen; as count) {
          <p>{{ 'collections.unseen' | translate: { count } }}</p>
        }
        <p>{{ 'collections.mergeMessage' | translate }}</p>
        <footer class="stack">
          @if (isBusy()) {
            <p class="busy" role="status">{{ 'bulk.working' | translate }}</p>
          }
          <app-name-form
            label="collections.name"
            action="shelves.merge"
            [currentName]="plan.name"
            [save]="merge"
            (cancelled)="modal.dialog.close()"
          />
        </footer>
      </dialog>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class CollectionActions {
  readonly inView = input.required<readonly Collection[]>();
  readonly contents = input.required<Contents | null>();
  /** Gives the id of the collection that is left. */
  readonly merged = output<string>();

  private readonly collections = inject(Collections);
  private readonly deleting = inject(Deleting);
  private readonly dialogs = inject(Dialogs);
  private readonly steps = inject(Steps);
  private readonly undo = inject(Undo);
  protected readonly selection = inject(Selection);

  protected readonly selected = computed(() => this.selection.among(this.collections.all()));
  protected readonly isBusy = signal(false);
  protected readonly merging = signal<{ ids: string[]; name: string; unseen: number } | null>(null);
  protected readonly actions: SelectionAction[] = [
    { key: 'shelves.merge', act: () => this.askToMerge(), least: 2 },
    { key: 'actions.delete', act: () => this.delete() },
  ];

  protected readonly merge = async (name: string): Promise<void> => {
    const saving = this.whileBusy(this.collections.merge(this.merging()?.ids ?? [], name));
    // The form shows a failure, unless the reader has closed it meanwhile.
    saving.catch(() => this.merging() === null && this.dialogs.attempt(saving));
    const { leftId, info } = await saving;
    this.merged.emit(leftId);
    this.selection.end();
    this.undo.offer({
      message: { key: 'collections.merged' },
      takeBack: () => this.steps.takeBack(info),
    });
  };

  /** The fullest of them gives the name that is offered. */
  private askToMerge(): void {
    const sizeOf = ({ id }: Collection): number => this.contents()?.get(id)?.count ?? 0;
    const { name } = this.selected().reduce((best, next) =>
      sizeOf(next) > sizeOf(best) ? next : best,
    );
    this.merging.set({ ids: this.selectedIds(), name, unseen: this.countUnseen() });
  }

  private async delete(): Promise<void> {
    const [ids, count] = [this.selectedIds(), this.countUnseen()];
    const isSure = await this.dialogs.confirm({
      title: { key: 'collections.deleteManyTitle', params: { count: ids.length } },
      message:
        count > 0
          ? { key: 'collections.deleteUnseen', params: { count } }
          : 'collections.deleteManyMessage',
      yes: 'actions.delete',
      isDestructive: true,
    });
    if (!isSure) return;
    if (await this.whileBusy(this.deleting.run('collections', ids))) this.selection.end();
  }

  private selectedIds(): string[] {
    return this.selected().map(({ id }) => id);
  }

  private countUnseen(): number {
    return this.selected().length - this.selection.among(this.inView()).length;
  }

  private whileBusy<T>(work: Promise<T>): Promise<T> {
    this.isBusy.set(true);
    return work.finally(() => this.isBusy.set(false));
  }
}
