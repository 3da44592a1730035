import {
  afterNextRender,
  afterRenderEffect,
  Directive,
  ElementRef,
  inject,
  Injector,
  input,
  signal,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { IonContent } from '@ionic/angular/ion-content';
import { from } from 'rxjs';

const BLOCK_ROWS = 10;
/** More than a block's height, since only its first row is watched. */
const NEAR = '1000px';

const blockOf = (index: number): number => Math.floor(index / BLOCK_ROWS);

/**
 * Tells a long list which rows to fill: those that have been near the screen. The others stay as
 * empty boxes, so that scrolling and dragging reach them, and a filled row may have any height.
 */
@Directive({ selector: '[appNearRows]', exportAs: 'nearRows' })
export class NearRows {
  private readonly rows = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement.children;
  private readonly injector = inject(Injector);
  private readonly scroller = toSignal(from(inject(IonContent).getScrollElement()));
  private readonly filled = signal(new Set([0, 1]));

  /** One item for each child of the element. */
  readonly appNearRows = input.required<readonly unknown[]>();

  constructor() {
    afterRenderEffect((onCleanup) => {
      this.appNearRows();
      const root = this.scroller();
      if (!root) return;
      const firstRows = [...this.rows].filter((_, index) => index % BLOCK_ROWS === 0);
      const observer = new IntersectionObserver(
        (changes) => {
          const near = changes.filter(({ isIntersecting }) => isIntersecting);
          this.fill(near.map(({ target }) => firstRows.indexOf(target)));
        },
        { root, rootMargin: NEAR },
      );
      for (const row of firstRows) observer.observe(row);
      onCleanup(() => observer.disconnect());
    });
  }

  has(index: number): boolean {
    return this.filled().has(blockOf(index));
  }

  /** The rows above it are filled first, or their growth would push it out of view again. */
  reveal(index: number): void {
    this.fill([0, 1, 2].map((above) => blockOf(index) - above));
    afterNextRender(() => this.rows[index]?.scrollIntoView({ block: 'nearest' }), {
      injector: this.injector,
    });
  }

  private fill(blocks: number[]): void {
    if (blocks.every((block) => this.filled().has(block))) return;
    this.filled.update((filled) => new Set([...filled, ...blocks]));
  }
}
