import { Injectable } from '@angular/core';

/** Hands the ISBN of a single scan to the Add screen, once. */
@Injectable({ providedIn: 'root' })
export class ScannedIsbn {
  private isbn13: string | null = null;

  offer(isbn13: string): void {
    this.isbn13 = isbn13;
  }

  take(): string | null {
    const { isbn13 } = this;
    this.isbn13 = null;
    return isbn13;
  }
}
