import { Directive, ElementRef, inject } from '@angular/core';

const VISIBLE_PAGE = ':scope > .ion-page:not(.ion-page-hidden)';

/** Takes the keyboard and screen readers along to each screen, and back to where they were. */
@Directive({
  selector: '[appPageFocus]',
  host: { '(focusin)': 'remember($event)', '(stackDidChange)': 'focusPage()' },
})
export class PageFocus {
  private readonly outlet = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly lastFocused = new WeakMap<Element, HTMLElement>();
  private screensShown = 0;

  protected remember({ target }: Event): void {
    const page = (target as HTMLElement).closest('.ion-page');
    if (page) this.lastFocused.set(page, target as HTMLElement);
  }

  protected focusPage(): void {
    // The first screen is read from its top anyway, and a focus would lay it out once more.
    if (this.screensShown++ === 0) return;
    const page = this.outlet.querySelector(VISIBLE_PAGE);
    if (!page || page.contains(document.activeElement) || document.querySelector('ion-alert'))
      return;
    const link = this.lastFocused.get(page);
    const target = link?.matches('a') && link.isConnected ? link : page.querySelector('h1');
    target?.focus({ preventScroll: true });
  }
}
