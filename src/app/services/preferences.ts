import { computed, inject, Injectable } from '@angular/core';
import { DEFAULT_SETTINGS, type Settings, type Sort } from '../models/settings';
import { Database } from './database';
import { LibraryState } from './library-state';
import { Optimistic } from './optimistic';

@Injectable({ providedIn: 'root' })
export class Preferences {
  private readonly database = inject(Database);
  private readonly state = inject(LibraryState);
  private readonly shown = new Optimistic(
    computed(() => this.state.head()?.settings ?? DEFAULT_SETTINGS),
  );

  readonly settings = this.shown.value;
  readonly viewMode = computed(() => this.settings().viewMode);
  readonly sort = computed<Sort>(() => this.settings(), {
    equal: (a, b) => a.sortKey === b.sortKey && a.sortDir === b.sortDir,
  });

  change(change: Partial<Settings>): Promise<void> {
    return this.shown.change(
      (settings) => ({ ...settings, ...change }),
      this.database
        .write((_, head) => Object.assign(head.settings, change))
        .then(() => this.state.refresh()),
    );
  }
}
