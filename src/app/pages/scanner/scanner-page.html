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
      <app-scan-sheet [task]="task">
        <p class="hint">{{ 'scan.manyHint' | translate }}</p>
      </app-scan-sheet>
    } @else {
      <p class="hint">{{ 'scan.oneHint' | translate }}</p>
    }
  </div>
</ion-content>
