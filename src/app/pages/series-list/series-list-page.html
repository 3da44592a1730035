<ion-header class="ion-no-border">
  <app-title-bar [heading]="'series.title' | translate" />
  @if (isSearchable()) {
    <app-name-search [hint]="'series.title' | translate" [(text)]="searched" />
  }
</ion-header>

<ion-content>
  <div class="sheet stack">
    <app-series-offer />
    @if (!library.isLoaded()) {
      <p class="busy" role="status">{{ 'library.loading' | translate }}</p>
    } @else if (library.all().length === 0) {
      <app-empty-state
        [heading]="'series.empty' | translate"
        [hint]="'series.emptyHint' | translate"
      />
    } @else {
      <div class="chips">
        <button
          type="button"
          class="chip"
          [attr.aria-pressed]="isUnderWayFirst()"
          (click)="isUnderWayFirst.set(!isUnderWayFirst())"
        >
          {{ 'series.underWayFirst' | translate }}
        </button>
        <button
          type="button"
          class="chip"
          [attr.aria-pressed]="hasOnlyGaps()"
          (click)="hasOnlyGaps.set(!hasOnlyGaps())"
        >
          {{ 'series.withGaps' | translate }}
        </button>
      </div>
      @if (listed().length === 0) {
        <p role="status">{{ 'series.noGaps' | translate }}</p>
      }
      <app-name-list
        suggest="series"
        [items]="listed()"
        [searched]="searched()"
        [view]="view()"
        [rename]="rename"
        (opened)="open($event.item)"
      >
        <ng-template let-series><app-series-standing [series]="series" /></ng-template>
      </app-name-list>
    }
  </div>
</ion-content>
