import { inject, Injectable } from '@angular/core';
import type { ReadingStatus } from '#models/book/book';
import { erasesDates, hasDates, mayBeNewReading, type Reading } from '#models/book/reading-dates';
import { Dialogs } from '#shared/dialogs/dialogs';
import { ReadingTexts } from './reading-texts';

/** What a change of status asks before it touches a date of an earlier day. */
@Injectable({ providedIn: 'root' })
export class ReadingQuestions {
  private readonly dialogs = inject(Dialogs);
  private readonly texts = inject(ReadingTexts);

  /** Null if the reader calls the change off. */
  async isNewReading(current: Reading, status: ReadingStatus): Promise<boolean | null> {
    if (!mayBeNewReading(current, status, new Date().toISOString())) return false;
    if (current.readingStatus === 'stopped' && status === 'reading')
      return this.startsAnew(current);
    const isEndKept = status === 'read' && !current.stoppedAt;
    const end = this.texts.end(current).join('. ');
    const answer = await this.dialogs.choose(
      'readings.newTitle',
      end
        ? { key: isEndKept ? 'readings.newOrKept' : 'readings.newOrCleared', params: { end } }
        : 'readings.newOrUndated',
      ['readings.new', 'readings.same'],
    );
    return answer === null ? null : answer === 'readings.new';
  }

  async mayErase(current: Reading, status: ReadingStatus): Promise<boolean> {
    if (!erasesDates(current, status, new Date().toISOString())) return true;
    const period = hasDates(current) ? [this.texts.period(current)] : [];
    const dates = [...period, ...this.texts.progress(current)].join(' · ');
    return this.dialogs.confirm({
      title: 'readings.eraseTitle',
      message: { key: 'readings.eraseMessage', params: { dates } },
      yes: 'readings.erase',
      isDestructive: true,
    });
  }

  private async startsAnew(current: Reading): Promise<boolean | null> {
    const facts = this.texts.outsideForm(current).join(' · ');
    const answer = await this.dialogs.choose(
      'readings.takeUpTitle',
      { key: 'readings.takeUpMessage', params: { facts } },
      ['readings.continue', 'readings.anew'],
    );
    return answer === null ? null : answer === 'readings.anew';
  }
}
