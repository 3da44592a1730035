@let suggestion = card();
@let decided = verdict();
@if (decided?.kind === 'dismissed') {
  <p class="gap hint" role="status">{{ 'discover.dismissed' | translate }}</p>
  <button
    type="button"
    class="chip main"
    (click)="attempt(suggestions.undoDismissal(suggestion, decided.dismissalId))"
  >
    {{ 'actions.undo' | translate }}
  </button>
} @else {
  <app-work-card
    [inert]="!!decided"
    [work]="suggestion.work"
    [doubt]="decided ? null : suggestion.doubt"
    [mayFetch]="mayFetch()"
    (picked)="picked.emit()"
  />
  @if (decided?.kind === 'wished') {
    <p class="reason hint" role="status">{{ 'author.added' | translate }}</p>
    <a class="chip main" [routerLink]="['/books', decided.bookId]">{{
      'author.openBook' | translate
    }}</a>
  } @else {
    @let author = suggestion.author;
    <p class="reason hint">
      {{ (author.count ? 'discover.youHave' : 'discover.youWant') | translate: author }}
    </p>
    <button type="button" class="chip main" (click)="attempt(suggestions.wish(suggestion))">
      {{ 'author.addToWishlist' | translate }}
    </button>
    <button type="button" class="chip quiet" (click)="attempt(suggestions.dismiss(suggestion))">
      {{ 'discover.dismiss' | translate }}
    </button>
  }
}
