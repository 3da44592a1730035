import { Directive, effect, ElementRef, inject, input, signal } from '@angular/core';
import { type KnownKind, KnownValues } from '#services/catalog/known-values';

/** Gives a text field the system's own list of suggestions, filled from the library. */
@Directive({
  selector: 'input[appSuggest]',
  host: {
    '(focus)': 'typed.set(field.value)',
    '(input)': 'typed.set(field.value)',
    '(blur)': 'typed.set(null)',
  },
})
export class Suggest {
  readonly appSuggest = input<KnownKind | null>(null);

  protected readonly field = inject<ElementRef<HTMLInputElement>>(ElementRef).nativeElement;
  /** Null while the field is not in use, when a large library need not be looked through. */
  protected readonly typed = signal<string | null>(null);

  constructor() {
    const known = inject(KnownValues);
    const list = Object.assign(document.createElement('datalist'), { id: crypto.randomUUID() });
    effect(() => {
      const [kind, typed] = [this.appSuggest(), this.typed()];
      if (!kind || typed === null) return;
      if (!list.isConnected) this.field.after(list);
      this.field.setAttribute('list', list.id);
      list.replaceChildren(...known.matching(kind, typed).map((value) => new Option('', value)));
    });
  }
}
