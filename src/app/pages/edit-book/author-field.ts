import { Component, computed, inject } from '@angular/core';
import { ReactiveFormsModule } from '@angular/forms';
import { TranslatePipe } from '@ngx-translate/core';
import { add, closeOutline } from 'ionicons/icons';
import { guessedSurname } from '#models/catalog/surname';
import { controlState } from '#shared/controls/control-state';
import { Field } from '#shared/controls/field';
import { IconButton } from '#shared/controls/icon-button';
import { Suggest } from '#shared/controls/suggest';
import { BookEditor } from './book-editor';
import { allAuthors } from './book-form';

@Component({
  selector: 'app-author-field',
  imports: [Field, IconButton, ReactiveFormsModule, Suggest, TranslatePipe],
  template: `
    <app-field [label]="'book.authors' | translate" [error]="draftState().error">
      <div class="chips">
        @for (name of editor.value().authors; track $index) {
          <span class="chip">
            <button
              type="button"
              class="name"
              [attr.aria-label]="'edit.editAuthor' | translate: { name }"
              (click)="edit(name); control.focus()"
            >
              {{ name }}
            </button>
            <button
              [appIcon]="icons.remove"
              [label]="'edit.removeAuthor' | translate: { name }"
              (click)="remove($index); control.focus()"
            ></button>
          </span>
        }
      </div>
      <div class="with-button">
        <input
          #control
          class="control"
          type="text"
          autocomplete="off"
          autocapitalize="words"
          appSuggest="authors"
          [formControl]="fields.authorDraft"
          (keydown.enter)="$event.preventDefault(); add()"
        />
        <button
          [appIcon]="icons.add"
          [label]="'edit.addAuthor' | translate"
          (click)="add(); control.focus()"
        ></button>
      </div>
    </app-field>
    @if (surname(); as surname) {
      <p class="hint">{{ 'edit.surnameHint' | translate: { surname } }}</p>
    }
  `,
  styles: `
    .chips:not(:empty) {
      margin-bottom: 8px;
    }
    .chip {
      gap: 0;
      padding: 0;
    }
    .name {
      min-width: 44px;
      min-height: 44px;
      padding: 4px 2px 4px 14px;
      background: none;
      color: inherit;
      font: inherit;
    }
    .hint {
      margin-top: 6px;
    }
  `,
})
export class AuthorField {
  protected readonly editor = inject(BookEditor);
  protected readonly fields = this.editor.form.controls;
  protected readonly draftState = controlState(computed(() => this.fields.authorDraft));
  protected readonly icons = { add, remove: closeOutline };
  /** Books sort by their first author. */
  protected readonly surname = computed(() =>
    guessedSurname(allAuthors(this.editor.value())[0] ?? ''),
  );

  /** Answers whether the field is free again. */
  protected add(): boolean {
    const { form, value } = this.editor;
    this.fields.authorDraft.markAsTouched();
    if (this.fields.authorDraft.invalid) return false;
    form.patchValue({ authors: allAuthors(value()), authorDraft: '', authorDraftAt: null });
    return true;
  }

  protected edit(name: string): void {
    if (!this.add()) return;
    const authorDraftAt = this.fields.authors.value.indexOf(name);
    this.remove(authorDraftAt);
    this.editor.form.patchValue({ authorDraft: name, authorDraftAt });
  }

  protected remove(index: number): void {
    const { authors, authorDraft, authorDraftAt: at } = this.editor.value();
    this.editor.form.patchValue({
      authors: authors.toSpliced(index, 1),
      authorDraftAt: at !== null && index < at ? at - 1 : at,
      // Set again to be checked again: there may be room for it now.
      authorDraft,
    });
  }
}
