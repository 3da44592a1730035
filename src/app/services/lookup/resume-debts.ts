import type { Injector } from '@angular/core';
import { storedDebts } from './debts';
import { LateArrivals } from './late-arrivals';

/** For the start. Unless something is owed, no service and no worker is made. */
export async function resumeDebts(injector: Injector): Promise<void> {
  if ((await storedDebts.count()) > 0) await injector.get(LateArrivals).retry();
}
