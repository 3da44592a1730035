<div #ruler class="ruler" aria-hidden="true"></div>
@if (layout(); as layout) {
  <cdk-virtual-scroll-viewport
    class="ion-content-scroll-host"
    [class]="viewMode()"
    [class.headed]="sections()"
    [itemSize]="layout.rowHeight"
    [minBufferPx]="leastBuffer"
    [maxBufferPx]="layout.buffer"
    [appThumbnailsAhead]="entries()"
    [rows]="rows()"
    [style.--columns]="layout.columns"
    [style.--column-gap.px]="layout.gap"
    [style.--cover-height.px]="layout.coverHeight"
    [style.--row-height.px]="layout.rowHeight"
  >
    <div *cdkVirtualFor="let _ of slots(); let index = index; trackBy: rowNumber" class="row">
      @let row = rows().at(index);
      @if (row.heading; as section) {
        <h2>
          {{ section.year ?? ('library.notFinished' | translate) }}
          <span class="hint">{{ 'library.count' | translate: section }}</span>
        </h2>
      }
      @for (entry of entries().slice(row.start, row.end); track $index) {
        <div class="cell" (appLongPress)="selection.add([entry.id])">
          @if (viewMode() === 'grid') {
            <app-book-tile [entry]="entry" [inert]="selection.isActive()" />
          } @else {
            <app-book-row [entry]="entry" [inert]="selection.isActive()" />
          }
          @if (selection.ids(); as ids) {
            <input
              type="checkbox"
              [attr.aria-label]="entry.title"
              [checked]="ids.has(entry.id)"
              (change)="
                ids.has(entry.id) ? selection.remove([entry.id]) : selection.add([entry.id])
              "
            />
          }
        </div>
      }
    </div>
  </cdk-virtual-scroll-viewport>
  @if (longList(); as list) {
    <app-fast-scroll [list]="list" [label]="topLabel()" />
  }
}
