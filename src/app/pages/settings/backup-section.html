<h2>{{ 'backup.title' | translate }}</h2>
<p>{{ 'backup.hint' | translate }}</p>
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
  @if (outcome.isFailure) {
    <div class="callout error" role="alert">
      <p>{{ outcome.message | message }}</p>
      <p class="hint">{{ 'backup.unchanged' | translate }}</p>
    </div>
  } @else {
    <p class="callout" role="status">{{ outcome.message | message }}</p>
  }
}
@if (progress(); as progress) {
  <app-progress-dialog [progress]="progress" />
}
