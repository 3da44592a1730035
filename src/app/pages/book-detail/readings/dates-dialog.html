@let heading = (status() ? 'readings.dates' : 'readings.earlierTitle') | translate;
<dialog [appModal]="heading" (close)="closed.emit()">
  <h2>{{ heading }}</h2>
  <p class="hint">{{ 'readings.datesHint' | translate }}</p>
  <form class="stack" (submit)="$event.preventDefault(); save()">
    <app-rough-date-field
      label="book.startedAt"
      [parts]="typed().start"
      [error]="errors().start ?? null"
      (partsChange)="type({ start: $event })"
    />
    @if (hasEnd()) {
      <app-rough-date-field
        [label]="typed().isGivenUp ? 'status.stopped' : 'book.finishedAt'"
        [parts]="typed().end"
        [error]="errors().end ?? null"
        (partsChange)="type({ end: $event })"
      />
    }
    @if (!status()) {
      <label class="given-up">
        <input
          #box
          type="checkbox"
          [checked]="typed().isGivenUp"
          (change)="type({ isGivenUp: box.checked })"
        />
        {{ 'readings.wasGivenUp' | translate }}
      </label>
    }
    <!-- Enter submits a form of several fields only if it has such a button. -->
    <button type="submit" hidden>{{ 'actions.save' | translate }}</button>
  </form>
  <footer class="stack">
    @if (task.failure(); as failure) {
      <app-outcome [message]="failure" [isFailure]="true" />
    }
    <div class="actions wide">
      @if (!status() && dates(); as stored) {
        <ion-button fill="outline" color="danger" (click)="remove(stored)">{{
          'readings.removeThis' | translate
        }}</ion-button>
      }
      <ion-button (click)="save()">{{ 'actions.save' | translate }}</ion-button>
    </div>
  </footer>
</dialog>
