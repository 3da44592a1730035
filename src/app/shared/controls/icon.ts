import { Directive, effect, ElementRef, inject, input } from '@angular/core';

/** Draws one of the app's own icons. `ion-icon` is slower, and would add 8 kB to the start. */
@Directive({ selector: 'app-icon', host: { 'aria-hidden': 'true' } })
export class Icon {
  /** An SVG in a data URL, as `ionicons` has them. */
  readonly icon = input.required<string>();

  constructor() {
    const element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    effect(() => (element.innerHTML = this.icon().replace(/^[^<]*/, '')));
  }
}
