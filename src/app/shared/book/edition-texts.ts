import { inject, Injectable } from '@angular/core';
import { Language } from '#services/settings/language';

@Injectable({ providedIn: 'root' })
export class EditionTexts {
  private readonly language = inject(Language);

  length(minutes: number): string {
    const parts = Object.entries({ hour: Math.floor(minutes / 60), minute: minutes % 60 });
    return parts
      .filter(([, count]) => count > 0)
      .map(([unit, count]) => count.toLocaleString(this.language.locale(), { style: 'unit', unit }))
      .join(' ');
  }

  year(year: number): string {
    if (year >= 0) return String(year);
    return this.language.text({ key: 'detail.beforeCommonEra', params: { year: String(-year) } });
  }
}
