<ion-header class="ion-no-border">
  <app-title-bar [heading]="'shelves.title' | translate" />
  @if (hasSearch()) {
    <app-name-search
      [hint]="'shelves.count' | translate: { count: shelves().length }"
      [(text)]="searched"
    />
  }
</ion-header>

<ion-content>
  <div class="sheet stack">
    @if (!entries()) {
      <p class="busy" role="status">{{ 'library.loading' | translate }}</p>
    } @else if (shelves().length === 0) {
      <app-empty-state
        [heading]="'shelves.empty' | translate"
        [hint]="'shelves.emptyHint' | translate"
      />
    }
    <app-name-list
      look="boards"
      suggest="shelves"
      [items]="shelves()"
      [rest]="
        unshelved() ? { key: '', name: 'shelves.none' | translate, count: unshelved() } : null
      "
      [searched]="searched()"
      [rename]="rename"
      [startAt]="origin?.row"
      (opened)="open($event.item.key, $event.row)"
    />
  </div>
</ion-content>
