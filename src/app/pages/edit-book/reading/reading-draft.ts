import { inject } from '@angular/core';
import { BLANK_BOOK, type ReadingDates, type ReadingStatus } from '#models/book/book';
import { without } from '#models/book/book-change';
import { type Reading, withStatus } from '#models/book/reading-dates';
import { ReadingQuestions } from '#shared/book/reading-questions';
import type { BookForm } from '../book-form';

const DATES = ['startedAt', 'finishedAt'] as const;

/** The form's status and dates. Each choice starts from the stored ones, so it can be corrected. */
export class ReadingDraft {
  private readonly questions = inject(ReadingQuestions);
  private readonly removed: ReadingDates[] = [];
  stored: Reading = BLANK_BOOK;

  constructor(private readonly fields: BookForm['controls']) {}

  readonly setStatus = async (status: ReadingStatus): Promise<void> => {
    const isNewReading = await this.questions.isNewReading(this.untyped(), status);
    if (isNewReading === null) return;
    const next = withStatus(this.stored, status, new Date().toISOString(), isNewReading);
    this.fields.readingStatus.setValue(status);
    this.fields.earlierReadings.setValue(without(next.earlierReadings, this.removed));
    for (const key of DATES) if (!this.fields[key].dirty) this.fields[key].setValue(next[key]);
  };

  removeEarlier(reading: ReadingDates): void {
    const { earlierReadings } = this.fields;
    this.removed.push(reading);
    earlierReadings.setValue(without(earlierReadings.value, this.removed));
  }

  /** Asked on saving, since the reader may still go back to the stored status. */
  maySave(): Promise<boolean> {
    return this.questions.mayErase(this.untyped(), this.fields.readingStatus.value);
  }

  /** No status touches a date that the reader typed or cleared, so none asks about it. */
  private untyped(): Reading {
    const reading = { ...this.stored };
    for (const key of DATES) if (this.fields[key].dirty) reading[key] = null;
    return reading;
  }
}
