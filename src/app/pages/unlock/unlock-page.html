<ion-header class="ion-no-border">
  <app-title-bar exit="back" [heading]="'unlock.title' | translate" (leave)="trail.back()" />
</ion-header>

<ion-content>
  <div class="sheet stack">
    <app-bookplate />

    <div class="stack terms">
      @if (offer()?.warning; as warning) {
        <p class="callout">{{ warning[language()] }}</p>
      }
      <p class="price" aria-live="polite">
        @if (isUnlocked()) {
          <strong>{{ 'unlock.unlocked' | translate }}</strong>
        } @else if (offer(); as offer) {
          <strong>{{ offer.price }}</strong>
        } @else {
          <span class="hint">{{
            (offer() === undefined ? 'unlock.askingPrice' : 'unlock.noPrice') | translate
          }}</span>
        }
        <span>{{ 'unlock.paidOnce' | translate }}</span>
      </p>
      <div class="actions">
        @if (!isUnlocked()) {
          <ion-button (click)="ask('buy')">{{ 'unlock.buy' | translate }}</ion-button>
        }
        <ion-button fill="outline" (click)="ask('restore')">{{
          'unlock.restore' | translate
        }}</ion-button>
      </div>
      @if (isAsking()) {
        <app-outcome [message]="{ key: 'unlock.waiting' }" />
      } @else if (answer(); as answer) {
        <app-outcome [message]="answer.message" [isFailure]="answer.isFailure" />
      }
      <p class="hint">{{ 'unlock.smallPrint' | translate }}</p>
    </div>
  </div>
</ion-content>
