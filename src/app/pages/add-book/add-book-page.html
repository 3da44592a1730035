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
            (input)="onTyped(control.value)"
          />
          <button [appFinalX]="control"></button>
          <ion-button type="submit">{{ 'lookup.lookUp' | translate }}</ion-button>
        </div>
      </app-field>
      <p class="hint">{{ 'add.isbnHint' | translate }}</p>
    </form>

    <app-isbn-in-library [isbn13]="isbn13()" [lookup]="result()" />
    @if (result(); as result) {
      <app-lookup-results [state]="result" (picked)="pick($event)" />
    }

    <div class="stack ruled">
      <app-waiting-books />
      <ion-button fill="outline" (click)="scan()">
        <app-icon slot="start" [icon]="scanIcon" />
        {{ 'scan.title' | translate }}<app-lock-badge />
      </ion-button>
      <ion-button fill="outline" (click)="isFindingTitle.set(true)">{{
        'lookup.byTitle' | translate
      }}</ion-button>
      <p class="hint">{{ 'add.manualHint' | translate }}</p>
      <ion-button fill="outline" (click)="addManually()">{{ 'add.manual' | translate }}</ion-button>
      <p class="hint">{{ 'add.listHint' | translate }}</p>
      <ion-button fill="outline" routerLink="/import">{{ 'lists.import' | translate }}</ion-button>
    </div>
  </div>
  @if (isFindingTitle()) {
    <app-title-lookup (picked)="pick($event)" (closed)="isFindingTitle.set(false)" />
  }
</ion-content>
