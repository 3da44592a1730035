<ion-header class="ion-no-border">
  <app-title-bar [heading]="'discover.title' | translate" />
</ion-header>

<ion-content>
  @let cards = suggestions.cards();
  @if (hasAuthors()) {
    <div class="sheet stack">
      @let whatIsSent = 'discover.whatIsSent' | translate: { limit };
      @if (cards.length > 0) {
        <p class="hint">{{ whatIsSent }}</p>
      } @else {
        <app-empty-state [heading]="'discover.heading' | translate" [hint]="whatIsSent" />
      }
      <div class="cards">
        @for (card of cards; track card.work.id) {
          <app-suggestion-card
            [card]="card"
            [mayFetch]="hasAsked()"
            (picked)="previewed.set(card.work)"
          />
        }
      </div>
    </div>
  } @else if (hasAuthors() === false) {
    <app-empty-state
      [heading]="'discover.empty' | translate"
      [hint]="'discover.emptyHint' | translate"
    >
      <ion-button routerLink="/add">{{ 'add.title' | translate }}</ion-button>
    </app-empty-state>
  } @else {
    <p class="sheet busy" role="status">{{ 'library.loading' | translate }}</p>
  }
  @if (previewed(); as work) {
    <app-work-preview [work]="work" (closed)="previewed.set(null)" />
  }
</ion-content>

<!-- It stays in view, however many cards there are. -->
@if (hasAuthors()) {
  <footer>
    @if (round.progress(); as progress) {
      <label class="hint">
        {{ 'discover.progress' | translate: progress }}
        <progress [value]="progress.done" [max]="progress.total"></progress>
      </label>
    } @else if (!isOnline()) {
      <p role="alert">{{ 'author.offline' | translate }}</p>
    } @else if (round.failures().length > 0) {
      <p role="alert" class="error">
        @for (failure of round.failures(); track $index) {
          {{ failure | message }}
        }
      </p>
      <ion-button fill="outline" (click)="round.retry()">{{
        'actions.retry' | translate
      }}</ion-button>
    } @else if (suggestions.firstNew() === -1) {
      <p role="status">{{ 'discover.nothingNew' | translate }}</p>
    }
    <ion-button [disabled]="!isOnline()" (click)="find()">{{
      'discover.find' | translate
    }}</ion-button>
  </footer>
}
