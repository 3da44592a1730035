<ion-header class="ion-no-border">
  <app-title-bar
    exit="back"
    [heading]="'duplicates.title' | translate"
    (leave)="trail.back('/settings')"
  />
</ion-header>

<ion-content>
  <div class="sheet stack">
    @let pairs = duplicates.pairs();
    @if (!pairs) {
      <p class="busy" role="status">{{ 'duplicates.searching' | translate }}</p>
      <progress aria-hidden="true" [value]="duplicates.progress()"></progress>
    } @else if (pairs.length === 0) {
      <app-empty-state
        [heading]="'duplicates.none' | translate"
        [hint]="'duplicates.noneHint' | translate"
      />
    } @else {
      <p role="status">{{ 'duplicates.count' | translate: { count: pairs.length } }}</p>
      <ul class="stack">
        @for (pair of shown(); track pair.newer.id) {
          <li>
            <app-paired-book [book]="pair.older" />
            <app-paired-book [book]="pair.newer" />
            <div class="verdict">
              <p class="hint">{{ reasons[pair.reason] | translate }}</p>
              <ion-button fill="outline" (click)="compared.set(pair)">{{
                'duplicates.compare' | translate
              }}</ion-button>
            </div>
          </li>
        }
      </ul>
      @if (pairs.length > shown().length) {
        <ion-button fill="outline" (click)="showMore()">{{
          'actions.showMore' | translate
        }}</ion-button>
      }
    }
  </div>
</ion-content>

@if (compared(); as pair) {
  <app-compare-dialog [pair]="pair" (closed)="compared.set(null)" />
}
