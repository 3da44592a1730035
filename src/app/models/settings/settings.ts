import { UI_LANGUAGES } from './language';

export const LANGUAGE_CHOICES = ['system', ...UI_LANGUAGES] as const;
export const VIEW_MODES = ['grid', 'list'] as const;
export const SORT_KEYS = [
  'title',
  'author',
  'added',
  'year',
  'rating',
  'finished',
  'length',
] as const;
export const SORT_DIRECTIONS = ['asc', 'desc'] as const;

export type ViewMode = (typeof VIEW_MODES)[number];
export type SortKey = (typeof SORT_KEYS)[number];

export interface Sort {
  sortKey: SortKey;
  sortDir: (typeof SORT_DIRECTIONS)[number];
}

export interface Settings extends Sort {
  language: (typeof LANGUAGE_CHOICES)[number];
  viewMode: ViewMode;
}

export const SETTING_CHOICES = {
  language: LANGUAGE_CHOICES,
  viewMode: VIEW_MODES,
  sortKey: SORT_KEYS,
  sortDir: SORT_DIRECTIONS,
} satisfies { [Name in keyof Settings]: readonly Settings[Name][] };

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  viewMode: 'grid',
  sortKey: 'title',
  sortDir: 'asc',
};
