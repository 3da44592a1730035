import { Component, effect, inject, viewChild } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { Dialogs } from '#shared/dialogs/dialogs';
import { ListExporter } from '#shared/tasks/list-exporter';

/** Exports the books in view. It is loaded by the first tap that needs it. */
@Component({
  selector: 'app-view-export',
  imports: [IonButton, ListExporter, TranslatePipe],
  template: `
    <app-list-exporter #exporting>
      <ion-button fill="clear" (click)="exporting.clear()">{{
        'actions.ok' | translate
      }}</ion-button>
    </app-list-exporter>
  `,
  styles: `
    :host {
      display: block;
      max-height: 40vh;
      overflow-y: auto;
    }
    ion-button {
      grid-area: 1 / 2;
      justify-self: end;
      margin-block: -11px;
    }
  `,
})
export class ViewExport {
  private readonly catalogQuery = inject(CatalogQuery);
  private readonly dialogs = inject(Dialogs);
  private readonly exporter = viewChild.required(ListExporter);

  constructor() {
    // The outcome is about the books that were in view.
    effect(() => {
      this.catalogQuery.query();
      this.catalogQuery.filter();
      this.exporter().clear();
    });
  }

  async ask(): Promise<void> {
    const entries = this.catalogQuery.results();
    const hasNotes = entries.some((entry) => entry.hasNotes);
    const choice = await this.dialogs.choose(
      { key: 'lists.exportTitle', params: { count: entries.length } },
      hasNotes ? 'lists.notesQuestion' : 'lists.exportMessage',
      hasNotes ? ['lists.withoutNotes', 'lists.withNotes'] : ['lists.export'],
    );
    if (choice) await this.exporter().run(entries, choice === 'lists.withNotes');
  }
}
