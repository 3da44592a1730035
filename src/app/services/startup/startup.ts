import { inject, Injectable, Injector, isDevMode } from '@angular/core';
import type { PreloadingStrategy } from '@angular/router';
import { Capacitor } from '@capacitor/core';
import { catchError, EMPTY, type Observable, switchMap, timer } from 'rxjs';
import { FirstScreen } from '#services/catalog/first-screen';
import { Language } from '#services/settings/language';
import { Database } from '#services/storage/database';
import { LibrarySummary } from '#services/storage/library-summary';
import { Notices } from '#services/text/notices';

/** What is not needed at once waits until the first screen has had the device to itself. */
export const SETTLE_MS = 1500;
const PATIENCE_MS = 8000;

@Injectable({ providedIn: 'root' })
export class Startup implements PreloadingStrategy {
  private readonly injector = inject(Injector);
  private readonly database = inject(Database);
  private readonly summary = inject(LibrarySummary);
  private readonly firstScreen = inject(FirstScreen);
  private readonly language = inject(Language);
  private readonly notices = inject(Notices);

  /** Resolves when the first screen can be drawn in the reader's language, or a slow start must show. */
  async run(): Promise<void> {
    this.database.damage$.subscribe((message) => this.notices.current.set(message));
    // The texts load meanwhile, in the device's language, which most readers keep.
    const reads = [this.summary.upToDate(), this.firstScreen.read(), this.language.apply()];
    await Promise.race([Promise.all(reads), new Promise((go) => setTimeout(go, SETTLE_MS))]);
    setTimeout(() => this.reportIfStuck(), PATIENCE_MS);
    await this.language.apply();
    if (Capacitor.isNativePlatform()) {
      void import('./phone').then(({ Phone }) => this.injector.get(Phone).start());
    } else if (!isDevMode()) {
      navigator.serviceWorker?.register('offline-worker.js').catch(console.warn);
    }
    setTimeout(() => {
      import('./chores').then(({ doChores }) => doChores(this.injector)).catch(console.warn);
    }, SETTLE_MS);
  }

  private reportIfStuck(): void {
    if (this.summary.info() || this.summary.failure() || this.database.preparation()) return;
    this.summary.failure.set({ key: 'errors.busy' });
  }

  /** Loads the other screens once the Library has settled, so that they open at once. */
  preload(_: unknown, load: () => Observable<unknown>): Observable<unknown> {
    return timer(SETTLE_MS).pipe(
      switchMap(load),
      catchError(() => EMPTY),
    );
  }
}
