import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { Destination } from '#models/backup/export-target';
import { PRIVATE_PARTS } from '#models/lists/hand-over/writer';
import { Catalog } from '#services/catalog/catalog';
import { ListExport } from '#services/lists/list-export';
import { SaveOnDevice } from '#shared/controls/save-on-device';
import { ProgressDialog } from '#shared/dialogs/progress-dialog';
import { Outcome } from '#shared/tasks/outcome';
import { Task } from '#shared/tasks/task';

@Component({
  selector: 'app-lists-section',
  imports: [IonButton, Outcome, ProgressDialog, RouterLink, SaveOnDevice, TranslatePipe],
  template: `
    <h2>{{ 'lists.title' | translate }}</h2>
    <p>{{ 'lists.hint' | translate }}</p>
    <div class="actions wide">
      <ion-button fill="outline" [disabled]="!entries()?.length" (click)="export()">
        {{ 'lists.export' | translate }}
      </ion-button>
      <app-save-on-device [disabled]="!entries()?.length" (chosen)="export('device')" />
      <ion-button fill="outline" routerLink="/import">{{ 'lists.import' | translate }}</ion-button>
    </div>
    @if (task.outcome(); as outcome) {
      <app-outcome [message]="outcome.message" [isFailure]="outcome.isFailure" />
    }
    @if (task.progress(); as progress) {
      <app-progress-dialog [progress]="progress" />
    }
  `,
})
export class ListsSection {
  private readonly listExport = inject(ListExport);
  protected readonly entries = inject(Catalog).entries;

  protected readonly task = new Task();

  protected export(destination?: Destination): Promise<void> {
    return this.task.run(async () => {
      const done = await this.listExport.toFile(
        { entries: this.entries() ?? [], form: 'table', parts: PRIVATE_PARTS },
        this.task.showProgress('lists.exporting'),
        destination,
      );
      if (done) this.task.succeed(done);
    });
  }
}
