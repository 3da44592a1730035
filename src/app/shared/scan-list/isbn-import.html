@if (isOpen()) {
  <app-scan-sheet [task]="task">
    <p class="hint">{{ 'isbnList.empty' | translate }}</p>
  </app-scan-sheet>
} @else if (task.progress(); as progress) {
  <p class="busy" role="status" [class.first]="!isbns()">
    <ion-spinner aria-hidden="true" />{{ progress.label | translate }}
  </p>
} @else if (!isHidden()) {
  @if (isbns(); as isbns) {
    <h2>{{ 'isbnList.title' | translate: { count: count() } }}</h2>
    @if (count() > limit) {
      <app-outcome [message]="{ key: 'isbnList.tooLong', params: { limit } }" [isFailure]="true" />
    } @else {
      <p>{{ 'isbnList.whatIsSent' | translate }}</p>
      <p class="hint">{{ 'isbnList.duration' | translate: { count: minutes(), limit } }}</p>
      <ion-button (click)="show(isbns)">{{
        'isbnList.lookUp' | translate: { count: count() }
      }}</ion-button>
    }
  }
  @if (task.failure(); as failure) {
    <app-outcome [message]="failure" [isFailure]="true" />
  }
  @if (rows.waitingCount(); as count) {
    <div class="callout waiting" [class.first]="!isbns()">
      <p>{{ 'scan.waiting' | translate: { count } }}</p>
      <ion-button fill="outline" (click)="show([])">{{ 'scan.show' | translate }}</ion-button>
    </div>
  }
}
