import { localDay } from '#models/book/reading-dates';

/** The one non-consumable product, under the same id in both stores. */
export const PRODUCT_ID = 'unlock';

export interface Entitlement {
  productId: string;
  active: boolean;
  /** When the store last confirmed the purchase. */
  verifiedAt: string;
  /** When the store first answered without it, since then. */
  missedAt: string | null;
}

export function confirmed(now: string): Entitlement {
  return { productId: PRODUCT_ID, active: true, verifiedAt: now, missedAt: null };
}

/**
 * After a reachable store has answered without the purchase. That is the only sign of a refund,
 * but a failed query looks the same, so it takes such answers on two different days.
 */
export function missed(entitlement: Entitlement, now: string): Entitlement {
  const missedAt = entitlement.missedAt ?? now;
  const active = entitlement.active && localDay(missedAt) === localDay(now);
  return { ...entitlement, active, missedAt };
}
