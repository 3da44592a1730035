<ion-header class="ion-no-border">
  <app-title-bar [heading]="'year.title' | translate">
    @if (almanac.isLoaded() && almanac.sums().books > 0) {
      <ion-button class="bar-action" fill="clear" (click)="isSharing.set(true)">{{
        'year.share' | translate
      }}</ion-button>
    }
  </app-title-bar>
</ion-header>

<ion-content [scrollEvents]="true" (ionScroll)="place.scrollTop = $event.detail.scrollTop">
  <div class="sheet stack">
    @if (!almanac.isLoaded()) {
      <p class="busy" role="status">{{ 'library.loading' | translate }}</p>
    } @else {
      <app-masthead />
      @if (almanac.sums().books > 0) {
        <app-totals />
        <app-goal-progress />
        <div class="columns">
          <div class="stack">
            <app-period-chart />
            <app-gaps />
            <app-longest-book />
          </div>
          @defer (on idle) {
            <app-rankings class="stack" />
          } @placeholder {
            <div class="room"></div>
          }
        </div>
        @defer (on idle) {
          <app-year-shelf />
        } @placeholder {
          <div class="room"></div>
        }
      } @else {
        <app-empty-state
          [heading]="'year.empty' | translate"
          [hint]="'year.emptyHint' | translate"
        />
        <app-goal-progress />
        <app-gaps />
      }
    }
  </div>
</ion-content>

@if (isSharing()) {
  <app-share-dialog (closed)="isSharing.set(false)" />
}
