@let works = profile().works;
<header class="plate">
  <h1 tabindex="-1">{{ query().name }}</h1>
  <p class="life">
    @if (life(); as life) {
      {{ life | message }}
    }
  </p>
</header>

<div class="status stack">
  @if (isStatusOnTop()) {
    <app-inquiry-status [inquiry]="inquiry()" [hasWorks]="works.length > 0" />
  }
</div>

@if (ownBooks(); as books) {
  <section class="stack">
    <div class="heading">
      <h2>{{ 'author.ownBooks' | translate }}</h2>
      <p class="hint">{{ 'library.count' | translate: { count: books.length } }}</p>
    </div>
    <div class="on-boards">
      @for (book of books.slice(0, bookLimit()); track book.id) {
        <app-work-card [book]="book" />
      }
    </div>
    @if (books.length > bookLimit()) {
      <ion-button fill="outline" (click)="showMoreBooks()">{{
        'author.moreOwnBooks' | translate
      }}</ion-button>
    }
  </section>
} @else {
  <p class="busy">{{ 'library.loading' | translate }}</p>
}

@if (works.length > 0 || !isStatusOnTop() || inquiry().hasMore()) {
  <section class="stack ruled">
    <div class="heading">
      <h2>{{ 'author.works' | translate }}</h2>
      <p class="hint">{{ language() }}</p>
    </div>
    @if (profile().isAmbiguous && works.length > 0) {
      <p class="hint">{{ 'author.ambiguous' | translate }}</p>
    }
    <app-work-list class="on-boards" [cards]="cards()" />
    @if (!isStatusOnTop()) {
      <app-inquiry-status [inquiry]="inquiry()" [hasWorks]="works.length > 0" />
    }
    @if (inquiry().hasMore()) {
      <ion-button fill="outline" (click)="loadMoreWorks()">{{
        'author.moreWorks' | translate
      }}</ion-button>
    }
  </section>
}
