import { Directive, inject } from '@angular/core';
import { Notices } from '#services/text/notices';

/** Stands in the `@error` of a `@defer`, and tells the reader that its chunk did not load. */
@Directive({ selector: '[appNotLoaded]' })
export class NotLoaded {
  constructor() {
    inject(Notices).current.set({ key: 'errors.notLoaded' });
  }
}
