import { computed, inject, Injectable, signal } from '@angular/core';
import { likelyCurrency } from '#models/loans/price';
import { Language } from '#services/settings/language';
import { DeviceValue } from '#services/storage/device/device-db';

/** The currency in which the reader last entered a price on this device. */
@Injectable({ providedIn: 'root' })
export class LastCurrency {
  private readonly locale = inject(Language).locale;
  private readonly stored = new DeviceValue<string>('last-currency');
  private readonly used = signal<string | undefined>(undefined);

  readonly code = computed(() => this.used() ?? likelyCurrency(this.locale()));

  constructor() {
    this.stored.read().then((code) => this.used.update((newer) => newer ?? code), console.warn);
  }

  remember(code: string): void {
    if (code === this.used()) return;
    this.used.set(code);
    this.stored.write(code).catch(console.warn);
  }
}
