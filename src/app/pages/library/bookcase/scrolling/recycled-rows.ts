import {
  Directive,
  type EmbeddedViewRef,
  inject,
  input,
  type OnChanges,
  type OnDestroy,
  TemplateRef,
  ViewContainerRef,
} from '@angular/core';

/** The rows from `start` up to `end`. */
export interface RowRange {
  start: number;
  end: number;
}

interface RowContext {
  $implicit: number;
}
type RowView = EmbeddedViewRef<RowContext>;

/** Repeats its template for a range of rows. Unlike `@for`, it reuses the rows that have left. */
@Directive({ selector: '[appRecycledRows]' })
export class RecycledRows implements OnChanges, OnDestroy {
  private readonly container = inject(ViewContainerRef);
  private readonly template = inject<TemplateRef<RowContext>>(TemplateRef);
  private readonly spares: RowView[] = [];

  readonly appRecycledRows = input.required<RowRange>();

  ngOnChanges(): void {
    const { start, end } = this.appRecycledRows();
    for (let at = this.container.length - 1; at >= 0; at--) {
      const row = this.rowAt(at);
      if (row < start || row >= end) this.spares.push(this.container.detach(at) as RowView);
    }
    for (let row = start; row < end; row++) {
      if (this.rowAt(row - start) !== row) this.insert(row, row - start);
    }
  }

  ngOnDestroy(): void {
    for (const view of this.spares) view.destroy();
  }

  private rowAt(at: number): number {
    return (this.container.get(at) as RowView | null)?.context.$implicit ?? -1;
  }

  private insert(row: number, at: number): void {
    const spare = this.spares.pop();
    if (spare) {
      spare.context.$implicit = row;
      this.container.insert(spare, at);
    } else {
      this.container.createEmbeddedView(this.template, { $implicit: row }, at);
    }
  }
}
