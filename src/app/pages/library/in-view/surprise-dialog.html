@let book = drawn();
<dialog [appModal]="'library.surprise' | translate" (close)="closed.emit()">
  <h2>{{ 'library.howAbout' | translate }}</h2>
  @if (book) {
    <div class="board">
      <app-book-cover
        [class.wished]="book.wishlist && !book.owned"
        [bookTitle]="book.title"
        [authors]="authorLine(book.authors)"
        [image]="book.coverId"
      />
    </div>
    <div class="about" role="status">
      <h3>{{ book.title }}</h3>
      <p class="hint">{{ authorLine(book.authors) }}</p>
      <p class="facts hint">
        <app-status-badge [status]="book.status" />
        @if (book.pages; as count) {
          <span>{{ 'library.pages' | translate: { count } }}</span>
        }
        @if (book.loan; as loan) {
          <app-loan-line class="where" [loan]="loan" />
        } @else {
          <span class="where">{{ book.shelfLocation }}</span>
        }
      </p>
    </div>
  }
  <footer class="actions wide">
    <ion-button fill="outline" (click)="draw()">{{ 'library.another' | translate }}</ion-button>
    <ion-button [routerLink]="'/books/' + book?.id">{{
      'library.openBook' | translate
    }}</ion-button>
  </footer>
</dialog>
