import { computed, inject, Injectable, signal } from '@angular/core';
import { type Debt, debtId } from '#models/lookup/debt';
import { Catalog } from '#services/catalog/catalog';
import { DeviceRecords } from '#services/storage/device/device-records';

export const storedDebts = new DeviceRecords<Debt>('debt', debtId);

/** The covers and page counts that saved books wait for. They outlast the app. */
@Injectable({ providedIn: 'root' })
export class Debts {
  private readonly entries = inject(Catalog).unsorted;
  private readonly debts = signal<Debt[]>([]);

  readonly all = this.debts.asReadonly();
  readonly loaded = storedDebts.readAll().then((debts) => this.debts.set(debts), console.warn);
  /** Without those that have been deleted since. */
  readonly bookIds = computed(() => {
    const ids = new Set(this.all().map(({ bookId }) => bookId));
    const entries = ids.size > 0 ? (this.entries() ?? []) : [];
    return entries.filter(({ id }) => ids.has(id)).map(({ id }) => id);
  });

  /** On a full storage they hold for as long as the app is open. */
  async put(debts: readonly Debt[]): Promise<void> {
    await this.loaded;
    const ids = new Set(debts.map(debtId));
    this.debts.update((all) => [...all.filter((other) => !ids.has(debtId(other))), ...debts]);
    await storedDebts.write(debts).catch(console.warn);
  }

  async remove(debt: Debt): Promise<void> {
    this.debts.update((all) => all.filter((other) => other !== debt));
    await storedDebts.delete([debt]).catch(console.warn);
  }
}
