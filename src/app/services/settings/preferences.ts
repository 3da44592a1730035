import { computed, inject, Injectable } from '@angular/core';
import { DEFAULT_SETTINGS, type Settings, type Sort } from '#models/settings/settings';
import { Database } from '#services/storage/database';
import { LibrarySummary } from '#services/storage/library-summary';
import { Optimistic } from '#services/storage/optimistic';

@Injectable({ providedIn: 'root' })
export class Preferences {
  private readonly database = inject(Database);
  private readonly summary = inject(LibrarySummary);
  private readonly stored = computed(() => this.summary.info()?.settings ?? DEFAULT_SETTINGS);
  private readonly shown = new Optimistic(this.stored);

  /** For the controls. The rest follows the stored settings, so what takes effect also lasts. */
  readonly chosen = this.shown.value;
  readonly language = computed(() => this.stored().language);
  readonly viewMode = computed(() => this.stored().viewMode);
  readonly sort = computed<Sort>(() => this.stored(), {
    equal: (a, b) => a.sortKey === b.sortKey && a.sortDir === b.sortDir,
  });

  change(change: Partial<Settings>): Promise<void> {
    return this.shown.change(
      (settings) => ({ ...settings, ...change }),
      this.database
        .write((_, info) => Object.assign(info.settings, change))
        .then(() => this.summary.upToDate()),
    );
  }
}
