import { Component, inject, signal } from '@angular/core';
import type { CatalogEntry } from '../models/catalog/catalog-entry';
import { describeFailure, type Message } from '../models/text/problem';
import { ListExport } from '../services/lists/list-export';
import type { Progress } from '../services/storage/database';
import { Outcome } from './outcome';
import { ProgressDialog } from './progress-dialog';

/** Shows the export of a list, and what came of it. */
@Component({
  selector: 'app-list-exporter',
  imports: [Outcome, ProgressDialog],
  template: `
    @if (outcome(); as outcome) {
      <app-outcome [message]="outcome.message" [isFailure]="outcome.isFailure"
        ><ng-content
      /></app-outcome>
    }
    @if (progress(); as progress) {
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

  protected readonly progress = signal<Progress | null>(null);
  protected readonly outcome = signal<{ message: Message; isFailure: boolean } | null>(null);

  async run(entries: readonly CatalogEntry[], withNotes: boolean): Promise<void> {
    if (this.progress()) return;
    const onProgress = (fraction: number): void =>
      this.progress.set({ label: 'lists.exporting', fraction });
    this.clear();
    onProgress(0);
    try {
      const delivery = await this.listExport.run(entries, withNotes, onProgress);
      const key = delivery === 'taken' ? 'lists.exported' : 'lists.handedOver';
      const message = { key, params: { count: entries.length } };
      if (delivery !== 'refused') this.outcome.set({ message, isFailure: false });
    } catch (error) {
      this.outcome.set({ message: describeFailure(error), isFailure: true });
    }
    this.progress.set(null);
  }

  clear(): void {
    this.outcome.set(null);
  }
}
