<ion-header class="ion-no-border">
  <app-title-bar [heading]="'shelves.title' | translate" />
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
    <ul #rows="nearRows" [appNearRows]="shelves()" [startAt]="origin?.row">
      @for (shelf of shelves(); track $index) {
        <li>
          @if (renaming()?.name === shelf.name) {
            <app-name-form
              label="collections.name"
              action="actions.save"
              suggest="shelves"
              [currentName]="shelf.name"
              [save]="rename"
              (cancelled)="endRenaming()"
            />
          } @else if (rows.has($index)) {
            <button type="button" class="open" (click)="open(shelf.name, rows.placeOf($index))">
              <span class="name">{{ shelf.name }}</span>&ngsp;
              <span class="hint">{{ 'library.count' | translate: shelf }}</span>
            </button>
            <button
              [appIcon]="renameIcon"
              [id]="'rename-' + $index"
              [label]="'shelves.rename' | translate: shelf"
              (click)="renaming.set(shelf)"
            ></button>
          }
        </li>
      }
      @if (unshelved(); as count) {
        <li class="unshelved">
          <button type="button" class="open" (click)="open('', rows.placeOf(shelves().length))">
            <span class="name">{{ 'shelves.none' | translate }}</span>&ngsp;
            <span class="hint">{{ 'library.count' | translate: { count } }}</span>
          </button>
        </li>
      }
    </ul>
  </div>
</ion-content>
