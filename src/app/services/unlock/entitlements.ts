import { computed, Injectable, signal } from '@angular/core';
import type { Entitlement } from '#models/unlock/entitlement';
import { DeviceValue } from '#services/storage/device/device-db';

const stored = new DeviceValue<Entitlement>('entitlement');

/** What the store last said, kept on this device. It knows nothing of the store itself. */
@Injectable({ providedIn: 'root' })
export class Entitlements {
  private readonly known = signal<Entitlement | undefined>(undefined);

  readonly isUnlocked = computed(() => this.known()?.active ?? false);

  constructor() {
    void this.read();
  }

  /** A read that fails leaves the last value standing. */
  async read(): Promise<Entitlement | undefined> {
    await stored.read().then((entitlement) => this.known.set(entitlement), console.warn);
    return this.known();
  }

  async write(entitlement: Entitlement): Promise<void> {
    await stored.write(entitlement);
    this.known.set(entitlement);
  }
}
