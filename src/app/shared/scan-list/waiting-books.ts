import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { ScanRows } from '#services/scanner/scan-rows';
import { Entitlements } from '#services/unlock/entitlements';
import { OwedCovers } from '#shared/lookup/owed-covers';

/** Import opens on the list of scanned books at this fragment of its address. */
export const WAITING_FRAGMENT = 'waiting';

/** Says that scanned books are not saved yet, and that saved ones lack a cover. Mostly it is empty. */
@Component({
  selector: 'app-waiting-books',
  imports: [IonButton, OwedCovers, RouterLink, TranslatePipe],
  template: `
    @if (rows.waitingCount(); as count) {
      <div class="callout waiting">
        <p>{{ 'scan.waiting' | translate: { count } }}</p>
        <ion-button
          fill="outline"
          [routerLink]="isUnlocked() ? '/scan' : '/import'"
          [fragment]="isUnlocked() ? undefined : fragment"
        >
          {{ 'scan.show' | translate }}
        </ion-button>
      </div>
    }
    <app-owed-covers />
  `,
  styleUrl: './waiting.scss',
})
export class WaitingBooks {
  protected readonly rows = inject(ScanRows);
  protected readonly isUnlocked = inject(Entitlements).isUnlocked;
  protected readonly fragment = WAITING_FRAGMENT;

  constructor() {
    this.rows.load().catch(console.warn);
  }
}
