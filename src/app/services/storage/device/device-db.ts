import type { Dexie, Table } from 'dexie';
import { newConnection } from '../connection';

interface CacheRow {
  key: string;
  fetchedAt: number;
  payload: unknown;
}

/** What belongs to the device and not the library. No backup holds it, and no import changes it. */
export const deviceDb = newConnection('book-library-device') as Dexie & {
  values: Table<unknown, string>;
  cache: Table<CacheRow, string>;
};

deviceDb.version(1).stores({ values: '', cache: 'key, fetchedAt' });

/** One named value in the device's database. */
export class DeviceValue<T> {
  constructor(private readonly key: string) {}

  read(): Promise<T | undefined> {
    return deviceDb.values.get(this.key) as Promise<T | undefined>;
  }

  async write(value: T): Promise<void> {
    await deviceDb.values.put(value, this.key);
  }

  delete(): Promise<void> {
    return deviceDb.values.delete(this.key);
  }
}
