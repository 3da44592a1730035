import { inject, Injectable } from '@angular/core';
import { NavigationEnd, Router } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';

const BACK = 'back';

class Step {
  constructor(
    readonly url: string,
    /** What to do when the reader goes back from it. */
    readonly onBack?: () => void,
  ) {}
}

/** The screens that led to this one. Every way back follows it, Android's button included. */
@Injectable({ providedIn: 'root' })
export class Trail {
  private readonly navigation = inject(NavController);
  private steps: Step[] = [];

  constructor() {
    const router = inject(Router);
    router.events.subscribe((event) => {
      if (!(event instanceof NavigationEnd)) return;
      const { extras, trigger } = router.currentNavigation() ?? {};
      const { info, replaceUrl } = extras ?? {};
      if (info instanceof Step) this.steps.push(info);
      else
        this.arrive(event.urlAfterRedirects, info === BACK || trigger === 'popstate', replaceUrl);
    });
  }

  get isAtStart(): boolean {
    return this.steps.map(({ url }) => url).join() === '/library';
  }

  /** `fallback` is for a screen that the app was opened on. */
  back(fallback = '/library'): Promise<boolean> {
    const from = this.steps.at(-2)?.url;
    return this.navigation.navigateBack(from ?? fallback, { replaceUrl: true, info: BACK });
  }

  /** A screen already on the trail counts as a return to it, unless it is opened this way. */
  onward(url: string, onBack?: () => void): Promise<boolean> {
    return this.navigation.navigateForward(url, { info: new Step(url, onBack) });
  }

  /** For a screen whose job is done, so that the way back passes it by. */
  forget(url: string): void {
    this.steps = this.steps.filter((step) => step.url !== url);
  }

  private arrive(url: string, isBack: boolean, isReplacing = false): void {
    const known = this.steps.findLastIndex((step) => step.url === url);
    if (known >= 0) {
      const left = this.steps.splice(known + 1);
      if (isBack) for (const step of left.reverse()) step.onBack?.();
    } else {
      if (isReplacing) this.steps.pop();
      this.steps.push(new Step(url));
    }
  }
}
