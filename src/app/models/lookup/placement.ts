import type { Filter } from '#models/catalog/filter';

/** Where new books go. */
export interface Placement {
  shelfLocation: string | null;
  collectionIds: string[];
}

/** The shelf and the collection that the reader is looking at. */
export function placementIn({ shelf, collectionId }: Filter): Placement {
  return { shelfLocation: shelf || null, collectionIds: collectionId ? [collectionId] : [] };
}

export const NOWHERE: Placement = { shelfLocation: null, collectionIds: [] };

export function isSamePlacement(a: Placement, b: Placement): boolean {
  return (
    a.shelfLocation === b.shelfLocation &&
    a.collectionIds.length === b.collectionIds.length &&
    a.collectionIds.every((id) => b.collectionIds.includes(id))
  );
}
