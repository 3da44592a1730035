import type { Retrieval } from '#models/lookup/libraries/national-libraries';
import type { Language } from '#services/settings/language';

export function creditLine({ source, time }: Retrieval, language: Language): string {
  return language.text({ key: 'lookup.retrieved', params: { source, day: language.day(time) } });
}
