import { Component, inject, input, output, signal, viewChild } from '@angular/core';
import { FormControl } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { BulkChange } from '#models/book/bulk-change';
import { describeFailure } from '#models/failures/problem';
import type { Message } from '#models/text/message';
import { CollectionPicker } from '#shared/book/collection-picker';
import { Modal } from '#shared/dialogs/modal';
import { Outcome } from '#shared/tasks/outcome';
import { shelfControl, shelfIn } from '#shared/book/shelf-control';
import { TextField } from '#shared/controls/text-field';
import { SeriesChoice } from './series-choice';

export type Placing = 'shelf' | 'series' | 'collections';

/** Asks for the shelf, a series or the collections of the selected books. */
@Component({
  selector: 'app-place-dialog',
  imports: [CollectionPicker, IonButton, Modal, Outcome, TextField, TranslatePipe],
  providers: [SeriesChoice],
  template: `
    @let heading = 'bulk.selected' | translate: { count: count() };
    <dialog [appModal]="heading" (close)="closed.emit()">
      <h2>{{ heading }}</h2>
      @if (place() === 'shelf') {
        <form class="stack" (submit)="$event.preventDefault(); setShelf()">
          <app-text-field label="book.shelfLocation" suggest="shelves" [field]="shelf" />
          <p class="hint">{{ 'bulk.shelfHint' | translate }}</p>
        </form>
      } @else if (place() === 'series') {
        <form class="stack" (submit)="$event.preventDefault(); joinSeries()">
          <app-text-field label="book.series" suggest="series" [field]="series.control" />
          <p class="hint">{{ 'bulk.seriesHint' | translate }}</p>
        </form>
      } @else {
        <app-collection-picker [chosen]="chosen" [draft]="draft" />
      }
      <footer class="stack">
        @if (isBusy()) {
          <p class="busy" role="status">{{ 'bulk.working' | translate }}</p>
        } @else if (failure(); as message) {
          <app-outcome [message]="message" [isFailure]="true" />
        }
        <div class="actions wide">
          @if (place() === 'shelf') {
            <ion-button (click)="setShelf()">{{ 'actions.save' | translate }}</ion-button>
          } @else if (place() === 'series') {
            <ion-button (click)="joinSeries()">{{ 'actions.save' | translate }}</ion-button>
          } @else {
            <ion-button (click)="link('joinCollectionIds')">{{
              'bulk.join' | translate
            }}</ion-button>
            <ion-button fill="outline" (click)="link('leaveCollectionIds')">{{
              'bulk.leave' | translate
            }}</ion-button>
          }
        </div>
      </footer>
    </dialog>
  `,
})
export class PlaceDialog {
  private readonly modal = viewChild.required(Modal);
  private readonly picker = viewChild(CollectionPicker);

  readonly place = input.required<Placing>();
  readonly count = input.required<number>();
  readonly apply = input.required<(change: BulkChange) => Promise<void>>();
  readonly closed = output();

  protected readonly shelf = shelfControl(null);
  protected readonly series = inject(SeriesChoice);
  protected readonly chosen = new FormControl<string[]>([], { nonNullable: true });
  protected readonly draft = new FormControl('', { nonNullable: true });
  protected readonly failure = signal<Message | null>(null);
  protected readonly isBusy = signal(false);

  constructor() {
    this.chosen.valueChanges.subscribe(() => this.failure.set(null));
  }

  protected setShelf(): void {
    if (this.shelf.valid) void this.save({ fields: { shelfLocation: shelfIn(this.shelf) } });
  }

  protected joinSeries(): void {
    const names = this.series.take();
    if (names) void this.save({ names });
  }

  protected async link(list: 'joinCollectionIds' | 'leaveCollectionIds'): Promise<void> {
    if (list === 'joinCollectionIds') await this.picker()?.addDraft();
    // The field of the new name may have scrolled out of view.
    if (this.draft.invalid) this.failure.set(this.draft.getError('message') as Message);
    else if (this.chosen.value.length === 0) this.failure.set({ key: 'bulk.chooseCollection' });
    else await this.save({ [list]: this.chosen.value });
  }

  private async save(change: BulkChange): Promise<void> {
    if (this.isBusy()) return;
    this.isBusy.set(true);
    try {
      await this.apply()(change);
      this.modal().dialog.close();
    } catch (error) {
      this.failure.set(describeFailure(error));
    }
    this.isBusy.set(false);
  }
}
