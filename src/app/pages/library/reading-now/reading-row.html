<section [attr.aria-label]="'library.readingNow' | translate">
  <p class="caption" aria-hidden="true">{{ 'library.readingNow' | translate }}</p>
  <ul>
    @for (card of cards(); track card.book.id) {
      @let book = card.book;
      <li>
        <a [routerLink]="'/books/' + book.id" [attr.aria-label]="book.title">
          <app-book-cover [bookTitle]="book.title" [image]="book.coverId" />
        </a>
        <button type="button" aria-haspopup="dialog" (click)="picked.emit(book.id)">
          <span class="name">{{ book.title }}</span>
          @if (card.place; as place) {
            <span class="place">{{ place.key | translate: place.params }}</span>
          }
          <span class="place" [class.unseen]="card.place">{{ 'progress.update' | translate }}</span>
          <span class="ribbon" [style.--share]="card.share"></span>
        </button>
      </li>
    }
    @if (query.isComplete() && reading().count > cards().length) {
      <li class="rest">
        <button type="button" (click)="query.filterBy({ status: 'reading' })">
          {{ 'filter.show' | translate: { count: reading().count } }}
        </button>
      </li>
    }
  </ul>
</section>
