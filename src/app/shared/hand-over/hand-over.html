@let heading = 'handOver.title' | translate: { count: entries().length };
<dialog [appModal]="heading" (close)="closed.emit()">
  <h2>{{ heading }}</h2>
  <fieldset class="forms" [disabled]="task.progress() !== null">
    <legend class="unseen">{{ 'handOver.form' | translate }}</legend>
    @for (one of forms; track one) {
      <label class="choice">
        <input type="radio" name="form" [checked]="one === form()" (change)="choose(one)" />
        <strong>{{ formTexts[one].name | translate }}</strong>
        <span class="hint">{{ formTexts[one].hint | translate }}</span>
      </label>
    }
  </fieldset>
  @if (losesCovers()) {
    <p class="callout" role="status">
      {{ 'handOver.noCovers' | translate: { limit: coverLimit } }}
    </p>
  }
  @if (offeredParts().length > 0) {
    <fieldset [disabled]="task.progress() !== null">
      <legend class="label">{{ 'handOver.private' | translate }}</legend>
      <div class="parts">
        @for (part of offeredParts(); track part) {
          <label>
            <input #box type="checkbox" (change)="tick(part, box.checked)" />
            {{ partTexts[part] | translate }}
          </label>
        }
      </div>
    </fieldset>
  }
  <footer class="stack">
    @if (task.progress(); as progress) {
      <label class="hint">
        {{ progress.label | translate }}
        <progress [value]="progress.fraction"></progress>
      </label>
    } @else if (task.outcome(); as outcome) {
      <app-outcome [message]="outcome.message" [isFailure]="outcome.isFailure" />
    }
    <div class="actions wide">
      @if (canCopy()) {
        <ion-button (click)="copy()">{{ 'handOver.copy' | translate }}</ion-button>
      }
      <ion-button [fill]="canCopy() ? 'outline' : 'solid'" (click)="export()">{{
        'lists.export' | translate
      }}</ion-button>
      <app-save-on-device (chosen)="export('device')" />
    </div>
  </footer>
</dialog>
