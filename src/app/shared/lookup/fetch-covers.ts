import { Component, computed, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { MissingCovers } from '#services/lookup/missing-covers';
import { MessagePipe } from '#shared/tasks/message-pipe';
import { Outcome } from '#shared/tasks/outcome';
import { OwedCovers } from './owed-covers';

/** It takes a second or more for each book, so unlike other long work it does not hold the app. */
@Component({
  selector: 'app-fetch-covers',
  imports: [IonButton, MessagePipe, Outcome, OwedCovers, TranslatePipe],
  templateUrl: './fetch-covers.html',
  styles: `
    progress {
      display: block;
      width: 100%;
      margin-top: 6px;
    }
  `,
})
export class FetchCovers {
  protected readonly covers = inject(MissingCovers);
  /** A run that ended before this screen opened is old news. */
  private readonly isWatching = signal(this.covers.isRunning());

  protected readonly outcome = computed(() => {
    const run = this.covers.run();
    if (!run || !this.isWatching() || this.covers.isRunning()) return null;
    const { failure, ...params } = run;
    return { failure, tally: { key: 'missingCovers.tally', params } };
  });

  protected toggle(): void {
    this.isWatching.set(true);
    if (this.covers.isRunning()) void this.covers.stop();
    else this.covers.start();
  }
}
