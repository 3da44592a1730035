import { Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { DeviceValue } from '#services/storage/device/device-db';

interface Parked {
  url: string;
  hasChanges: boolean;
  /** Only the form knows what this holds. */
  content: unknown;
}

const stored = new DeviceValue<Parked>('parked-form');

/**
 * The book form while the reader is away at the Unlock screen, the camera or the photo picker. A
 * phone may end the app behind any of them, so there the form is stored too.
 */
@Injectable({ providedIn: 'root' })
export class ParkedForm {
  private parked?: Parked;

  get current(): Parked | undefined {
    return this.parked;
  }

  /** A form that cannot be stored is still there unless the app is ended, so this never fails. */
  async park(form: Parked): Promise<void> {
    this.parked = form;
    if (Capacitor.isNativePlatform()) await stored.write(form).catch(console.warn);
  }

  release(): void {
    if (this.parked) stored.delete().catch(console.warn);
    this.parked = undefined;
  }

  /** Gives the address of a form that was parked when the app ended. */
  async recover(): Promise<string | undefined> {
    this.parked = await stored.read();
    return this.parked?.url;
  }
}
