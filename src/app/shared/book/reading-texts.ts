import { inject, Injectable } from '@angular/core';
import type { Book, ReadingDates } from '#models/book/book';
import { isMonthOrYear, type Reading } from '#models/book/reading-dates';
import { Language } from '#services/settings/language';

/** A reading in words. Each list holds only what is known. */
@Injectable({ providedIn: 'root' })
export class ReadingTexts {
  private readonly language = inject(Language);

  facts(reading: Reading): string[] {
    return [
      ...this.dated('detail.started', reading.startedAt),
      ...this.dated('detail.finished', reading.finishedAt),
      ...this.outsideForm(reading),
    ];
  }

  dates(dates: ReadingDates): string[] {
    return [...this.dated('detail.started', dates.startedAt), ...this.end(dates)];
  }

  /** How far the reader is in the book, or was on giving it up. */
  standing(book: Reading & Pick<Book, 'pageCount'>): string {
    const { progress, pageCount: pages } = book;
    const place =
      progress && 'page' in progress && pages && progress.page <= pages
        ? [this.language.text({ key: 'readings.atPageOf', params: { ...progress, pages } })]
        : this.progress(book);
    const stop = book.readingStatus === 'stopped' ? [this.language.text('status.stopped')] : [];
    return [...stop, ...place].join(' · ');
  }

  /** What no control shows: that the book was given up, and how far the reader got. */
  outsideForm(reading: Reading): string[] {
    const { readingStatus, stoppedAt } = reading;
    const stop =
      readingStatus === 'stopped' && !stoppedAt
        ? [this.language.text('status.stopped')]
        : this.dated('detail.stopped', stoppedAt);
    return readingStatus === 'read' ? stop : [...stop, ...this.progress(reading)];
  }

  end({ finishedAt, stoppedAt }: ReadingDates): string[] {
    return [
      ...this.dated('detail.finished', finishedAt),
      ...this.dated('detail.stopped', stoppedAt),
    ];
  }

  progress({ progress }: Reading): string[] {
    if (!progress) return [];
    const key = 'page' in progress ? 'readings.atPage' : 'readings.atPercent';
    return [this.language.text({ key, params: progress })];
  }

  period({ startedAt, finishedAt, stoppedAt }: ReadingDates): string {
    const end = finishedAt ?? stoppedAt;
    if (!end)
      return this.dated('detail.started', startedAt)[0] ?? this.language.text('readings.undated');
    const dates = [startedAt, end]
      .flatMap((time) => (time ? this.language.day(time) : []))
      .join(' – ');
    return finishedAt ? dates : this.language.text({ key: 'readings.givenUp', params: { dates } });
  }

  /** A day, a month and a year each take their own preposition. */
  private dated(key: string, time?: string | null): string[] {
    if (!time) return [];
    const roughKey = time.includes('-') ? 'readings.inMonth' : 'readings.inYear';
    const when = {
      key: isMonthOrYear(time) ? roughKey : 'readings.onDay',
      params: { date: this.language.day(time) },
    };
    return [this.language.text({ key, params: { when } })];
  }
}
