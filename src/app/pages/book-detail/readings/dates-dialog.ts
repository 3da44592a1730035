import { Component, computed, inject, input, linkedSignal, output, viewChild } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { ReadingDates, ReadingStatus } from '#models/book/book';
import { withDates, withEarlier, withoutEarlier } from '#models/reading/earlier-readings';
import {
  readTyped,
  typedOf,
  type TypedErrors,
  type TypedReading,
} from '#models/reading/typed-reading';
import { Undo } from '#services/book/undo';
import { Modal } from '#shared/dialogs/modal';
import { Outcome } from '#shared/tasks/outcome';
import { Task } from '#shared/tasks/task';
import { ShownBook } from '../shown-book';
import { RoughDateField } from './rough-date-field';

/** Takes the dates of one reading: the present one, an earlier one, or one to add. */
@Component({
  selector: 'app-dates-dialog',
  imports: [IonButton, Modal, Outcome, RoughDateField, TranslatePipe],
  templateUrl: './dates-dialog.html',
  styles: `
    :host {
      display: contents;
    }
    .given-up {
      display: flex;
      align-items: center;
      gap: 12px;
      min-height: 44px;
    }
    input {
      flex: none;
      width: 24px;
      height: 24px;
      accent-color: var(--accent);
    }
  `,
})
export class DatesDialog {
  private readonly shown = inject(ShownBook);
  private readonly undo = inject(Undo);
  private readonly modal = viewChild.required(Modal);

  /** Null for a reading that is being added. */
  readonly dates = input.required<ReadingDates | null>();
  /** Only the present reading has one. */
  readonly status = input<ReadingStatus>();
  readonly closed = output();

  protected readonly task = new Task();
  /** It is set once, so that a change in another window does not wipe what was typed. */
  protected readonly typed = linkedSignal<ReadingDates | null, TypedReading>({
    source: this.dates,
    computation: (dates, last) => last?.value ?? typedOf(dates, this.status()),
  });
  protected readonly errors = linkedSignal({
    source: this.typed,
    computation: (): TypedErrors => ({}),
  });
  protected readonly hasEnd = computed(
    () => this.status() !== 'reading' || Boolean(this.dates()?.finishedAt),
  );

  protected type(part: Partial<TypedReading>): void {
    this.typed.update((typed) => ({ ...typed, ...part }));
  }

  protected save(): Promise<void> {
    const [stored, status] = [this.dates(), this.status()];
    const { dates, errors } = readTyped(this.typed(), stored, status, new Date().toISOString());
    this.errors.set(errors);
    return this.task.run(async () => {
      if (!dates) return;
      await this.shown.write((book) =>
        status ? withDates(book, dates) : withEarlier(book, dates, stored),
      );
      this.modal().dialog.close();
    });
  }

  protected remove(dates: ReadingDates): Promise<void> {
    return this.task.run(async () => {
      await this.shown.write((book) => withoutEarlier(book, dates));
      this.modal().dialog.close();
      this.undo.offer({
        message: { key: 'readings.removed' },
        takeBack: () => this.shown.write((book) => withEarlier(book, dates)),
      });
    });
  }
}
