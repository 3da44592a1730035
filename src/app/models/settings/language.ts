export const UI_LANGUAGES = ['de', 'en', 'fr', 'es'] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];

export function baseLanguage(tag: string): string {
  return tag.toLowerCase().split('-')[0] ?? '';
}

/** The first of the device's languages that the app speaks, else English. */
export function matchUiLanguage(deviceTags: readonly string[]): UiLanguage {
  for (const tag of deviceTags) {
    const match = UI_LANGUAGES.find((language) => language === baseLanguage(tag));
    if (match) return match;
  }
  return 'en';
}

/** Turns a two-letter or MARC code (`fre`, `ger`) into ISO 639-1, if it has such a code. */
export function toIso6391(code: string): string | null {
  const base = baseLanguage(code);
  if (/^[a-z]{2}$/.test(base)) return base;
  if (!/^[a-z]{3}$/.test(base)) return null;
  const { language } = new Intl.Locale(base);
  return language?.length === 2 ? language : null;
}

export function languageName(code: string, locale: string): string {
  return capitalised(new Intl.DisplayNames(locale, { type: 'language' }).of(code) ?? code);
}

/** Every ISO 639-1 language that the device can name, in alphabetical order. */
export function bookLanguages(locale: string): { code: string; name: string }[] {
  const names = new Intl.DisplayNames(locale, { type: 'language', fallback: 'none' });
  const letters = [...'abcdefghijklmnopqrstuvwxyz'];
  const collator = new Intl.Collator(locale);
  return letters
    .flatMap((first) => letters.map((second) => first + second))
    .map((code) => ({ code, name: capitalised(names.of(code) ?? '') }))
    .filter(({ code, name }) => name && new Intl.Locale(code).language === code)
    .sort((a, b) => collator.compare(a.name, b.name));
}

function capitalised(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}
