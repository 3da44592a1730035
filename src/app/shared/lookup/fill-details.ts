import { Component, computed, DestroyRef, inject, input, output, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { IsbnRun } from '#services/lookup/filling/isbn-run';
import { MissingDetails } from '#services/lookup/filling/missing-details';
import { Notices } from '#services/text/notices';
import { Toasts } from '#services/text/toasts';
import { Modal } from '#shared/dialogs/modal';
import { RunOutcome, tallyOf } from './run-outcome';
import { RunProgress } from './run-progress';

/** The button changes its meaning, so a double tap would stop what it has just started. */
const SECOND_TAP_MS = 500;

/** Fills in the books in view. It sends nothing until its button is tapped, and may then be closed. */
@Component({
  selector: 'app-fill-details',
  imports: [IonButton, Modal, RunOutcome, RunProgress, TranslatePipe],
  template: `
    <dialog #modal [appModal]="'fill.title' | translate" (close)="closed.emit()">
      <h2>{{ 'fill.title' | translate }}</h2>
      @let ended = isWatching() && run.ended();
      @if (run.isRunning()) {
        <p>{{ (isWatching() ? 'fill.onlyBlanks' : 'fill.coversFirst') | translate }}</p>
        <app-run-progress />
        <p class="hint">{{ 'fill.goesOn' | translate }}</p>
      } @else if (ended) {
        <app-run-outcome [run]="ended" />
      } @else if (count() > 0) {
        <p>
          {{ 'fill.count' | translate: { count: count() } }} {{ 'fill.onlyBlanks' | translate }}
        </p>
        <p class="hint">{{ 'fill.whatIsSent' | translate }}</p>
      } @else {
        <p>{{ 'fill.noIsbn' | translate }}</p>
      }
      <footer class="actions wide">
        <ion-button [fill]="run.isRunning() ? 'outline' : 'solid'" (click)="act(modal.dialog)">
          {{ action() | translate }}
        </ion-button>
      </footer>
    </dialog>
  `,
})
export class FillDetails {
  private readonly details = inject(MissingDetails);
  private readonly notices = inject(Notices);
  private readonly toasts = inject(Toasts);
  private readonly destroyRef = inject(DestroyRef);
  private tappedAt = -Infinity;
  protected readonly run = inject(IsbnRun);

  readonly entries = input.required<readonly CatalogEntry[]>();
  readonly closed = output();

  /** A run that ended before this dialog opened is old news, and one for covers is another's. */
  protected readonly isWatching = signal(
    this.run.isRunning() && this.run.state()?.kind === 'details',
  );
  protected readonly count = computed(() => this.entries().filter(({ isbn13 }) => isbn13).length);
  protected readonly action = computed(() => {
    if (this.run.isRunning()) return 'missingCovers.stop';
    return this.isWatching() || this.count() === 0 ? 'actions.ok' : 'fill.start';
  });

  protected act(dialog: HTMLDialogElement): void {
    if (performance.now() - this.tappedAt < SECOND_TAP_MS) return;
    this.tappedAt = performance.now();
    if (this.run.isRunning()) void this.run.stop();
    else if (this.action() === 'fill.start') void this.start();
    else dialog.close();
  }

  private async start(): Promise<void> {
    this.isWatching.set(true);
    await this.details.fillAll(this.entries());
    const ended = this.run.ended();
    if (!ended || !this.destroyRef.destroyed) return;
    if (!ended.failure) return this.toasts.show(tallyOf(ended));
    this.notices.current.set({ key: 'fill.gaveUp', params: { failure: ended.failure } });
  }
}
