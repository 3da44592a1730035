import { Component, input } from '@angular/core';
import { type FormControl, ReactiveFormsModule } from '@angular/forms';
import { IonIcon } from '@ionic/angular/ion-icon';
import { TranslatePipe } from '@ngx-translate/core';
import { add, closeOutline } from 'ionicons/icons';
import { Field } from '../../shared/field';
import { IconButton } from '../../shared/icon-button';
import { withAuthor } from './book-form';
import { controlState } from '../../shared/control-state';

@Component({
  selector: 'app-author-field',
  imports: [Field, IconButton, IonIcon, ReactiveFormsModule, TranslatePipe],
  template: `
    <app-field [label]="'book.authors' | translate" [error]="draftState().error">
      <div class="chips">
        @for (name of authorsState().value; track $index) {
          <button
            type="button"
            class="chip"
            [attr.aria-label]="'edit.removeAuthor' | translate: { name }"
            (click)="remove($index); control.focus()"
          >
            {{ name }}<ion-icon [icon]="icons.remove" aria-hidden="true" />
          </button>
        }
      </div>
      <div class="with-button">
        <input
          #control
          class="control"
          type="text"
          autocomplete="off"
          autocapitalize="words"
          [formControl]="draft()"
          (keydown.enter)="$event.preventDefault(); add()"
        />
        <button
          [appIcon]="icons.add"
          [label]="'edit.addAuthor' | translate"
          (click)="add(); control.focus()"
        ></button>
      </div>
    </app-field>
  `,
  styles: `
    .chips:not(:empty) {
      margin-bottom: 8px;
    }
  `,
})
export class AuthorField {
  readonly authors = input.required<FormControl<string[]>>();
  readonly draft = input.required<FormControl<string>>();

  protected readonly authorsState = controlState(this.authors);
  protected readonly draftState = controlState(this.draft);
  protected readonly icons = { add, remove: closeOutline };

  protected add(): void {
    const [authors, draft] = [this.authors(), this.draft()];
    draft.markAsTouched();
    if (draft.invalid) return;
    authors.setValue(withAuthor(authors.value, draft.value));
    draft.setValue('');
  }

  protected remove(index: number): void {
    this.authors().setValue(this.authors().value.toSpliced(index, 1));
    this.draft().updateValueAndValidity();
  }
}
