<ion-header class="ion-no-border">
  <app-title-bar exit="back" [heading]="'add.title' | translate" (leave)="trail.back()" />
</ion-header>

<ion-content>
  <div class="sheet stack">
    <form (submit)="lookUp($event)">
      <app-field [label]="'book.isbn' | translate" [error]="error()">
        <div class="with-button wrapping">
          <input
            #control
            class="control"
            type="text"
            autocomplete="off"
            autocorrect="off"
            inputmode="numeric"
            spellcheck="false"
            enterkeyhint="search"
            (input)="error.set(null)"
          />
          <button [appFinalX]="control"></button>
          <ion-button type="submit">{{ 'lookup.lookUp' | translate }}</ion-button>
        </div>
      </app-field>
      <p class="hint">{{ 'add.isbnHint' | translate }}</p>
    </form>

    @if (result(); as result) {
      @if (result.editions.length > 0) {
        <h2>{{ 'lookup.choose' | translate }}</h2>
        @for (edition of result.editions; track $index) {
          <app-edition-card [edition]="edition" (picked)="pick(edition)" />
        }
      }
      @if (result.pending > 0) {
        <p class="busy" role="status">
          <ion-spinner aria-hidden="true" />{{ 'lookup.searching' | translate }}
        </p>
      } @else if (result.editions.length > 0) {
        @for (failure of result.failures; track $index) {
          <p class="hint">{{ failure | message }}</p>
        }
      } @else if (result.isOffline) {
        <p class="callout error" role="alert">{{ 'lookup.offline' | translate }}</p>
      } @else if (result.failures.length > 0) {
        <p class="callout error" role="alert">
          {{ 'lookup.failed' | translate }}
          @for (failure of result.failures; track $index) {
            {{ failure | message }}
          }
        </p>
      } @else {
        <p class="callout" role="status">{{ 'lookup.noMatch' | translate }}</p>
      }
    }

    <div class="stack ruled">
      <ion-button fill="outline" (click)="scan()">
        <ion-icon slot="start" [icon]="scanIcon" aria-hidden="true" />
        {{ 'scan.title' | translate }}<app-lock-badge />
      </ion-button>
      <p class="hint">{{ 'add.manualHint' | translate }}</p>
      <ion-button fill="outline" (click)="addManually()">{{ 'add.manual' | translate }}</ion-button>
      <p class="hint">{{ 'add.listHint' | translate }}</p>
      <ion-button fill="outline" routerLink="/import">{{ 'lists.import' | translate }}</ion-button>
    </div>
  </div>
</ion-content>
