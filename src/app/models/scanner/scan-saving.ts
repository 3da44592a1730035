import { isSamePlacement, NOWHERE } from '#models/lookup/placement';
import { isKnown, isReady, type ScanRow } from './scan-row';

/**
 * A row keeps what it was scanned under. But a reader may scan first and name the shelf afterwards,
 * so a list that was scanned under nothing at all goes where the fields say.
 */
export function isUnplaced(rows: readonly ScanRow[]): boolean {
  return rows.every((row) => isKnown(row) || isSamePlacement(row.placement, NOWHERE));
}

interface SavePlan {
  /** In the order in which they were scanned. */
  fresh: ScanRow[];
  boughtByWish: Map<string, ScanRow>;
}

/** A wish is fulfilled once. A second book that was bought for it is a new one. */
export function planSave(rows: readonly ScanRow[]): SavePlan {
  const plan: SavePlan = { fresh: [], boughtByWish: new Map() };
  for (const row of rows.filter(isReady).reverse()) {
    const wishId = row.answer === 'bought' ? row.wish?.id : undefined;
    if (wishId && !plan.boughtByWish.has(wishId)) plan.boughtByWish.set(wishId, row);
    else if (row.editions.length > 0) plan.fresh.push(row);
  }
  return plan;
}
