import { inject } from '@angular/core';
import { type CanActivateFn, Router } from '@angular/router';
import { Entitlements } from '#services/unlock/entitlements';

/** The Unlock screen, which leads on to `next` after a purchase. */
export function unlockUrl(next: string): string {
  return `/unlock?next=${encodeURIComponent(next)}`;
}

export const unlocked: CanActivateFn = async (_, { url }) => {
  const toUnlock = inject(Router).parseUrl(unlockUrl(url));
  return (await inject(Entitlements).read())?.active || toUnlock;
};
