<div #ruler class="ruler" aria-hidden="true"></div>
@if (layout(); as layout) {
  <cdk-virtual-scroll-viewport
    class="ion-content-scroll-host"
    [class]="viewMode()"
    [itemSize]="layout.rowHeight"
    [minBufferPx]="200"
    [maxBufferPx]="200"
    [style.--columns]="layout.columns"
    [style.--column-gap.px]="layout.gap"
    [style.--cover-height.px]="layout.coverHeight"
    [style.--row-height.px]="layout.rowHeight"
    (scrolledIndexChange)="noteTopRow($event, layout.columns)"
  >
    <div *cdkVirtualFor="let _ of rows(); let row = index; trackBy: rowNumber" class="row">
      @if (viewMode() === 'grid') {
        @for (entry of entriesIn(row, layout.columns); track $index) {
          <app-book-tile [entry]="entry" />
        }
      } @else {
        @for (entry of entriesIn(row, layout.columns); track $index) {
          <app-book-row [entry]="entry" />
        }
      }
    </div>
  </cdk-virtual-scroll-viewport>
}
