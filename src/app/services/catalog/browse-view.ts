import { Injectable, signal } from '@angular/core';

export const BROWSE_KINDS = [
  'author',
  'series',
  'publisher',
  'language',
  'decade',
  'format',
] as const;
export type BrowseKind = (typeof BROWSE_KINDS)[number];

/** What Browse lists, and in which order. It lives in memory only. */
@Injectable({ providedIn: 'root' })
export class BrowseView {
  readonly kind = signal<BrowseKind>('author');
  readonly order = signal<'name' | 'count'>('name');
}
