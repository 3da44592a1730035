<ion-header class="ion-no-border">
  <app-title-bar [heading]="'collections.title' | translate">
    @if (all().length > 1 || selection.isActive()) {
      <button
        [appIcon]="selectIcon"
        [label]="'bulk.select' | translate"
        [attr.aria-pressed]="selection.isActive()"
        (click)="selection.startOrEnd()"
      ></button>
    }
  </app-title-bar>
  @if (hasSearch()) {
    <div class="sheet tools">
      <app-search-box
        [hint]="'collections.count' | translate: { count: all().length }"
        [text]="searched()"
        (typed)="searched.set($event); content.scrollToTop(0)"
      />
    </div>
  }
</ion-header>

<ion-content #content>
  <div class="sheet stack">
    <app-name-form
      label="collections.new"
      action="collections.create"
      [hidden]="searched()"
      [save]="create"
    />
    <p class="hint" role="status" [class.unseen]="!searched()">
      @if (searched()) {
        {{ 'collections.count' | translate: { count: found().length } }}
      }
    </p>
    @if (all().length > 0) {
      <app-collection-list
        [list]="found()"
        [contents]="contents()"
        [isWhole]="!searched()"
        [startAt]="origin?.row"
        (opened)="open($event.id, $event.row)"
      />
    } @else {
      <app-empty-state
        [heading]="'collections.empty' | translate"
        [hint]="'collections.emptyHint' | translate"
      />
    }
  </div>
</ion-content>

@if (selection.isActive()) {
  <app-collection-actions [inView]="found()" [contents]="contents()" (merged)="show($event)" />
}
