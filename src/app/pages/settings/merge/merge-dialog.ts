import { Component, computed, inject, input, linkedSignal, output, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { Choice } from '#models/merge/compared-field';
import { choiceIn, type Choices, conflictKey } from '#models/merge/library-merge';
import type { MergePreview, PreviewEntry } from '#models/merge/merge-preview';
import { Language } from '#services/settings/language';
import { Modal } from '#shared/dialogs/modal';
import { BookComparison } from '#shared/merge/book-comparison';
import { EntryList } from './entry-list';
import { EntryName } from './entry-name';

const CONFLICTS_PER_PAGE = 20;

/** The preview of a merge: its conflicts to decide, and all else that it would do. */
@Component({
  selector: 'app-merge-dialog',
  imports: [BookComparison, EntryList, EntryName, IonButton, Modal, TranslatePipe],
  templateUrl: './merge-dialog.html',
  styleUrl: './merge-dialog.scss',
})
export class MergeDialog {
  private readonly language = inject(Language);

  readonly preview = input.required<MergePreview>();
  /** The answers to a preview that a change of the library has outdated. */
  readonly earlier = input<Choices | null>(null);
  /** Null if the reader declines. */
  readonly closed = output<Choices | null>();

  protected readonly choices = linkedSignal<Choices>(() => this.earlier() ?? new Map());
  protected readonly figures = [
    ['added', 'merge.added'],
    ['changed', 'merge.changed'],
    ['deleted', 'merge.deleted'],
  ] as const;
  protected readonly shownConflicts = signal(CONFLICTS_PER_PAGE);
  protected readonly headings = computed(() => [
    this.language.text('merge.here'),
    this.language.text('merge.there'),
  ]);
  protected readonly conflictCount = computed(() =>
    this.preview().conflicts.reduce((count, { fields }) => count + fields.length, 0),
  );
  protected readonly conflicts = computed(() =>
    this.preview()
      .conflicts.slice(0, this.shownConflicts())
      .map((entry) => ({
        ...entry,
        fields: entry.fields.map((field) => ({
          ...field,
          choice: choiceIn(field, this.choices().get(conflictKey(entry, field.name))),
        })),
      })),
  );

  protected number(count: number): string {
    return count.toLocaleString(this.language.locale());
  }

  protected choose(entry: PreviewEntry, { name, choice }: { name: string; choice: Choice }): void {
    this.choices.update((choices) => new Map(choices).set(conflictKey(entry, name), choice));
  }

  protected showMore(): void {
    this.shownConflicts.update((count) => count + CONFLICTS_PER_PAGE);
  }
}
