import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { Duplicates } from '#services/merge/duplicates/duplicates';

/** Leads to the duplicates, once some have been found. */
@Component({
  selector: 'app-duplicates-offer',
  imports: [IonButton, RouterLink, TranslatePipe],
  providers: [Duplicates],
  template: `
    @if (pairs()?.length; as count) {
      <div class="callout">
        <p>{{ 'duplicates.count' | translate: { count } }}</p>
        <ion-button fill="outline" routerLink="/duplicates">{{
          'duplicates.review' | translate
        }}</ion-button>
      </div>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    div.callout {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 8px 16px;
      border-color: var(--accent);
    }
    p {
      flex: 1 1 10rem;
    }
  `,
})
export class DuplicatesOffer {
  protected readonly pairs = inject(Duplicates).pairs;
}
