import { computed, effect, Injectable, signal, type WritableSignal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { fromEvent, map } from 'rxjs';

const THEMES = ['system', 'light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

/** In `localStorage`, since the first screen cannot wait for a database to choose its colours. */
function remembered<T extends string>(
  key: string,
  choices: readonly [T, ...T[]],
): WritableSignal<T> {
  const [usual] = choices;
  const choice = signal(choices.find((one) => one === localStorage.getItem(key)) ?? usual);
  effect(() => {
    if (choice() === usual) localStorage.removeItem(key);
    else localStorage.setItem(key, choice());
  });
  return choice;
}

/** How the app looks on this device. No backup holds it. */
@Injectable({ providedIn: 'root' })
export class Appearance {
  private readonly systemDark = matchMedia('(prefers-color-scheme: dark)');
  private readonly isSystemDark = toSignal(
    fromEvent(this.systemDark, 'change').pipe(map(() => this.systemDark.matches)),
    { initialValue: this.systemDark.matches },
  );

  readonly theme = remembered<Theme>('theme', THEMES);
  readonly portraitMenu = remembered('portrait-menu', ['open', 'folded']);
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
