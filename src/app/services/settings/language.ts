import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { TranslateService } from '@ngx-translate/core';
import { firstValueFrom } from 'rxjs';
import { instantOf, isMonthOrYear } from '#models/book/reading-dates';
import { baseLanguage, matchUiLanguage } from '#models/settings/language';
import type { Message } from '#models/text/message';
import { Preferences } from './preferences';

@Injectable({ providedIn: 'root' })
export class Language {
  private readonly translate = inject(TranslateService);
  private readonly preferences = inject(Preferences);
  private readonly deviceTags = signal(navigator.languages);

  readonly current = computed(() => {
    const language = this.preferences.language();
    return language === 'system' ? matchUiLanguage(this.deviceTags()) : language;
  });
  /** With the device's region where it fits, so that en-GB gets British dates. */
  readonly locale = computed(
    () => this.deviceTags().find((tag) => baseLanguage(tag) === this.current()) ?? this.current(),
  );

  constructor() {
    addEventListener('languagechange', () => this.deviceTags.set(navigator.languages));
    effect(() => void this.apply());
  }

  /** Resolves once the texts of the current language have loaded. */
  async apply(): Promise<void> {
    const language = this.current();
    await firstValueFrom(this.translate.use(language), { defaultValue: null });
    if (language !== this.current()) return;
    document.documentElement.lang = language;
    document.title = this.text('app.name');
  }

  text(message: Message | string): string {
    const { key, params = {} } = typeof message === 'string' ? { key: message } : message;
    const values = Object.entries(params).map(
      ([name, value]) => [name, typeof value === 'object' ? this.text(value) : value] as const,
    );
    return this.translate.instant(key, Object.fromEntries(values)) as string;
  }

  /** Only the month or the year, if no more is known. */
  day(time: string): string {
    const date = new Date(instantOf(time));
    if (!isMonthOrYear(time)) return date.toLocaleDateString(this.locale(), { dateStyle: 'long' });
    const month = time.includes('-') ? 'long' : undefined;
    return date.toLocaleDateString(this.locale(), { year: 'numeric', month });
  }
}
