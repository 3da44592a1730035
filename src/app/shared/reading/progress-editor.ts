import {
  afterRenderEffect,
  Component,
  computed,
  effect,
  type ElementRef,
  inject,
  input,
  linkedSignal,
  output,
  signal,
  viewChild,
} from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { switchMap, take } from 'rxjs';
import type { Book, BookFields } from '#models/book/book';
import { withEnd } from '#models/book/reading-dates';
import { returnReminder } from '#models/loans/open-loan';
import { numberOf, parsePageCount, parseProgress, unitOf } from '#models/reading/progress';
import { shareRead } from '#models/reading/progress-share';
import { Books } from '#services/book/books';
import { Toasts } from '#services/text/toasts';
import { Field } from '#shared/controls/field';
import { Modal } from '#shared/dialogs/modal';
import { RatingInput } from '#shared/rating/rating-input';
import { Outcome } from '#shared/tasks/outcome';
import { Task } from '#shared/tasks/task';

/** The number may lead on to the book's page count, and to its end. */
type Step = 'number' | 'pageCount' | 'finish';

/** Asks how far the reader is in a book, and saves it. It opens with its template. */
@Component({
  selector: 'app-progress-editor',
  imports: [Field, IonButton, Modal, Outcome, RatingInput, TranslatePipe],
  templateUrl: './progress-editor.html',
  styleUrl: './progress-editor.scss',
})
export class ProgressEditor {
  private readonly books = inject(Books);
  private readonly toasts = inject(Toasts);
  private readonly modal = viewChild(Modal);
  private readonly stepStart = viewChild<ElementRef<HTMLElement>>('start');

  readonly bookId = input.required<string>();
  readonly closed = output();

  private readonly record = toSignal(
    toObservable(this.bookId).pipe(switchMap((id) => this.books.watch(id).pipe(take(1)))),
  );
  protected readonly book = computed(() => this.record()?.book);
  protected readonly task = new Task();
  protected readonly step = signal<Step>('number');
  protected readonly unit = linkedSignal(() => unitOf(this.book() ?? {}));
  private readonly storedNumber = computed(() => {
    const progress = this.book()?.progress;
    return progress && this.unit() in progress ? String(numberOf(progress)) : '';
  });
  protected readonly typed = linkedSignal(this.storedNumber);
  protected readonly pageBeyond = signal(0);
  protected readonly rating = linkedSignal(() => this.book()?.rating ?? null);

  constructor() {
    effect(() => {
      if (this.record() === null) this.closed.emit();
    });
    // The dialog opens in the phase before, and gives the focus to its first control.
    afterRenderEffect({ read: () => this.focusStep() });
  }

  protected switchUnit(): void {
    this.unit.update((unit) => (unit === 'page' ? 'percent' : 'page'));
    this.typed.set(this.storedNumber());
    this.task.clear();
    this.focusStep();
  }

  protected saveNumber({ pageCount }: Book): Promise<void> {
    return this.task.run(async () => {
      const progress = parseProgress(this.typed(), this.unit());
      // Only a number that the reader has cleared takes the progress away.
      if (!progress && !this.storedNumber()) return this.close();
      const isBeyond = (shareRead(progress, pageCount) ?? 0) > 1;
      if (!progress || !isBeyond) return this.save({ progress }, pageCount);
      this.pageBeyond.set(numberOf(progress));
      this.step.set('pageCount');
    });
  }

  protected savePageCount(typed: string): Promise<void> {
    return this.task.run(async () => {
      const page = this.pageBeyond();
      const pageCount = parsePageCount(typed, page);
      await this.save({ progress: { page }, pageCount }, pageCount);
    });
  }

  protected finish(finished: Book): Promise<void> {
    return this.task.run(async () => {
      const [now, rating] = [new Date().toISOString(), this.rating()];
      await this.books.update(this.bookId(), {
        fields: (book) => ({ ...withEnd(book, 'read', now), rating }),
      });
      this.close();
      const reminder = returnReminder(finished);
      if (reminder) void this.toasts.show(reminder);
    });
  }

  protected close(): void {
    this.modal()?.dialog.close();
  }

  private async save(fields: Partial<BookFields>, pageCount: number | null): Promise<void> {
    await this.books.update(this.bookId(), { fields });
    if (shareRead(fields.progress, pageCount) === 1) this.step.set('finish');
    else this.close();
  }

  /** The old number is selected, so that typing replaces it. */
  private focusStep(): void {
    const start = this.stepStart()?.nativeElement;
    start?.focus();
    if (start instanceof HTMLInputElement) start.select();
  }
}
