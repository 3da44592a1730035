export type Value = string | number | null | undefined;

/** A slot is a position in the index's list of entries. */
export interface Order {
  valueBySlot: Value[];
  /** Settles ties before the title does. */
  tieBySlot?: Value[];
  slots: number[];
  /** The same, descending. It is made when it is first needed after a change. */
  turned?: number[];
}

export function compareValues(a: Value, b: Value): number {
  if (a === b) return 0;
  if (a == null || b == null) return a == null ? 1 : -1;
  return a < b ? -1 : 1;
}

export function compareSlots({ valueBySlot, tieBySlot }: Order, a: number, b: number): number {
  const sign = compareValues(valueBySlot[a], valueBySlot[b]);
  return sign || !tieBySlot ? sign : compareValues(tieBySlot[a], tieBySlot[b]);
}

/** Turns an ascending order round, except that ties keep their order and blanks stay last. */
export function descending({ valueBySlot, slots }: Order): number[] {
  const valueAt = (position: number): Value => valueBySlot[slots[position] as number];
  const turned = slots.slice();
  let end = slots.length;
  while (end > 0 && valueAt(end - 1) === null) end--;
  for (let start = end - 1, next = 0; start >= 0; start--) {
    if (start > 0 && valueAt(start - 1) === valueAt(start)) continue;
    for (let tie = start; tie < end; tie++) turned[next++] = slots[tie] as number;
    end = start;
  }
  return turned;
}

/** Where the items from `start` on stop passing. None may pass after one that fails. */
export function endOfRun<Item>(
  items: readonly Item[],
  start: number,
  passes: (item: Item) => boolean,
): number {
  let [low, high] = [start, items.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    [low, high] = passes(items[middle] as Item) ? [middle + 1, high] : [low, middle];
  }
  return low;
}
