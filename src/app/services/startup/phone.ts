import { effect, inject, Injectable, Injector } from '@angular/core';
import { App } from '@capacitor/app';
import { SystemBars, SystemBarsStyle } from '@capacitor/core';
import { StatusBar, Style } from '@capacitor/status-bar';
import { Platform } from '@ionic/angular/platform';
import { auditTime, concatMap, map, merge } from 'rxjs';
import { isOutdated } from '#models/failures/problem';
import { ParkedForm } from '#services/book/parked-form';
import { Appearance } from '#services/settings/appearance';
import { Database } from '#services/storage/database';
import { Notices } from '#services/text/notices';
import { appEvents } from '#services/platform/app-events';
import { Trail } from '#services/platform/trail';

/** The store's code is large, so it waits until the first screen has settled. */
const STORE_DELAY_MS = 2000;
const COPY_DELAY_MS = 1500;
/** Above Ionic's own navigation (0), below its menus (99) and dialogs (100). */
const BACK_PRIORITY = 10;

/** All that the app does only on a phone. The web build never loads it. */
@Injectable({ providedIn: 'root' })
export class Phone {
  private readonly appearance = inject(Appearance);
  private readonly database = inject(Database);
  private readonly notices = inject(Notices);
  private readonly injector = inject(Injector);
  private readonly platform = inject(Platform);
  private readonly parkedForm = inject(ParkedForm);
  private readonly trail = inject(Trail);
  private hasWarned = false;

  start(): void {
    const pauses = appEvents('pause').pipe(map(() => 'pause' as const));
    const changes = this.database.changes$.pipe(auditTime(COPY_DELAY_MS));
    merge(changes, pauses)
      .pipe(concatMap((cause) => this.updateCopy(cause === 'pause')))
      .subscribe();

    // Ionic ignores further presses while a handler's promise is open, as it is under a dialog.
    this.platform.backButton.subscribeWithPriority(BACK_PRIORITY, () => {
      void (this.trail.isAtStart ? App.exitApp() : this.trail.back());
    });

    this.reopenParkedForm().catch(console.warn);
    setTimeout(() => void this.checkUnlock(), STORE_DELAY_MS);

    effect(() => void this.tintBars().catch(console.warn), { injector: this.injector });
  }

  private async updateCopy(isThorough: boolean): Promise<void> {
    try {
      const { SafetyCopy } = await import('#services/safety-copy/safety-copy');
      await this.injector.get(SafetyCopy).update(isThorough);
      this.hasWarned = false;
    } catch (error) {
      console.warn(error);
      // An import or restore that cuts an update short is followed by an update of its own.
      if (isOutdated(error) || this.hasWarned) return;
      this.hasWarned = true;
      this.notices.current.set({ key: 'safetyCopy.failed' });
    }
  }

  private async reopenParkedForm(): Promise<void> {
    const url = await this.parkedForm.recover();
    if (!url) return;
    await this.trail.onward(url);
    this.notices.current.set({ key: 'edit.resumed' });
    // The form has taken it by now, unless its book is gone.
    this.parkedForm.release();
  }

  private async checkUnlock(): Promise<void> {
    const { Purchases } = await import('#services/unlock/purchases');
    await this.injector.get(Purchases).check();
  }

  private async tintBars(): Promise<void> {
    const isDark = this.appearance.isDark();
    await SystemBars.setStyle({ style: isDark ? SystemBarsStyle.Dark : SystemBarsStyle.Light });
    await StatusBar.setStyle({ style: isDark ? Style.Dark : Style.Light });
    // For Android before 15. Elsewhere the page's own paper shows through the bar.
    await StatusBar.setBackgroundColor({ color: this.appearance.paper() });
  }
}
