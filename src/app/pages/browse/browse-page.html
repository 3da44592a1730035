<ion-header class="ion-no-border">
  <app-title-bar [heading]="'browse.title' | translate" />
  @if (kind(); as kind) {
    <div class="sheet kinds" role="group" [attr.aria-label]="'browse.kinds' | translate">
      @for (other of lists.kinds(); track other) {
        <button
          type="button"
          class="chip"
          [attr.aria-pressed]="other === kind"
          (click)="show(other)"
        >
          {{ texts[other].title | translate }}
        </button>
      }
    </div>
    <app-name-search
      [hint]="texts[kind].count | translate: { count: items().length }"
      [(text)]="searched"
    >
      <select
        #order
        class="control"
        [attr.aria-label]="'library.sort' | translate"
        [value]="view.order()"
        (change)="view.order.set(order.value === 'count' ? 'count' : 'name')"
      >
        <option value="name">{{ 'browse.byName' | translate }}</option>
        <option value="count">{{ 'browse.byCount' | translate }}</option>
      </select>
    </app-name-search>
  }
</ion-header>

<ion-content>
  <div class="sheet names">
    <app-series-offer />
    @if (!searched()) {
      <app-price-totals />
    }
    @if (kind(); as kind) {
      <app-name-list
        [items]="items()"
        [searched]="searched()"
        [view]="kind + view.order()"
        [rename]="renaming()?.rename ?? null"
        [suggest]="renaming()?.suggest ?? null"
        [startAt]="origin?.row"
        (opened)="open(kind, $event.item, $event.row)"
      />
    } @else if (entries()) {
      <app-empty-state
        [heading]="'browse.empty' | translate"
        [hint]="'browse.emptyHint' | translate"
      />
    } @else {
      <p class="busy" role="status">{{ 'library.loading' | translate }}</p>
    }
  </div>
</ion-content>
