import { Component, inject, input, output } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { pencilOutline } from 'ionicons/icons';
import { bookFieldRules } from '#models/book/book-schema';
import { checked } from '#models/book/field-rules';
import { Problem } from '#models/failures/problem';
import { IconButton } from '#shared/controls/icon-button';
import { ShownBook } from '../shown-book';
import { Draft } from './draft';
import { WritingForm } from './writing-form';

/** The reader's notes, which are changed where they stand. */
@Component({
  selector: 'app-book-notes',
  imports: [IconButton, TranslatePipe, WritingForm],
  template: `
    @if (draft.value(); as typed) {
      <app-writing-form
        class="ruled"
        label="book.notes"
        [text]="typed.text"
        [error]="draft.task.failure()"
        (textChange)="draft.type({ text: $event })"
        (saved)="save(typed.text)"
        (cancelled)="draft.cancel()"
      />
    } @else if (notes()) {
      <section class="ruled">
        <header>
          <h2>{{ 'book.notes' | translate }}</h2>
          <button
            [appIcon]="editIcon"
            [label]="'detail.editNotes' | translate"
            (click)="edit()"
          ></button>
        </header>
        <p class="prose">{{ notes() }}</p>
      </section>
    }
  `,
  styleUrl: './writing.scss',
})
export class BookNotes {
  private readonly shown = inject(ShownBook);
  /** The stored notes that the reader knows of, and so may replace. */
  private known: string | null = null;

  readonly notes = input.required<string | null>();
  readonly left = output();

  readonly draft = new Draft<{ text: string }>(() => this.left.emit());
  protected readonly editIcon = pencilOutline;

  edit(): void {
    this.known = this.notes();
    this.draft.open({ text: this.known ?? '' });
  }

  protected save(text: string): Promise<void> {
    if (!this.draft.isChanged()) return this.draft.cancel();
    return this.draft.save(() =>
      this.shown.write((stored) => {
        if (stored.notes === this.known) return { notes: checked(bookFieldRules.notes, text) };
        this.known = stored.notes;
        throw new Problem('detail.notesChanged');
      }),
    );
  }
}
