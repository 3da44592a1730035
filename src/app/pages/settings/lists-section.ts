import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { Catalog } from '#services/catalog/catalog';
import { ListExporter } from '#shared/tasks/list-exporter';

@Component({
  selector: 'app-lists-section',
  imports: [IonButton, ListExporter, RouterLink, TranslatePipe],
  template: `
    <h2>{{ 'lists.title' | translate }}</h2>
    <p>{{ 'lists.hint' | translate }}</p>
    <div class="actions wide">
      <ion-button
        fill="outline"
        [disabled]="!entries()?.length"
        (click)="exporter.run(entries() ?? [], true)"
      >
        {{ 'lists.export' | translate }}
      </ion-button>
      <ion-button fill="outline" routerLink="/import">{{ 'lists.import' | translate }}</ion-button>
    </div>
    <app-list-exporter #exporter />
  `,
})
export class ListsSection {
  protected readonly entries = inject(Catalog).entries;
}
