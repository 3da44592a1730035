<ion-header class="ion-no-border">
  <app-title-bar exit="back" (leave)="opened.leave()">
    <ion-button class="bar-action" fill="clear" [routerLink]="['/books', id, 'edit']">{{
      'actions.edit' | translate
    }}</ion-button>
  </app-title-bar>
</ion-header>

<ion-content>
  @if (book(); as book) {
    <article class="sheet">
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
        <p class="shelf">
          <span class="caption">{{ 'book.shelfLocation' | translate }}</span>
          @if (book.shelfLocation; as shelf) {
            <button type="button" (click)="openLibrary({ shelf })">{{ shelf }}</button>
          } @else {
            <span class="hint">{{ 'detail.noShelf' | translate }}</span>
          }
        </p>
      </div>

      <div class="stack">
        <div class="names">
          <h1 tabindex="-1">{{ book.title }}</h1>
          @if (book.subtitle) {
            <p class="subtitle">{{ book.subtitle }}</p>
          }
          <p class="authors">
            @for (name of book.authors; track $index) {
              <a [routerLink]="['/books', id, 'authors', $index]">{{ name }}</a>
            }
          </p>
        </div>

        <div>
          <app-status-picker [status]="book.readingStatus" [pick]="setStatus" />
          <p class="dates hint">
            @for (fact of readingTexts.facts(book); track $index) {
              <span>{{ fact }}</span>
            }
          </p>
          @for (reading of book.earlierReadings; track $index) {
            <p class="hint">
              {{ 'readings.earlierOne' | translate: { dates: readingTexts.period(reading) } }}
            </p>
          }
        </div>
        <app-rating-input [rating]="book.rating" (rated)="set({ rating: $event })" />
        <app-ownership-toggles [owned]="book.owned" [wishlist]="book.wishlist" [save]="set" />

        @if (book.notes) {
          <section class="stack ruled">
            <h2>{{ 'book.notes' | translate }}</h2>
            <p class="prose">{{ book.notes }}</p>
          </section>
        }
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
        <app-edition-details class="stack ruled" [book]="book" />
        <div class="actions ruled">
          <ion-button fill="outline" color="danger" (click)="delete(book)">{{
            'actions.delete' | translate
          }}</ion-button>
        </div>
        @if (book.authors.length > 0) {
          <ng-container *ngComponentOutlet="moreByAuthor(); inputs: { book }" />
        }
      </div>
    </article>
  }
</ion-content>
