import type { Injector } from '@angular/core';
import { Achievements } from '#services/achievements/achievements';
import { RecentlyDeleted } from '#services/deleted/recently-deleted';
import { storedDebts } from '#services/lookup/debts';
import { LateArrivals } from '#services/lookup/late-arrivals';
import { deleteUnusedLibraries } from '#services/storage/registry';

/** Unless something is owed, no service and no worker is made. */
async function resumeDebts(injector: Injector): Promise<void> {
  if ((await storedDebts.count()) > 0) await injector.get(LateArrivals).retry();
}

/** What each start does once its first screen has settled. None of it waits for another. */
export function doChores(injector: Injector): void {
  document.querySelector('link[rel=manifest]')?.setAttribute('href', 'manifest.webmanifest');
  navigator.storage?.persist().catch(console.warn);
  deleteUnusedLibraries().catch(console.warn);
  injector.get(RecentlyDeleted).expire().catch(console.warn);
  resumeDebts(injector).catch(console.warn);
  injector.get(Achievements).announceNewBadges();
}
