import { Capacitor } from '@capacitor/core';
import { type Grant, type Store, StoreFailure } from '#models/unlock/store';

/** The sandbox build puts `open-store.sandbox.ts` in the place of this file. */
export async function openStore(grant: Grant): Promise<Store> {
  if (!Capacitor.isPluginAvailable('PurchasePlugin')) throw new StoreFailure('unavailable');
  const { PhoneStore } = await import('./phone-store');
  return new PhoneStore(grant);
}
