<ion-header class="ion-no-border">
  <app-title-bar [heading]="'discover.title' | translate" />
</ion-header>

@let cards = suggestions.cards();
<ion-content>
  @if (hasAuthors()) {
    <div class="sheet stack">
      @let whatIsSent = 'discover.whatIsSent' | translate: { limit };
      @if (isOnline() && cards.length === 0) {
        <app-source-notices />
      }
      @if (cards.length > 0 || hasAsked()) {
        <p class="hint">
          {{ whatIsSent }} <a routerLink="/privacy">{{ 'privacy.title' | translate }}</a>
        </p>
      } @else {
        <app-empty-state [heading]="'discover.heading' | translate" [hint]="whatIsSent"
          ><a routerLink="/privacy">{{ 'privacy.title' | translate }}</a></app-empty-state
        >
      }
      @if (leftOut(); as leftOut) {
        <p class="hint">{{ 'discover.leftOut' | translate: leftOut }}</p>
      }
      <div class="cards">
        @for (card of cards; track card.work.id) {
          <app-suggestion-card
            [card]="card"
            [mayFetch]="hasAsked()"
            (picked)="previewed.set(card)"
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
  @if (previewed(); as card) {
    <app-work-preview [work]="card.work" [doubt]="card.doubt" (closed)="previewed.set(null)" />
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
    } @else if (suggestions.firstNew() === -1 && round.failures().length === 0) {
      <p role="status">
        {{
          (suggestions.isExhausted() ? 'discover.nothingNew' : 'discover.nothingYet') | translate
        }}
      </p>
    }
    <!-- Above the cards, a notice would move them under the reader's finger. -->
    @if (isOnline() && cards.length > 0) {
      <app-source-notices />
    }
    <ion-button [disabled]="!isOnline()" (click)="find()">{{
      'discover.find' | translate
    }}</ion-button>
  </footer>
}
