<ion-header class="ion-no-border">
  <app-title-bar exit="back" [heading]="'scan.title' | translate" (leave)="trail.back('/add')" />
</ion-header>

<ion-content>
  <div class="sheet" [class.many]="isMany()">
    <div class="chips modes" role="group" [attr.aria-label]="'scan.title' | translate">
      <button
        type="button"
        class="chip"
        [attr.aria-pressed]="!isMany()"
        (click)="isMany.set(false)"
      >
        {{ 'scan.one' | translate }}
      </button>
      <button type="button" class="chip" [attr.aria-pressed]="isMany()" (click)="isMany.set(true)">
        {{ 'scan.many' | translate }}
      </button>
    </div>

    <app-viewfinder [news]="news()" (scanned)="take($event)" (typeIsbn)="showAddBook()" />

    @if (isMany()) {
      @let rows = list.rows();
      <section class="stack">
        <app-placement-form />
        @if (rows.length > 0) {
          <div class="count">
            <h2>{{ 'scan.count' | translate: { count: rows.length } }}</h2>
            @if (unresolved().length > 0) {
              <ion-button fill="clear" (click)="list.lookUp(unresolved())">{{
                'scan.retry' | translate: { count: unresolved().length }
              }}</ion-button>
            }
          </div>
          <div role="list">
            @for (row of rows; track row.isbn13) {
              <app-scanned-book [row]="row" (addManually)="addManually(row)" />
            }
          </div>
          <ion-button fill="clear" (click)="clear()">{{ 'scan.clear' | translate }}</ion-button>
        } @else {
          <p class="hint">{{ 'scan.manyHint' | translate }}</p>
        }
      </section>
    } @else {
      <p class="hint">{{ 'scan.oneHint' | translate }}</p>
    }
  </div>
</ion-content>

@let count = list.chosenEditions().length;
@if (isMany() && (count > 0 || task.outcome())) {
  <div class="foot">
    @if (task.outcome(); as outcome) {
      <app-outcome [message]="outcome.message" [isFailure]="outcome.isFailure" />
    }
    @if (count > 0) {
      <ion-button (click)="save()">{{ 'scan.save' | translate: { count } }}</ion-button>
    }
  </div>
}
