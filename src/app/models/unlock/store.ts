import type { UiLanguage } from '#models/settings/language';

export const UNLOCKING_OUTCOMES = ['bought', 'restored', 'alreadyOwned'] as const;
export const STORE_FAILURES = [
  'refused',
  'restoreFailed',
  'unreachable',
  'unanswered',
  'unavailable',
] as const;
export const STORE_OUTCOMES = [
  ...UNLOCKING_OUTCOMES,
  ...STORE_FAILURES,
  'cancelled',
  'pending',
  'nothingToRestore',
] as const;

export type StoreOutcome = (typeof STORE_OUTCOMES)[number];

/** Ends a request to the store early, with what the reader is told. */
export class StoreFailure extends Error {
  constructor(readonly outcome: (typeof STORE_FAILURES)[number]) {
    super(outcome);
  }
}

/** Stores the entitlement. A store finishes a purchase only after this has resolved. */
export type Grant = () => Promise<void>;

/** Each call ends in time, with a `StoreFailure` if need be, and grants any purchase it finds. */
export interface Store {
  /** Shown on the Unlock screen by a store that is not real. */
  readonly warning?: Record<UiLanguage, string>;
  /** As the store writes it, with its currency. */
  price(): Promise<string>;
  /** Never asks the reader anything. Null if the store's answer may be incomplete. */
  owned(productId: string): Promise<boolean | null>;
  buy(): Promise<StoreOutcome>;
  restore(): Promise<StoreOutcome>;
}
