<app-status-picker [status]="book().readingStatus" [pick]="setStatus" />
@if (isUnfinished()) {
  <div #bookmark class="bookmark" tabindex="-1" [class.stopped]="!isReading()">
    @if (texts.standing(book()); as standing) {
      <p role="status">{{ standing }}</p>
    }
    @if (share() !== null) {
      <progress aria-hidden="true" [value]="share()"></progress>
    }
    <div class="choices">
      <ion-button
        [fill]="isReading() ? 'solid' : 'outline'"
        (click)="isReading() ? dialog.set('progress') : setStatus('reading')"
        >{{ (isReading() ? 'progress.update' : 'readings.takeUp') | translate }}</ion-button
      >
      @if (isReading()) {
        <button type="button" class="quiet" (click)="giveUp(); bookmark.focus()">
          {{ 'readings.giveUp' | translate }}
        </button>
      }
    </div>
  </div>
}
@let dates = texts.dates(book());
@if (book().readingStatus !== 'unread' || dates.length > 0) {
  <button type="button" class="dates hint" (click)="dialog.set('dates')">
    @for (date of dates; track $index) {
      <span>{{ date }}</span>&ngsp;
    } @empty {
      <span>{{ 'readings.addDates' | translate }}</span>
    }
  </button>
}
@if (dialog() === 'progress') {
  <app-progress-editor [bookId]="book().id" (closed)="dialog.set(null)" />
} @else if (dialog() === 'dates') {
  <app-dates-dialog [dates]="book()" [status]="book().readingStatus" (closed)="dialog.set(null)" />
}
