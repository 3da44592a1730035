import { Component, inject } from '@angular/core';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { PRIVATE_PARTS } from '#models/lists/hand-over/writer';
import { ListExport } from '#services/lists/list-export';
import { Outcome } from './outcome';
import { ProgressDialog } from '#shared/dialogs/progress-dialog';
import { Task } from './task';

/** Shows the export of a list, and what came of it. */
@Component({
  selector: 'app-list-exporter',
  imports: [Outcome, ProgressDialog],
  template: `
    @if (task.outcome(); as outcome) {
      <app-outcome [message]="outcome.message" [isFailure]="outcome.isFailure"
        ><ng-content
      /></app-outcome>
    }
    @if (task.progress(); as progress) {
      <app-progress-dialog [progress]="progress" />
    }
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class ListExporter {
  private readonly listExport = inject(ListExport);

  protected readonly task = new Task();

  run(entries: readonly CatalogEntry[], isWhole: boolean): Promise<void> {
    return this.task.run(async () => {
      const onProgress = this.task.showProgress('lists.exporting');
      const parts = isWhole ? PRIVATE_PARTS : [];
      const done = await this.listExport.toFile({ entries, form: 'table', parts }, onProgress);
      if (done) this.task.succeed(done);
    });
  }

  clear(): void {
    this.task.clear();
  }
}
