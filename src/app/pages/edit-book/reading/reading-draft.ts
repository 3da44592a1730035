import { computed, signal } from '@angular/core';
import { BLANK_BOOK, type ReadingStatus } from '#models/book/book';
import {
  chosenReading,
  NO_CHOICES,
  readingAtStake,
  type ReadingChoices,
  readingToErase,
  takesDates,
  TYPED_DATES,
  type TypedDate,
  withoutEarlier,
  withTap,
} from '#models/book/reading-choices';
import { isDayBefore, type Reading } from '#models/book/reading-dates';
import type { ReadingQuestions } from '#shared/book/reading-questions';
import type { BookForm } from '../book-form';

/** The form's status and dates. The controls only show and check them. */
export class ReadingDraft {
  private readonly stored = signal<Reading>(BLANK_BOOK);
  private readonly choices = signal(NO_CHOICES);

  readonly value = computed(() => chosenReading(this.stored(), this.choices()));
  readonly takesDates = computed(() => takesDates(this.stored(), this.choices()));

  constructor(
    private readonly form: BookForm,
    private readonly questions: ReadingQuestions,
  ) {
    // The day of giving up has no control, so the start bears the message.
    form.controls.startedAt.addValidators(({ dirty }) => {
      const { startedAt, stoppedAt } = this.value();
      const isTooLate = dirty && isDayBefore(stoppedAt, startedAt);
      return isTooLate ? { message: { key: 'invalid.startedAfterStop' } } : null;
    });
  }

  start(stored: Reading): void {
    this.stored.set(stored);
  }

  readonly setStatus = async (status: ReadingStatus): Promise<void> => {
    const atStake = readingAtStake(this.stored(), this.choices());
    const isNewReading = atStake ? await this.questions.isNewReading(atStake, status) : false;
    if (isNewReading === null) return;
    const tap = { status, time: new Date().toISOString(), isNewReading };
    this.choose(withTap(this.stored(), this.choices(), tap));
  };

  type(key: TypedDate, time: string | null): void {
    const choices = this.choices();
    this.choose({ ...choices, typed: { ...choices.typed, [key]: time } });
  }

  removeEarlier(shownAt: number): void {
    this.choose(withoutEarlier(this.stored(), this.choices(), shownAt));
  }

  /** Asked on saving, since the reader may still go back to the stored status. */
  async maySave(): Promise<boolean> {
    const toErase = readingToErase(this.stored(), this.choices());
    return !toErase || this.questions.mayErase(toErase, this.value().readingStatus);
  }

  snapshot(): ReadingChoices {
    return this.choices();
  }

  choose(choices = NO_CHOICES): void {
    this.choices.set(choices);
    const { controls } = this.form;
    for (const key of TYPED_DATES) if (key in choices.typed) controls[key].markAsDirty();
    const { readingStatus, startedAt, finishedAt, earlierReadings } = this.value();
    // In this order, as the finish is checked against the status and the start.
    this.form.patchValue({ readingStatus, earlierReadings, startedAt, finishedAt });
  }
}
