<div #ruler class="ruler" aria-hidden="true"></div>
@if (layout(); as layout) {
  <app-row-scroller
    #scroller
    class="ion-content-scroll-host"
    [class]="viewMode()"
    [class.headed]="sections()"
    [count]="rows().count"
    [rowHeight]="layout.rowHeight"
    [buffer]="layout.buffer"
    [height]="height()"
    [appThumbnailsAhead]="entries()"
    [rows]="rows()"
    [style.--columns]="layout.columns"
    [style.--column-gap.px]="layout.gap"
    [style.--cover-height.px]="layout.coverHeight"
    [style.--row-height.px]="layout.rowHeight"
  >
    <div *appRecycledRows="scroller.drawn(); let index" class="row">
      @let row = rows().at(index);
      @if (row.heading; as section) {
        <h2>
          {{ section.label ?? (noLabel() | translate) }}
          <span class="hint">{{ 'library.count' | translate: section }}</span>
        </h2>
      }
      @for (entry of entries().slice(row.start, row.end); track $index) {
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
          @if (selection.ids(); as ids) {
            <input
              type="checkbox"
              [attr.aria-label]="entry.title"
              [checked]="ids.has(entry.id)"
              (change)="tick(entry, !ids.has(entry.id))"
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
