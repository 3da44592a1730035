import { Component, computed, inject, input, signal, viewChild } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import type { Book } from '#models/book/book';
import { bookFieldRules } from '#models/book/book-schema';
import { checked } from '#models/book/field-rules';
import { isDigital } from '#models/catalog/entry-values';
import { loanNote, openLoan } from '#models/loans/open-loan';
import { LibraryVisits } from '#services/catalog/library-visits';
import { NameForm } from '#shared/controls/name-form';
import { Modal } from '#shared/dialogs/modal';
import { MessagePipe } from '#shared/tasks/message-pipe';
import { ShownBook } from './shown-book';

/** Says where the book is. It opens the shelf, or sets it if there is none. */
@Component({
  selector: 'app-shelf-label',
  imports: [MessagePipe, Modal, NameForm, TranslatePipe],
  template: `
    @let shelf = book().shelfLocation;
    @let isFormat = !shelf && isDigital(book());
    <p class="shelf">
      <span class="caption">{{
        (isFormat ? 'book.format' : 'book.shelfLocation') | translate
      }}</span>
      <button type="button" [class.unset]="!shelf && !isFormat" (click)="open()">
        {{ shelf ?? ((isFormat ? 'formats.' + book().format : 'detail.setShelf') | translate) }}
      </button>
      @if (loan(); as loan) {
        <strong>{{ loanNote(loan) | message }}</strong>
      }
    </p>
    @if (isAsking()) {
      <dialog [appModal]="'detail.setShelf' | translate" (close)="isAsking.set(false)">
        <h2>{{ 'detail.whichShelf' | translate }}</h2>
        <app-name-form
          label="book.shelfLocation"
          action="actions.save"
          suggest="shelves"
          [save]="save"
        />
      </dialog>
    }
  `,
  styleUrl: './shelf-label.scss',
})
export class ShelfLabel {
  private readonly shown = inject(ShownBook);
  private readonly visits = inject(LibraryVisits);
  private readonly modal = viewChild(Modal);

  readonly book = input.required<Book>();

  protected readonly loan = computed(() => openLoan(this.book()));
  protected readonly isAsking = signal(false);
  protected readonly isDigital = isDigital;
  protected readonly loanNote = loanNote;

  protected open(): void {
    const { shelfLocation: shelf, format } = this.book();
    if (shelf) this.visits.open({ shelf });
    else if (isDigital({ format })) this.visits.open({ format });
    else this.isAsking.set(true);
  }

  protected readonly save = async (name: string): Promise<void> => {
    const shelfLocation = checked(bookFieldRules.shelfLocation, name);
    if (shelfLocation) await this.shown.write(() => ({ shelfLocation }));
    this.modal()?.dialog.close();
  };
}
