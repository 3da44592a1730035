import { Component, computed, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { Book, ReadingStatus } from '#models/book/book';
import { withEnd, withStatus } from '#models/book/reading-dates';
import { returnReminder } from '#models/loans/open-loan';
import { shareRead } from '#models/reading/progress-share';
import { Toasts } from '#services/text/toasts';
import { ReadingQuestions } from '#shared/book/reading-questions';
import { ReadingTexts } from '#shared/book/reading-texts';
import { StatusPicker } from '#shared/book/status-picker';
import { ProgressEditor } from '#shared/reading/progress-editor';
import { ShownBook } from '../shown-book';
import { DatesDialog } from './dates-dialog';

/** The present reading: its status, how far it is, and its dates. */
@Component({
  selector: 'app-reading-state',
  imports: [DatesDialog, IonButton, ProgressEditor, StatusPicker, TranslatePipe],
  templateUrl: './reading-state.html',
  styleUrl: './reading-state.scss',
})
export class ReadingState {
  private readonly shown = inject(ShownBook);
  private readonly questions = inject(ReadingQuestions);
  private readonly toasts = inject(Toasts);
  protected readonly texts = inject(ReadingTexts);

  readonly book = input.required<Book>();

  protected readonly dialog = signal<'progress' | 'dates' | null>(null);
  protected readonly isReading = computed(() => this.book().readingStatus === 'reading');
  protected readonly isUnfinished = computed(
    () => this.isReading() || this.book().readingStatus === 'stopped',
  );
  protected readonly share = computed(() => shareRead(this.book().progress, this.book().pageCount));

  protected readonly setStatus = async (status: ReadingStatus): Promise<void> => {
    const current = this.book();
    if (!(await this.questions.mayErase(current, status))) return;
    const isNewReading = await this.questions.isNewReading(current, status);
    if (isNewReading === null) return;
    const now = new Date().toISOString();
    const isSaved = await this.shown.change((book) => withStatus(book, status, now, isNewReading));
    const reminder = returnReminder(current);
    if (isSaved && status === 'read' && reminder) void this.toasts.show(reminder);
  };

  protected giveUp(): void {
    const now = new Date().toISOString();
    void this.shown.change((book) => withEnd(book, 'stopped', now));
  }
}
