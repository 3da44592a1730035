import { Component, ElementRef, inject } from '@angular/core';

/** Longer than the systems' own double taps, which end at half a second. */
const GUARD_MS = 600;
const ACTIONS = 'a, button:not([aria-pressed]), ion-button, [role=switch]';

/**
 * Covers the spot of a tap for a moment. A second tap would repeat the action, or land on whatever
 * the first one has put there: another screen, the next row. A question is covered whole as it
 * appears, whatever opened it, since nobody can have read it yet.
 */
@Component({
  selector: 'app-double-tap-guard',
  template: '',
  styles: `
    :host {
      position: fixed;
      z-index: 99999;
      inset: 0;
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
    addEventListener('ionAlertWillPresent', () => this.coverBriefly('none'));
  }

  private guard({ target, detail, clientX, clientY }: MouseEvent): void {
    const isByKeyboard = detail === 0;
    if (isByKeyboard || !(target as Element).closest(ACTIONS)) return;
    this.coverBriefly(`circle(24px at ${clientX}px ${clientY}px)`);
  }

  private coverBriefly(clipPath: string): void {
    const covering = { visibility: 'visible', clipPath };
    this.cover.animate([covering, covering], GUARD_MS);
  }
}
