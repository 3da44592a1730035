import { computed, inject, Injectable, signal } from '@angular/core';
import { DEFAULT_SETTINGS, type Settings, type Sort } from '../models/settings';
import { Database } from './database';
import { LibraryState } from './library-state';

@Injectable({ providedIn: 'root' })
export class Preferences {
  private readonly database = inject(Database);
  private readonly state = inject(LibraryState);
  /** Changes show at once, while they are still being written. */
  private readonly unsaved = signal<Partial<Settings>[]>([]);

  readonly settings = computed(() =>
    this.unsaved().reduce<Settings>(
      (settings, change) => ({ ...settings, ...change }),
      this.state.head()?.settings ?? DEFAULT_SETTINGS,
    ),
  );
  readonly viewMode = computed(() => this.settings().viewMode);
  readonly sort = computed<Sort>(() => this.settings(), {
    equal: (a, b) => a.sortKey === b.sortKey && a.sortDir === b.sortDir,
  });

  async change(change: Partial<Settings>): Promise<void> {
    this.unsaved.update((changes) => [...changes, change]);
    try {
      await this.database.write((_, head) => Object.assign(head.settings, change));
      await this.state.refresh();
    } finally {
      this.unsaved.update((changes) => changes.filter((other) => other !== change));
    }
  }
}
