<app-placement-form />
@let count = rows.all().length;
@if (count > 0) {
  <div class="count">
    <h2>{{ 'scan.count' | translate: { count } }}</h2>
    @if (!isAllHere()) {
      <ion-button fill="clear" (click)="moveAllHere()">{{ 'scan.move' | translate }}</ion-button>
    }
    @if (retriable().length; as count) {
      <ion-button fill="clear" (click)="lookups.start(retriable())">{{
        'scan.retry' | translate: { count }
      }}</ion-button>
    }
  </div>
  @if (backlog(); as count) {
    <p class="hint backlog">{{ 'scan.backlog' | translate: { count } }}</p>
  }
  <div role="list">
    @for (row of shown(); track row.isbn13) {
      <app-scanned-book [row]="row" />
    }
  </div>
  <div class="actions wide">
    @if (count > shown().length) {
      <ion-button fill="outline" (click)="showMore()">{{
        'actions.showMore' | translate
      }}</ion-button>
    }
    <ion-button fill="clear" (click)="clear()">{{ 'scan.clear' | translate }}</ion-button>
  </div>
} @else {
  <ng-content />
}

@let outcome = task().outcome();
@if (!outcome) {
  <app-owed-covers />
}
@if (outcome || readyCount() > 0) {
  <div class="foot">
    @if (outcome) {
      <app-outcome [message]="outcome.message" [isFailure]="outcome.isFailure">
        <app-owed-covers />
      </app-outcome>
    }
    @if (readyCount(); as count) {
      <ion-button (click)="save()">{{
        task().progress()?.label ?? 'scan.save' | translate: { count }
      }}</ion-button>
    }
  </div>
}
