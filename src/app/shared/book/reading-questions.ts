import { inject, Injectable } from '@angular/core';
import type { ReadingStatus } from '#models/book/book';
import { erasesDates, mayBeNewReading, type Reading } from '#models/book/reading-dates';
import { Language } from '#services/settings/language';
import { Dialogs } from '#shared/dialogs/dialogs';

/** What a change of status asks before it touches a date of an earlier day. */
@Injectable({ providedIn: 'root' })
export class ReadingQuestions {
  private readonly dialogs = inject(Dialogs);
  private readonly language = inject(Language);

  /** Null if the reader calls the change off. */
  async isNewReading(current: Reading, status: ReadingStatus): Promise<boolean | null> {
    if (!mayBeNewReading(current, status, new Date().toISOString())) return false;
    const answer = await this.dialogs.choose(
      'readings.newTitle',
      {
        key: status === 'reading' ? 'readings.newOrCleared' : 'readings.newOrKept',
        params: { day: this.language.day(current.finishedAt ?? '') },
      },
      ['readings.new', 'readings.same'],
    );
    return answer === null ? null : answer === 'readings.new';
  }

  async mayErase(current: Reading, status: ReadingStatus): Promise<boolean> {
    if (!erasesDates(current, status, new Date().toISOString())) return true;
    return this.dialogs.confirm({
      title: 'readings.eraseTitle',
      message: { key: 'readings.eraseMessage', params: { dates: this.language.period(current) } },
      yes: 'readings.erase',
      isDestructive: true,
    });
  }
}
