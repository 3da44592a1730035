import { Injectable, signal } from '@angular/core';

const KEY = 'small-covers';

function wasSmall(): boolean {
  try {
    return localStorage.getItem(KEY) === 'true';
  } catch {
    return false;
  }
}

/** It suits this device's screen, so it is no setting of the library, and in no backup. */
@Injectable({ providedIn: 'root' })
export class CoverSize {
  private readonly small = signal(wasSmall());

  readonly isSmall = this.small.asReadonly();

  toggle(): void {
    this.small.update((isSmall) => !isSmall);
    try {
      localStorage.setItem(KEY, String(this.small()));
    } catch (error) {
      console.warn(error);
    }
  }
}
