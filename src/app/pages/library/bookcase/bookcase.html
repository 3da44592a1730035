<div #ruler class="ruler" aria-hidden="true"></div>
@if (layout(); as layout) {
  <app-row-scroller
    #scroller
    class="ion-content-scroll-host"
    [class]="viewMode()"
    [class.headed]="sections()"
    [count]="rows().count"
    [rowHeight]="layout.rowHeight"
    [lead]="lead()"
    [buffer]="layout.buffer"
    [height]="height()"
    [appThumbnailsAhead]="shown()"
    [rows]="rows()"
    [style.--columns]="layout.columns"
    [style.--column-gap.px]="layout.gap"
    [style.--cover-height.px]="layout.coverHeight"
    [style.--row-height.px]="layout.rowHeight"
  >
    <ng-content ngProjectAs="[lead]" />
    <div *appRecycledRows="scroller.drawn(); let index" class="row">
      @let row = rows().at(index);
      @if (row.heading; as section) {
        <h2>
          {{ section.label ?? (noLabel() | translate) }}
          <span class="hint">{{ 'library.count' | translate: section }}</span>
        </h2>
      }
      @for (entry of shown().slice(row.start, row.end); track $index) {
        <div class="cell" (appLongPress)="selection.set([entry], true)">
          @if (viewMode() === 'grid') {
            <app-book-tile
              [entry]="entry"
              [inert]="selection.isActive()"
              (click)="noteOpened(row.start + $index)"
            />
          } @else {
            <app-book-row
              [entry]="entry"
              [inert]="selection.isActive()"
              (click)="noteOpened(row.start + $index)"
            />
          }
          @if (selection.isActive()) {
            <input
              #box
              type="checkbox"
              [attr.aria-label]="entry.title"
              [checked]="selection.has(entry, entries())"
              (change)="selection.set([entry], box.checked)"
            />
          }
        </div>
      }
    </div>
  </app-row-scroller>
  @if (isLong()) {
    <app-fast-scroll [list]="scroller" [label]="topLabel()" />
  }
}
