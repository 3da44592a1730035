<ion-header class="ion-no-border">
  <app-title-bar exit="back" (leave)="opened.leave()">
    <ion-button class="bar-action" fill="clear" [routerLink]="['/books', id, 'edit']">{{
      'actions.edit' | translate
    }}</ion-button>
  </app-title-bar>
</ion-header>

<ion-content>
  @if (book(); as book) {
    <article class="sheet" [class.crowded]="book.title.length > 100 || book.authors.length > 3">
      <div class="display">
        <a
          class="cover"
          [style.--shape]="coverShape()"
          [routerLink]="['/books', id, 'media']"
          [attr.aria-label]="(book.mainCoverId ? 'media.open' : 'media.openEmpty') | translate"
        >
          <app-book-cover
            size="full"
            [bookTitle]="book.title"
            [authors]="authors()"
            [image]="book.mainCoverId"
          />
        </a>
        <div class="board"></div>
        <app-shelf-label [book]="book" />
      </div>

      <div class="names" [attr.lang]="book.language">
        <h1 tabindex="-1" [class.long]="book.title.length > 44">{{ book.title }}</h1>
        @if (book.subtitle) {
          <p class="subtitle">{{ book.subtitle }}</p>
        }
        <p class="authors">
          @for (name of book.authors; track $index) {
            <a [routerLink]="['/books', id, 'authors', $index]">{{ name }}</a>
          }
        </p>
      </div>

      <div class="body stack">
        <app-reading-state [book]="book" />
        <app-rating-input [rating]="book.rating" (rated)="set({ rating: $event })" />
        @if (book.series?.length) {
          <app-book-series [book]="book" />
        }
        <app-ownership-toggles [owned]="book.owned" [wishlist]="book.wishlist" [save]="set" />
        <app-book-loans [book]="book" />
        <app-own-words [book]="book" />
        @if (collections().length > 0) {
          <section class="stack ruled">
            <h2>{{ 'collections.title' | translate }}</h2>
            <div class="chips">
              @for (collection of collections(); track collection.id) {
                <button
                  type="button"
                  class="chip"
                  (click)="openLibrary({ collectionId: collection.id })"
                >
                  {{ collection.name }}
                </button>
              }
            </div>
          </section>
        }
        @if (book.description) {
          <section class="stack ruled">
            <h2>{{ 'book.description' | translate }}</h2>
            <p class="prose">{{ book.description }}</p>
          </section>
        }
        <app-owed-covers [bookId]="book.id" />
        <app-edition-details class="stack ruled" [book]="book" (opened)="openLibrary($event)" />
        @if (hasEntered()) {
          <app-book-sources [book]="book" />
          <app-other-copies [book]="book" />
        }
        <div class="actions ruled">
          <app-add-format [book]="book" />
          <ion-button fill="outline" color="danger" (click)="delete(book)">{{
            'actions.delete' | translate
          }}</ion-button>
        </div>
        @if (hasEntered() && book.authors.length > 0) {
          <app-more-by-author [book]="book" />
        }
      </div>
    </article>
  }
</ion-content>
