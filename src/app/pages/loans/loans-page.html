<ion-header class="ion-no-border">
  <app-title-bar [heading]="'loans.title' | translate" />
</ion-header>

<ion-content>
  <div class="sheet stack">
    @for (group of people(); track group.direction + group.person) {
      <section>
        <header>
          <h2>{{ loanNote(group) | message }}</h2>
          <p class="hint">{{ 'library.count' | translate: { count: group.count } }}</p>
        </header>
        <ul>
          @for (book of group.books; track book.id) {
            <li>
              <app-book-cover [bookTitle]="book.title" [image]="book.coverId" />
              <div class="names">
                <a #link [id]="'loaned-' + book.id" [routerLink]="['/books', book.id]">{{
                  book.title
                }}</a>
                <p class="hint authors">{{ authorLine(book.authors) }}</p>
                <app-loan-days [loan]="book.loan" />
              </div>
              <button
                type="button"
                class="chip"
                [attr.aria-describedby]="'loaned-' + book.id"
                (click)="end(book, link)"
              >
                {{ 'loans.returned' | translate }}
              </button>
            </li>
          }
        </ul>
      </section>
    } @empty {
      @if (loaned.isLoaded()) {
        <app-empty-state
          [heading]="'loans.empty' | translate"
          [hint]="'loans.emptyHint' | translate"
        />
      } @else {
        <p class="busy" role="status">{{ 'library.loading' | translate }}</p>
      }
    }
    @if (loaned.open().length > limit()) {
      <ion-button fill="outline" (click)="showMore()">{{
        'actions.showMore' | translate
      }}</ion-button>
    }
  </div>
</ion-content>
