import { inject, Injectable, signal } from '@angular/core';
import { describeFailure } from '#models/failures/problem';
import type { Report } from '#models/text/message';
import { confirmed, missed, PRODUCT_ID } from '#models/unlock/entitlement';
import {
  type Store,
  STORE_FAILURES,
  StoreFailure,
  type StoreOutcome,
  UNLOCKING_OUTCOMES,
} from '#models/unlock/store';
import { Notices } from '#services/text/notices';
import { Entitlements } from './entitlements';
import { openStore } from './open-store';

export interface Offer {
  price: string;
  warning: Store['warning'];
}

function isAmong(outcomes: readonly StoreOutcome[], outcome: StoreOutcome): boolean {
  return outcomes.includes(outcome);
}

function answerTo(outcome: StoreOutcome): Report {
  return { message: { key: `store.${outcome}` }, isFailure: isAmong(STORE_FAILURES, outcome) };
}

/** Buys, restores and checks the unlock, and keeps the entitlement in step with the store. */
@Injectable({ providedIn: 'root' })
export class Purchases {
  private readonly entitlements = inject(Entitlements);
  private readonly notices = inject(Notices);
  private opening?: Promise<Store>;

  /** Whether a purchase or restore is under way. It outlasts the screen that began it. */
  readonly isAsking = signal(false);

  /** Null if the store has none to give. Buy then says why. */
  async offer(): Promise<Offer | null> {
    try {
      const store = await this.store();
      return { price: await store.price(), warning: store.warning };
    } catch {
      return null;
    }
  }

  /** A store that cannot be reached changes nothing. */
  async check(): Promise<void> {
    try {
      const store = await this.store();
      if ((await store.owned(PRODUCT_ID)) === false) await this.noteAbsence();
    } catch (error) {
      if (!(error instanceof StoreFailure)) console.warn(error);
    }
  }

  /** Gives null once the app is unlocked, which a notice tells on whatever screen comes next. */
  async ask(request: 'buy' | 'restore'): Promise<Report | null> {
    this.isAsking.set(true);
    try {
      const outcome = await (await this.store())[request]();
      if (outcome === 'nothingToRestore') await this.noteAbsence();
      if (!isAmong(UNLOCKING_OUTCOMES, outcome)) return answerTo(outcome);
      this.notices.current.set(answerTo(outcome).message);
      return null;
    } catch (error) {
      if (error instanceof StoreFailure) return answerTo(error.outcome);
      return { message: describeFailure(error), isFailure: true };
    } finally {
      this.isAsking.set(false);
    }
  }

  private store(): Promise<Store> {
    return (this.opening ??= openStore(() => this.grant()));
  }

  private async grant(): Promise<void> {
    const isNews = !this.isAsking() && !(await this.entitlements.read())?.active;
    await this.entitlements.write(confirmed(new Date().toISOString()));
    if (isNews) this.notices.current.set({ key: 'unlock.confirmed' });
  }

  private async noteAbsence(): Promise<void> {
    // Offline, a store may answer from an empty cache.
    if (!navigator.onLine) throw new StoreFailure('unreachable');
    const entitlement = await this.entitlements.read();
    if (!entitlement?.active) return;
    await this.entitlements.write(missed(entitlement, new Date().toISOString()));
    if (!this.entitlements.isUnlocked()) this.notices.current.set({ key: 'unlock.withdrawn' });
  }
}
