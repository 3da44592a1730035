import { inject, Injectable } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { shareReplay } from 'rxjs';
import { type Badge, badgesOf } from '#models/achievements/badges';
import { Language } from '#services/settings/language';
import { countsOf } from '#services/storage/award-badges';
import { readList } from '#services/storage/row-reads';
import { Database } from '#services/storage/database';
import { watch } from '#services/storage/watch';
import { Toasts } from '#services/text/toasts';
import { Entitlements } from '#services/unlock/entitlements';

@Injectable({ providedIn: 'root' })
export class Achievements {
  private readonly entitlements = inject(Entitlements);
  private readonly language = inject(Language);
  private readonly toasts = inject(Toasts);
  private readonly badges$ = watch(inject(Database), async (db) =>
    badgesOf(await countsOf(db), await readList(db, 'badges')),
  ).pipe(shareReplay(1));
  private readonly seen = new Set<string>();

  readonly badges = toSignal(this.badges$, { initialValue: [] });

  /** From now on, tells a reader with the unlock of each badge earned since the app started. */
  announceNewBadges(): void {
    this.badges$.subscribe((badges) => {
      const fresh = badges.filter(
        ({ id, earnedAt }) =>
          Date.parse(earnedAt ?? '') >= performance.timeOrigin && !this.seen.has(id),
      );
      for (const { id } of fresh) this.seen.add(id);
      if (fresh.length > 0) void this.announce(fresh);
    });
  }

  private async announce(badges: Badge[]): Promise<void> {
    if (!(await this.entitlements.read())?.active) return;
    const names = badges.map(({ id }) => this.language.text(`achievements.name.${id}`)).join(', ');
    const params = { names, count: badges.length };
    await this.toasts.show({ key: 'achievements.earned', params });
  }
}
