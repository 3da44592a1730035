import { Component, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { IsbnRun } from '#services/lookup/filling/isbn-run';
import { MissingCovers } from '#services/lookup/missing-covers';
import { OwedCovers } from './owed-covers';
import { RunOutcome } from './run-outcome';
import { RunProgress } from './run-progress';

/** It takes a second or more for each book, so unlike other long work it does not hold the app. */
@Component({
  selector: 'app-fetch-covers',
  imports: [IonButton, OwedCovers, RunOutcome, RunProgress, TranslatePipe],
  templateUrl: './fetch-covers.html',
})
export class FetchCovers {
  protected readonly covers = inject(MissingCovers);
  protected readonly run = inject(IsbnRun);
  /** A run that ended before this screen opened is old news. */
  protected readonly isWatching = signal(this.run.isRunning());

  protected toggle(): void {
    this.isWatching.set(true);
    void (this.run.isRunning() ? this.run.stop() : this.covers.start());
  }
}
