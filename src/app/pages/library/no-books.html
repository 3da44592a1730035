@if (bookCount() === 0) {
  <app-empty-state [heading]="'library.empty' | translate" [hint]="'library.emptyHint' | translate">
    <ion-button routerLink="/add">{{ 'add.byIsbn' | translate }}</ion-button>
    <ion-button routerLink="/books/new" fill="outline">{{ 'add.manually' | translate }}</ion-button>
    <ion-button routerLink="/import" fill="clear">{{ 'lists.import' | translate }}</ion-button>
  </app-empty-state>
} @else {
  <app-empty-state
    [heading]="(catalogQuery.query() ? 'library.noMatch' : 'library.noneHere') | translate"
    [hint]="(catalogQuery.query() ? 'library.noMatchHint' : noneHereHint()) | translate"
  >
    @if (catalogQuery.unfilteredCount(); as count) {
      <ion-button (click)="catalogQuery.filterBy({})">{{
        'library.outside' | translate: { count }
      }}</ion-button>
    }
    <ion-button fill="outline" (click)="catalogQuery.showOnly({})">{{
      'library.showAll' | translate
    }}</ion-button>
  </app-empty-state>
}
