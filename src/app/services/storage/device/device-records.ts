import type { Collection } from 'dexie';
import { deviceDb } from './device-db';

/** Many values of one kind in the device's database. A change writes only what it touches. */
export class DeviceRecords<T> {
  constructor(
    private readonly kind: string,
    private readonly idOf: (record: T) => string,
  ) {}

  readAll(): Promise<T[]> {
    return this.stored().toArray() as Promise<T[]>;
  }

  count(): Promise<number> {
    return this.stored().count();
  }

  async write(records: readonly T[]): Promise<void> {
    await deviceDb.values.bulkPut(records, this.keysOf(records));
  }

  delete(records: readonly T[]): Promise<void> {
    return deviceDb.values.bulkDelete(this.keysOf(records));
  }

  private keysOf(records: readonly T[]): string[] {
    return records.map((record) => `${this.kind}:${this.idOf(record)}`);
  }

  private stored(): Collection<unknown, string> {
    return deviceDb.values.where(':id').startsWith(`${this.kind}:`);
  }
}
