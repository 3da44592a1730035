<ion-header class="ion-no-border">
  <app-title-bar [heading]="'library.title' | translate">
    @if (hasBooks()) {
      <span class="count" role="status">
        @if (catalogQuery.isComplete()) {
          {{ 'library.count' | translate: { count: catalogQuery.results().length } }}
        }
      </span>
      <button
        [appIcon]="icons.select"
        [label]="'bulk.select' | translate"
        [attr.aria-pressed]="selection.isActive()"
        (click)="selection.startOrEnd()"
      ></button>
      <button
        [appIcon]="icons[otherView()]"
        [label]="'library.show.' + otherView() | translate"
        (click)="prefer({ viewMode: otherView() })"
      ></button>
    }
  </app-title-bar>
  @if (hasBooks()) {
    <div class="tools">
      <div class="finding">
        <app-search-box
          [hint]="'library.searchHint' | translate"
          [text]="catalogQuery.typed()"
          (typed)="catalogQuery.search($event)"
        />
        @if (hasMenu()) {
          <button
            aria-haspopup="dialog"
            [appIcon]="icons.more"
            [label]="'library.more' | translate"
            [disabled]="!catalogQuery.isComplete() || content() !== 'books'"
            (click)="openMenu()"
          ></button>
        }
        <button
          aria-haspopup="dialog"
          [appIcon]="icons.filters"
          [label]="'filter.title' | translate"
          (click)="isFiltering.set(true)"
        ></button>
      </div>
      <app-filter-chips />
      <div class="sort">
        <app-icon [icon]="icons[preferences.sort().sortDir]" />
        <select
          class="control"
          [attr.aria-label]="'library.sort' | translate"
          [appSort]="preferences.chosen()"
          (sorted)="prefer($event)"
        ></select>
      </div>
    </div>
    <app-shelf-offers />
  }
  <ng-container #viewActions />
  <app-export-reminder [class.crowded]="selection.isActive()" />
  @if (catalogQuery.isNear()) {
    <p class="near hint" role="status">{{ 'library.near' | translate }}</p>
  }
</ion-header>

<ion-content [scrollY]="false">
  @switch (content()) {
    @case ('books') {
      <app-bookcase
        [entries]="catalogQuery.results()"
        [viewMode]="preferences.viewMode()"
        [sort]="catalogQuery.isNear() ? null : preferences.sort()"
        [isRanked]="catalogQuery.isRanked()"
        [hasReadingRow]="reading() !== null"
      >
        @if (reading(); as books) {
          <app-reading-row
            [reading]="books"
            [inert]="selection.isActive()"
            (picked)="updatedId.set($event)"
          />
        }
      </app-bookcase>
    }
    @case ('none') {
      <!-- Its buttons would slow every start of a library that has books. -->
      @defer (on immediate) {
        <app-no-books />
      } @error {
        <ng-container appNotLoaded />
      }
    }
    @case ('loading') {
      <p class="loading" role="status">{{ 'library.loading' | translate }}</p>
    }
  }
  <a
    class="add"
    slot="fixed"
    [class.away]="selection.isActive()"
    routerLink="/add"
    [attr.aria-label]="'add.title' | translate"
  >
    <app-icon [icon]="icons.add" />
  </a>
</ion-content>

@if (selection.isActive()) {
  @defer (on immediate) {
    <app-selection-bar />
  } @error {
    <ng-container appNotLoaded />
  }
}

@if (updatedId(); as id) {
  @defer (on immediate) {
    <app-progress-editor [bookId]="id" (closed)="updatedId.set(null)" />
  } @error {
    <ng-container appNotLoaded />
  }
}

@if (isFiltering()) {
  @defer (on immediate) {
    <app-filter-sheet (closed)="isFiltering.set(false)" />
  } @error {
    <ng-container appNotLoaded />
  }
}
