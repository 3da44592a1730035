<h2>{{ 'backup.title' | translate }}</h2>
<p>{{ 'backup.hint' | translate }}</p>
<p>{{ 'backup.changingPhones' | translate }}</p>
<p class="hint">
  @if (info()?.lastExportAt; as time) {
    {{ 'backup.lastExport' | translate: { day: language.day(time) } }}
  } @else if (info()) {
    {{ 'backup.neverExported' | translate }}
  }
</p>
<div class="actions wide">
  <ion-button (click)="export()">{{ 'backup.export' | translate }}</ion-button>
  <app-save-on-device (chosen)="export('device')" />
  <app-file-button (chosen)="import($event)">{{ 'backup.import' | translate }}</app-file-button>
</div>
@if (task.outcome(); as outcome) {
  <app-outcome
    [message]="outcome.message"
    [isFailure]="outcome.isFailure"
    [class.before-offer]="hasMerged()"
  >
    @if (outcome.isFailure) {
      <p class="hint">{{ 'backup.unchanged' | translate }}</p>
    }
    @if (outcome.message.key === 'backup.isList') {
      <ion-button fill="outline" routerLink="/import">{{ 'lists.import' | translate }}</ion-button>
    }
    @if (outcome.message.key === 'merge.done') {
      <p class="hint">{{ 'merge.sendBackHint' | translate }}</p>
      <ion-button (click)="export()">{{ 'merge.sendBack' | translate }}</ion-button>
    }
  </app-outcome>
}
@if (hasMerged()) {
  <app-duplicates-offer />
}
@if (question(); as asked) {
  <app-merge-dialog
    [preview]="asked.preview"
    [earlier]="asked.earlier"
    (closed)="asked.answer($event)"
  />
}
@if (task.progress(); as progress) {
  <app-progress-dialog [progress]="progress" />
}
