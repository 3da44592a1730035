import type { Filter } from '#models/catalog/filter';
import { languageName } from '#models/settings/language';
import type { Language } from '#services/settings/language';

/** The parts whose values come from the reader's books. */
export const NAMED_PARTS = [
  'format',
  'language',
  'decade',
  'author',
  'series',
  'publisher',
  'shelf',
] as const;
export type NamedPart = (typeof NAMED_PARTS)[number];

/** What a part of a filter is called. It is empty for one that is not set. */
export function partName(
  filter: Filter,
  part: NamedPart | 'status' | 'figure',
  language: Language,
): string {
  const value = filter[part];
  if (value === undefined) return '';
  if (typeof value === 'object') return value.name;
  const text = String(value);
  switch (part) {
    case 'status':
      return language.text(`status.${text}`);
    case 'format':
      return language.text(`formats.${text}`);
    case 'language':
      return languageName(text, language.locale());
    case 'decade':
      return language.text({ key: 'filter.decadeName', params: { decade: text } });
    default:
      return text || language.text('shelves.none');
  }
}
