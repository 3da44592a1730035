import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { PRIVATE_PARTS } from '#models/lists/hand-over/writer';
import { Catalog } from '#services/catalog/catalog';
import { ListExport } from '#services/lists/list-export';
import { ProgressDialog } from '#shared/dialogs/progress-dialog';
import { Outcome } from '#shared/tasks/outcome';
import { Task } from '#shared/tasks/task';

@Component({
  selector: 'app-lists-section',
  imports: [IonButton, Outcome, ProgressDialog, RouterLink, TranslatePipe],
  template: `
    <h2>{{ 'lists.title' | translate }}</h2>
    <p>{{ 'lists.hint' | translate }}</p>
    <div class="actions wide">
      <ion-button fill="outline" [disabled]="!entries()?.length" (click)="export()">
        {{ 'lists.export' | translate }}
      </ion-button>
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

  protected export(): Promise<void> {
    return this.task.run(async () => {
      const done = await this.listExport.toFile(
        { entries: this.entries() ?? [], form: 'table', parts: PRIVATE_PARTS },
        this.task.showProgress('lists.exporting'),
      );
      if (done) this.task.succeed(done);
    });
  }
}
