<dialog [appModal]="'duplicates.question' | translate" (close)="closed.emit()">
  <h2>{{ 'duplicates.question' | translate }}</h2>
  <!-- The focus starts here, so that a long comparison opens at its top. -->
  <p class="hint" tabindex="-1" autofocus>
    {{ 'duplicates.allKept' | translate }}
    @if (hasQuestions()) {
      {{ 'duplicates.choose' | translate }}
    }
  </p>
  <div class="covers">
    @for (book of [pair().older, pair().newer]; track book.id) {
      <app-book-cover [bookTitle]="book.title" [image]="book.coverId" />
    }
  </div>
  <app-book-comparison [headings]="headings()" [rows]="rows()" (chosen)="choose($event)" />
  @if (task.failure(); as failure) {
    <app-outcome [message]="failure" [isFailure]="true" />
  }
  <footer class="actions wide">
    <ion-button fill="outline" (click)="keepBoth()">{{
      'duplicates.keepBoth' | translate
    }}</ion-button>
    <ion-button (click)="merge()">{{ 'merge.merge' | translate }}</ion-button>
  </footer>
</dialog>
