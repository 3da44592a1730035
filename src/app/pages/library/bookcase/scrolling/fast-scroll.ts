import { Component, effect, type ElementRef, input, signal, viewChild } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import type { RowScroller } from './row-scroller';

const LINGER_MS = 2000;
/** The share of the list that each key moves. */
const KEY_STEPS: Record<string, number> = { ArrowUp: -0.02, ArrowDown: 0.02, Home: -1, End: 1 };

/** A handle that shows while a long list scrolls, and names the place that it is dragged to. */
@Component({
  selector: 'app-fast-scroll',
  imports: [TranslatePipe],
  template: `
    <div
      #handle
      class="handle"
      role="slider"
      tabindex="0"
      aria-orientation="vertical"
      aria-valuenow="0"
      [class.held]="isHeld()"
      [attr.aria-label]="'library.jump' | translate"
      [attr.aria-valuetext]="label()"
      [attr.data-label]="label()"
      (pointerdown)="handle.setPointerCapture($event.pointerId); isHeld.set(true)"
      (pointermove)="isHeld() && drag($event)"
      (lostpointercapture)="isHeld.set(false)"
      (keydown)="step($event)"
    ></div>
  `,
  styleUrl: './fast-scroll.scss',
})
export class FastScroll {
  readonly list = input.required<RowScroller>();
  /** The letter or year at the top of the list. */
  readonly label = input.required<string>();

  private readonly handle = viewChild.required<ElementRef<HTMLElement>>('handle');
  private lingering?: ReturnType<typeof setTimeout>;
  protected readonly isHeld = signal(false);

  constructor() {
    effect((onCleanup) => {
      const [{ element }, follow] = [this.list(), (): void => this.follow()];
      element.addEventListener('scroll', follow, { passive: true });
      onCleanup(() => element.removeEventListener('scroll', follow));
    });
  }

  protected drag({ clientY }: PointerEvent): void {
    const { top, height } = this.track().getBoundingClientRect();
    this.list().share = (clientY - top) / height;
  }

  protected step(event: KeyboardEvent): void {
    const share = KEY_STEPS[event.key];
    if (!share) return;
    event.preventDefault();
    this.list().share += share;
  }

  /** Runs at every frame of a scroll, so it goes past Angular. */
  private follow(): void {
    const handle = this.handle().nativeElement;
    const percent = 100 * this.list().share;
    // In a long list, most frames then leave it as it is.
    handle.style.translate = `0 ${percent.toFixed(1)}cqh`;
    handle.ariaValueNow = percent.toFixed();
    handle.classList.toggle('shown', true);
    clearTimeout(this.lingering);
    this.lingering = setTimeout(() => handle.classList.remove('shown'), LINGER_MS);
  }

  private track(): HTMLElement {
    return this.handle().nativeElement.parentElement as HTMLElement;
  }
}
