import { inject, Injectable } from '@angular/core';
import { NavigationEnd, Router } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';

const ONWARD = 'onward';

/** The screens that led to this one. Every way back follows it, Android's button included. */
@Injectable({ providedIn: 'root' })
export class Trail {
  private readonly navigation = inject(NavController);
  private urls: string[] = [];

  constructor() {
    const router = inject(Router);
    router.events.subscribe((event) => {
      if (!(event instanceof NavigationEnd)) return;
      const { info, replaceUrl } = router.currentNavigation()?.extras ?? {};
      const known = info === ONWARD ? -1 : this.urls.lastIndexOf(event.urlAfterRedirects);
      const kept = known >= 0 ? known : replaceUrl ? -1 : undefined;
      this.urls = [...this.urls.slice(0, kept), event.urlAfterRedirects];
    });
  }

  get isAtStart(): boolean {
    return this.urls.join() === '/library';
  }

  /** `fallback` is for a screen that the app was opened on. */
  back(fallback = '/library'): Promise<boolean> {
    const from = this.urls.at(-2);
    return this.navigation.navigateBack(from ?? fallback, { replaceUrl: true });
  }

  /** A screen already on the trail counts as a return to it, unless it is opened this way. */
  onward(url: string): Promise<boolean> {
    return this.navigation.navigateForward(url, { info: ONWARD });
  }

  /** For a screen whose job is done, so that the way back passes it by. */
  forget(url: string): void {
    this.urls = this.urls.filter((other) => other !== url);
  }
}
