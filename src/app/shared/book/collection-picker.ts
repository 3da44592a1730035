import { Component, computed, inject, input, linkedSignal, signal } from '@angular/core';
import { type FormControl, ReactiveFormsModule } from '@angular/forms';
import { TranslatePipe } from '@ngx-translate/core';
import { add } from 'ionicons/icons';
import { without } from '#models/book/book-change';
import { collectionNameKey, collectionWithKey } from '#models/book/collection';
import { describeFailure } from '#models/failures/problem';
import { fold, tidyLine } from '#models/text/text';
import { Collections } from '#services/book/collections';
import { Field } from '#shared/controls/field';
import { IconButton } from '#shared/controls/icon-button';
import { controlState } from '#shared/controls/control-state';

/** With more collections than this, a search finds the rest. */
const MOST_OFFERED = 30;

@Component({
  selector: 'app-collection-picker',
  imports: [Field, IconButton, ReactiveFormsModule, TranslatePipe],
  template: `
    @let count = collections.all().length;
    @if (count > mostOffered) {
      <app-field [label]="'library.search' | translate">
        <input
          #control
          #search
          class="control"
          type="search"
          autocomplete="off"
          [placeholder]="'collections.count' | translate: { count }"
          (input)="searched.set(search.value)"
          (keydown.enter)="$event.preventDefault()"
        />
      </app-field>
    }
    @if (offered().length > 0) {
      <div class="chips" role="group" [attr.aria-label]="'collections.title' | translate">
        @for (collection of offered(); track collection.id) {
          <label class="chip">
            <input
              #box
              class="overlay-input"
              type="checkbox"
              [checked]="chosenState().value.includes(collection.id)"
              (change)="choose(collection.id, box.checked)"
            />
            {{ collection.name }}
          </label>
        }
      </div>
    }
    <app-field [label]="'collections.new' | translate" [error]="draftState().error">
      <div class="with-button">
        <input
          #control
          class="control"
          type="text"
          autocomplete="off"
          [formControl]="draft()"
          (keydown.enter)="$event.preventDefault(); addDraft()"
        />
        <button
          [appIcon]="addIcon"
          [label]="'collections.create' | translate"
          (click)="addDraft()"
        ></button>
      </div>
    </app-field>
  `,
  host: { class: 'stack' },
})
export class CollectionPicker {
  protected readonly collections = inject(Collections);

  readonly chosen = input.required<FormControl<string[]>>();
  readonly draft = input.required<FormControl<string>>();

  protected readonly chosenState = controlState(this.chosen);
  protected readonly draftState = controlState(this.draft);
  protected readonly addIcon = add;
  protected readonly mostOffered = MOST_OFFERED;
  protected readonly searched = signal('');
  /** A chip that is unticked stays, so that it keeps the focus and can be ticked again. */
  private readonly everChosen = linkedSignal<string[], Set<string>>({
    source: () => this.chosenState().value,
    computation: (ids, previous) => new Set([...(previous?.value ?? []), ...ids]),
  });
  protected readonly offered = computed(() => {
    const [part, kept] = [fold(this.searched()), this.everChosen()];
    let room = MOST_OFFERED;
    return this.collections
      .all()
      .filter(({ id, name }) => (room > 0 && fold(name).includes(part) && room--) || kept.has(id));
  });
  private adding?: Promise<void>;

  /** Ticks the collection whose name is typed, and creates it first if it is new. */
  addDraft(): Promise<void> {
    return (this.adding ??= this.findOrCreate().finally(() => (this.adding = undefined)));
  }

  protected choose(id: string, isChosen: boolean): void {
    const others = without(this.chosen().value, [id]);
    this.chosen().setValue(isChosen ? [...others, id] : others);
  }

  private async findOrCreate(): Promise<void> {
    const draft = this.draft();
    const key = collectionNameKey(tidyLine(draft.value));
    if (!key) return;
    try {
      const known = collectionWithKey(this.collections.all(), key);
      this.choose(known?.id ?? (await this.collections.create(draft.value)), true);
      draft.setValue('');
    } catch (error) {
      draft.markAsTouched();
      draft.setErrors({ message: describeFailure(error) });
    }
  }
}
