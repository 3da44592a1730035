import { computed, effect, Injectable } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { fromEvent, map } from 'rxjs';
import { remembered } from './remembered';

export type Theme = 'system' | 'light' | 'dark';

/** How the app looks on this device. No backup holds it. */
@Injectable({ providedIn: 'root' })
export class Appearance {
  private readonly systemDark = matchMedia('(prefers-color-scheme: dark)');
  private readonly isSystemDark = toSignal(
    fromEvent(this.systemDark, 'change').pipe(map(() => this.systemDark.matches)),
    { initialValue: this.systemDark.matches },
  );

  readonly theme = remembered<Theme>('theme', 'system', ['light', 'dark']);
  readonly portraitMenu = remembered('portrait-menu', 'open', ['folded']);
  readonly coverSize = remembered('cover-size', 'large', ['small']);
  readonly isDark = computed(() =>
    this.theme() === 'system' ? this.isSystemDark() : this.theme() === 'dark',
  );
  /** The theme's `--paper`, for the system's bars. */
  readonly paper = computed(() => (this.isDark() ? '#1d1813' : '#f6efe2'));

  constructor() {
    effect(() => {
      document.documentElement.dataset['theme'] = this.theme();
      for (const meta of document.querySelectorAll<HTMLMetaElement>('meta[name=theme-color]')) {
        meta.content = this.paper();
      }
    });
  }
}
