@if (count(); as count) {
  <div class="callout">
    <p>{{ 'series.offer' | translate: { count } }}</p>
    <ion-button fill="outline" (click)="isPreviewing.set(true)">{{
      'series.preview' | translate
    }}</ion-button>
  </div>
  @if (isPreviewing()) {
    <dialog [appModal]="'series.offerTitle' | translate" (close)="isPreviewing.set(false)">
      <h2 tabindex="-1" autofocus>{{ 'series.offerTitle' | translate }}</h2>
      <p class="hint">{{ 'series.offerHint' | translate }}</p>
      <ul>
        @for (book of inOrder().slice(0, limit()); track book.id) {
          <li>
            <span class="title">{{ book.title }}</span>
            @for (place of book.series; track $index) {
              &ngsp;<span class="hint">{{ placeLine(place) }}</span>
            }
          </li>
        }
      </ul>
      @if (count > limit()) {
        <ion-button fill="outline" (click)="showMore()">{{
          'author.moreOwnBooks' | translate
        }}</ion-button>
      }
      <footer class="stack">
        @if (task.failure(); as failure) {
          <app-outcome [message]="failure" [isFailure]="true" />
        } @else if (task.progress(); as progress) {
          <p class="busy" role="status">{{ progress.label | translate }}</p>
        }
        <div class="actions wide">
          <ion-button fill="outline" (click)="answer(false)">{{
            'series.decline' | translate
          }}</ion-button>
          <ion-button (click)="answer(true)">{{
            'series.accept' | translate: { count }
          }}</ion-button>
        </div>
      </footer>
    </dialog>
  }
}
