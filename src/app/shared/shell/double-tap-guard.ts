import { Component, ElementRef, inject } from '@angular/core';

/** Longer than the systems' own double taps, which end at half a second. */
const GUARD_MS = 600;
const ACTIONS = 'a, button:not([aria-pressed]), ion-button, [role=switch]';

/**
 * Covers the spot of a tap for a moment. A second tap would repeat the action, or land on whatever
 * the first one has put there: another screen, a dialog's backdrop, the next row.
 */
@Component({
  selector: 'app-double-tap-guard',
  template: '',
  styles: `
    :host {
      position: fixed;
      z-index: 99999;
      width: 48px;
      height: 48px;
      border-radius: 50%;
      translate: -50% -50%;
      visibility: hidden;
    }
  `,
  // The field that has the focus keeps it.
  host: { '(mousedown)': '$event.preventDefault()' },
})
export class DoubleTapGuard {
  private readonly cover = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

  constructor() {
    addEventListener('click', (event) => this.guard(event), { capture: true });
  }

  private guard({ target, detail, clientX, clientY }: MouseEvent): void {
    const isByKeyboard = detail === 0;
    if (isByKeyboard || !(target as Element).closest(ACTIONS)) return;
    Object.assign(this.cover.style, { left: `${clientX}px`, top: `${clientY}px` });
    this.cover.animate({ visibility: ['visible', 'visible'] }, GUARD_MS);
  }
}
