<h2>{{ 'backup.title' | translate }}</h2>
<p>{{ 'backup.hint' | translate }}</p>
<p>{{ 'backup.changingPhones' | translate }}</p>
<p class="hint">
  @if (head()?.lastExportAt; as time) {
    {{ 'backup.lastExport' | translate: { day: language.day(time) } }}
  } @else {
    {{ 'backup.neverExported' | translate }}
  }
</p>
<div class="actions">
  <ion-button (click)="export()">{{ 'backup.export' | translate }}</ion-button>
  <label class="chip import">
    <!-- No "accept": Android would grey out a backup that a cloud drive has given another type. -->
    <input #file class="overlay-input" type="file" (change)="import(file)" />
    {{ 'backup.import' | translate }}
  </label>
</div>
@if (outcome(); as outcome) {
  <app-outcome [message]="outcome.message" [isFailure]="outcome.isFailure">
    @if (outcome.isFailure) {
      <p class="hint">{{ 'backup.unchanged' | translate }}</p>
    }
  </app-outcome>
}
@if (progress(); as progress) {
  <app-progress-dialog [progress]="progress" />
}
