import { Directive, ElementRef, inject, output } from '@angular/core';

const HOLD_MS = 500;
/** A finger that strays further is scrolling. */
const SLACK_PX = 10;

@Directive({
  selector: '[appLongPress]',
  host: {
    '(pointerdown)': 'press($event)',
    '(pointermove)': 'move($event)',
    '(pointerup)': 'release()',
    '(pointercancel)': 'release()',
    '(pointerleave)': 'release()',
    '(keydown)': 'forget()',
    '(contextmenu)': 'hideTouchMenu($event)',
  },
})
export class LongPress {
  readonly appLongPress = output();

  private start?: PointerEvent;
  private timer?: ReturnType<typeof setTimeout>;
  private hasFired = false;

  constructor() {
    const swallow = (click: Event): void => {
      if (!this.hasFired) return;
      this.forget();
      click.preventDefault();
      click.stopPropagation();
    };
    // Lifting the finger must not count as a tap as well.
    inject<ElementRef<HTMLElement>>(ElementRef).nativeElement.addEventListener(
      'click',
      swallow,
      true,
    );
  }

  protected press(event: PointerEvent): void {
    this.release();
    this.forget();
    this.start = event;
    if (event.button !== 0) return;
    this.timer = setTimeout(() => {
      this.hasFired = true;
      this.appLongPress.emit();
    }, HOLD_MS);
  }

  protected move({ x, y }: PointerEvent): void {
    if (this.start && Math.hypot(x - this.start.x, y - this.start.y) > SLACK_PX) this.release();
  }

  protected release(): void {
    clearTimeout(this.timer);
  }

  protected forget(): void {
    this.hasFired = false;
  }

  protected hideTouchMenu(event: Event): void {
    if (this.start?.pointerType === 'touch') event.preventDefault();
  }
}
