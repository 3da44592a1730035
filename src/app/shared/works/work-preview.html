@let fields = work().fields;
<dialog [appModal]="fields.title" (close)="closed.emit()">
  <div class="summary">
    <app-work-cover [work]="work()" />
    <div class="facts">
      <h2 #heading tabindex="-1">{{ fields.title }}</h2>
      @if (fields.subtitle) {
        <p class="subtitle">{{ fields.subtitle }}</p>
      }
      <p>{{ authors() }}</p>
      <p class="hint">{{ languageName() }}</p>
      @if (fields.publishedYear; as year) {
        <p class="hint">{{ 'author.firstPublished' | translate: { year: '' + year } }}</p>
      }
    </div>
  </div>
  @if (bookId(); as id) {
    <app-outcome [message]="added">
      @if (lacksCover()) {
        <p class="hint">{{ 'author.coverFailed' | translate }}</p>
      }
    </app-outcome>
    <ion-button class="settling" fill="outline" [routerLink]="['/books', id]">{{
      'author.openBook' | translate
    }}</ion-button>
  } @else {
    @if (doubt(); as book) {
      <app-own-book [book]="book" [isDoubt]="true" />
    }
    @if (task.failure(); as failure) {
      <app-outcome [message]="failure" [isFailure]="true" />
    }
    <ion-button (click)="add()">{{ 'author.addToWishlist' | translate }}</ion-button>
  }
</dialog>
