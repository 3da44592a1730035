<h2>{{ 'missingCovers.title' | translate }}</h2>
<app-owed-covers />
@let count = covers.wanted()?.size;
@let run = covers.run();
@if (count === 0 && !covers.isRunning()) {
  <p>{{ 'missingCovers.none' | translate }}</p>
} @else if (count !== undefined) {
  <p>{{ 'missingCovers.whatIsSent' | translate }}</p>
  @if (covers.isRunning() && run) {
    @let done = run.fetched + run.notFound + run.failed;
    <label class="hint">
      {{ 'missingCovers.progress' | translate: { done, total: run.total } }}
      <progress [value]="done" [max]="run.total"></progress>
    </label>
  } @else {
    <p class="hint">{{ 'missingCovers.count' | translate: { count } }}</p>
  }
  <div class="actions">
    <ion-button fill="outline" (click)="toggle()">
      {{ (covers.isRunning() ? 'missingCovers.stop' : 'missingCovers.fetch') | translate }}
    </ion-button>
  </div>
}
@if (outcome(); as outcome) {
  <app-outcome [message]="outcome.failure ?? outcome.tally" [isFailure]="outcome.failure !== null">
    @if (outcome.failure) {
      <p class="hint">{{ outcome.tally | message }}</p>
    }
  </app-outcome>
}
