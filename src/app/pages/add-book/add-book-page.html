<ion-header class="ion-no-border">
  <app-title-bar exit="back" [heading]="'add.title' | translate" (leave)="trail.back()" />
</ion-header>

<ion-content>
  <div class="sheet stack">
    @if (isUnlocked()) {
      <ion-button class="scan" (click)="scan()">
        <app-icon slot="start" [icon]="icons.scan" />
        {{ 'scan.title' | translate }}<app-lock-badge />
      </ion-button>
    }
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
          <ion-button type="submit" [fill]="isUnlocked() ? 'outline' : 'solid'">
            {{ 'lookup.lookUp' | translate }}
          </ion-button>
        </div>
        <app-final-x [field]="control" [typed]="typed()" />
      </app-field>
      <p class="hint">{{ 'add.isbnHint' | translate }}</p>
    </form>

    <app-isbn-in-library [isbn13]="isbn13()" [lookup]="result()" />
    @if (result(); as result) {
      <app-lookup-results [state]="result" (picked)="pick($event)" />
    }

    <app-waiting-books />
    <ul class="ways">
      @if (!isUnlocked()) {
        <li>
          <app-icon [icon]="icons.scan" />
          <button type="button" (click)="scan()">
            {{ 'scan.title' | translate }}<app-lock-badge />
          </button>
          <p class="hint">{{ 'add.scanHint' | translate }}</p>
        </li>
      }
      <li>
        <app-icon [icon]="icons.title" />
        <button type="button" (click)="isFindingTitle.set(true)">
          {{ 'lookup.byTitle' | translate }}
        </button>
        <p class="hint">{{ 'add.byTitleHint' | translate }}</p>
      </li>
      <li>
        <app-icon [icon]="icons.manual" />
        <button type="button" (click)="addManually()">{{ 'add.manual' | translate }}</button>
        <p class="hint">{{ 'add.manualHint' | translate }}</p>
      </li>
      <li>
        <app-icon [icon]="icons.list" />
        <a routerLink="/import">{{ 'lists.import' | translate }}</a>
        <p class="hint">{{ 'add.listHint' | translate }}</p>
      </li>
    </ul>
  </div>
  @if (isFindingTitle()) {
    <app-title-lookup (picked)="pick($event)" (closed)="isFindingTitle.set(false)" />
  }
</ion-content>
