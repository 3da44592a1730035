@let state = row().state;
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
  }
  @if (copies(); as message) {
    <p class="copies">{{ message | message }}</p>
  }
  @switch (state) {
    @case ('waiting') {
      <p class="hint">{{ 'lookup.searching' | translate }}</p>
    }
    @case ('noMatch') {
      <p class="hint">{{ 'lookup.noMatch' | translate }}</p>
    }
    @case ('offline') {
      <p class="error">{{ 'lookup.offline' | translate }}</p>
    }
    @case ('failed') {
      @for (failure of row().failures; track $index) {
        <p class="error">{{ failure | message }}</p>
      }
    }
  }
</div>

<button
  [appIcon]="dropIcon"
  [label]="'scan.drop' | translate: { title: title() }"
  (click)="list.drop([row()])"
></button>

@if (state === 'inLibrary') {
  <button type="button" class="chip" (click)="list.lookUp([row()])">
    {{ 'scan.addCopy' | translate }}
  </button>
} @else if (isUnresolved()) {
  <button type="button" class="chip" (click)="addManually.emit()">
    {{ 'add.manual' | translate }}
  </button>
} @else if (otherEditions().length > 0) {
  <button
    type="button"
    class="chip"
    #opener
    [attr.aria-expanded]="isChoosing()"
    (click)="isChoosing.set(!isChoosing())"
  >
    {{ 'scan.otherEditions' | translate: { count: otherEditions().length } }}
  </button>
  @if (isChoosing()) {
    @for (other of otherEditions(); track other) {
      <app-edition-card [edition]="other" (picked)="choose(other); opener.focus()" />
    }
  }
}
