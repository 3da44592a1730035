@let list = preview();
<section class="card" role="status">
  <h2>{{ (list.app ? 'lists.fromApp' : 'lists.fromTable') | translate: { app: list.app } }}</h2>
  <p class="counts">
    <span class="fresh"
      ><strong>{{ 'lists.number' | translate: { count: list.counts.fresh } }}</strong
      >&ngsp;{{ 'lists.fresh' | translate }}</span
    >&ngsp;
    <span
      ><strong>{{ 'lists.number' | translate: { count: list.counts.alreadyHere } }}</strong
      >&ngsp;{{ 'lists.alreadyHere' | translate }}</span
    >&ngsp;
    <span
      ><strong>{{ 'lists.number' | translate: { count: list.counts.unusable } }}</strong
      >&ngsp;{{ 'lists.unusable' | translate }}</span
    >
  </p>
  @if (list.counts.fresh === 0) {
    <p class="hint">{{ 'lists.nothingNew' | translate }}</p>
  } @else {
    <p class="tally">
      @for (part of tally(); track part.key) {
        <span>{{ part.key | translate: { count: part.count } }}</span>&ngsp;
      }
    </p>
  }
  @if (list.tally.rated > 0 && list.ratingScale.best !== stars) {
    <p class="hint">{{ 'lists.scale' | translate: { best: list.ratingScale.best } }}</p>
  }
  @if (list.collectionCount; as count) {
    <p class="hint">{{ 'lists.inCollections' | translate: { count } }}</p>
  }
  @if (list.otherItemCount; as count) {
    <p class="hint">{{ 'lists.otherItems' | translate: { count } }}</p>
  }
</section>

<ng-content />

@if (list.examples.length > 0) {
  <ul [attr.aria-label]="'lists.examples' | translate">
    @for (example of list.examples; track $index) {
      @let book = example.fields;
      <li>
        <div class="board">
          <app-book-cover
            [class.wished]="isOnlyWished(book)"
            [bookTitle]="book.title"
            [authors]="authorLine(book.authors)"
          />
        </div>
        <p class="title">{{ book.title }}</p>
        <p class="hint">{{ authorLine(book.authors) }}</p>
        <p class="facts">
          <app-status-badge [status]="book.readingStatus" />
          @if (book.rating !== null) {
            <app-stars
              role="img"
              [rating]="book.rating"
              [attr.aria-label]="'book.stars' | translate: { count: book.rating }"
            />
          }
          @if (book.wishlist || book.owned) {
            <span class="having">{{
              (book.wishlist ? 'book.wishlist' : 'book.owned') | translate
            }}</span>
          }
        </p>
      </li>
    }
  </ul>
}
