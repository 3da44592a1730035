@let state = row().state;
@let answer = row().answer;
@if (edition(); as edition) {
  <app-book-cover
    [bookTitle]="title()"
    [authors]="authors()"
    [remoteUrl]="edition.cover?.cardUrl ?? null"
  />
} @else if (row().copies[0]; as copy) {
  <app-book-cover [bookTitle]="title()" [image]="copy.mainCoverId" />
} @else {
  <div class="gap">
    @if (state === 'waiting') {
      <ion-spinner aria-hidden="true" />
    }
  </div>
}

<div class="text">
  <h3>{{ title() }}</h3>
  @if (edition(); as edition) {
    <p>{{ authors() }}</p>
    <p class="hint">{{ imprintOf(edition) }}</p>
    <app-own-volumes [book]="edition.fields" />
  }
  @if (copies(); as message) {
    <p class="copies">{{ message | message }}</p>
  }
  @if (row().wish; as wish) {
    <p class="copies">{{ describeWish(wish) | message }}</p>
    @if (answer === 'bought') {
      <p class="hint">{{ 'scan.boughtHint' | translate }}</p>
    }
  }
  @if (state === 'waiting') {
    <p class="hint">{{ 'lookup.searching' | translate }}</p>
  } @else if (state === 'offline') {
    <p class="error">{{ 'lookup.offline' | translate }}</p>
  } @else if (state === 'noMatch' && offersManual()) {
    <p class="hint">{{ 'lookup.noMatch' | translate }}</p>
  } @else {
    @for (failure of row().failures; track $index) {
      <p class="error">{{ failure | message }}</p>
    }
  }
  @if (place(); as place) {
    <p class="place">{{ 'scan.goesTo' | translate: { place } }}</p>
  }
</div>

<button
  [appIcon]="dropIcon"
  [label]="'scan.drop' | translate: { title: title() }"
  (click)="rows.drop([row()])"
></button>

<div class="chips">
  @if (row().wish; as wish) {
    <button
      type="button"
      class="chip"
      [attr.aria-pressed]="answer === 'bought'"
      (click)="toggle('bought')"
    >
      {{ 'copies.bought' | translate }}
    </button>
    @if (wish.isSure) {
      <button
        type="button"
        class="chip"
        [attr.aria-pressed]="answer === 'otherCopy'"
        (click)="toggle('otherCopy')"
      >
        {{ 'scan.addCopy' | translate }}
      </button>
    }
  } @else if (state === 'inLibrary') {
    <button type="button" class="chip" (click)="lookups.start([row()])">
      {{ 'scan.addCopy' | translate }}
    </button>
  }
  @if (offersManual()) {
    <button type="button" class="chip" (click)="addManually()">
      {{ 'add.manual' | translate }}
    </button>
  }
  @if (otherEditions().length; as count) {
    <button
      type="button"
      class="chip"
      #opener
      [attr.aria-expanded]="isChoosing()"
      (click)="isChoosing.set(!isChoosing())"
    >
      {{ 'scan.otherEditions' | translate: { count } }}
    </button>
  }
</div>
@if (isChoosing()) {
  @for (other of otherEditions(); track other) {
    <app-edition-card [edition]="other" (picked)="choose(other)" />
  }
}
