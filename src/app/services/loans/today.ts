import { Injectable, signal } from '@angular/core';
import { localDay } from '#models/book/reading-dates';

const LOOK_EVERY_MS = 60_000;

/** A phone keeps an app open for days, and a loan falls due meanwhile. */
@Injectable({ providedIn: 'root' })
export class Today {
  /** A time of the present day. It changes only with the day. */
  readonly now = signal(new Date().toISOString(), {
    equal: (a, b) => localDay(a) === localDay(b),
  });

  constructor() {
    const look = (): void => this.now.set(new Date().toISOString());
    document.addEventListener('visibilitychange', look);
    setInterval(look, LOOK_EVERY_MS);
  }
}
