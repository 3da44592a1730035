<h2>{{ 'missingCovers.title' | translate }}</h2>
<app-owed-covers />
@let count = covers.wanted()?.size;
@if (count === 0 && !run.isRunning()) {
  <p>{{ 'missingCovers.none' | translate }}</p>
} @else if (count !== undefined) {
  <p>{{ 'missingCovers.whatIsSent' | translate }}</p>
  @if (run.isRunning()) {
    <app-run-progress />
  } @else {
    <p class="hint">{{ 'missingCovers.count' | translate: { count } }}</p>
  }
  <div class="actions">
    <ion-button fill="outline" (click)="toggle()">
      {{ (run.isRunning() ? 'missingCovers.stop' : 'missingCovers.fetch') | translate }}
    </ion-button>
  </div>
}
@if (isWatching() && run.ended(); as ended) {
  <app-run-outcome [run]="ended" />
}
