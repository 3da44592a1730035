import { Problem } from '#models/failures/problem';
import { clip, tidyLine } from '#models/text/text';

export const COLLECTION_NAME_LIMIT = 60;

export interface Collection {
  id: string;
  name: string;
  sortIndex: number;
  createdAt: string;
}

export function nextSortIndex(all: readonly Collection[]): number {
  return all.reduce((next, { sortIndex }) => Math.max(next, sortIndex + 1), 0);
}

export function newCollection(name: string, sortIndex: number): Collection {
  return { id: crypto.randomUUID(), name, sortIndex, createdAt: new Date().toISOString() };
}

/** Equal for names that differ only in case. */
export function collectionNameKey(name: string): string {
  return name.toLowerCase();
}

/** Each name once, as it was first spelt. */
export function distinctNames(names: readonly string[]): string[] {
  const seen = new Set<string>();
  return names.filter((name) => seen.size < seen.add(collectionNameKey(name)).size);
}

export function collectionWithKey(
  all: readonly Collection[],
  nameKey: string,
): Collection | undefined {
  return all.find(({ name }) => collectionNameKey(name) === nameKey);
}

/** The name as it is stored. Throws if it is empty, too long or taken. */
export function checkCollectionName(input: string, isTaken: (nameKey: string) => boolean): string {
  const name = tidyLine(input);
  if (!name) throw new Problem('invalid.nameRequired');
  if ([...name].length > COLLECTION_NAME_LIMIT) {
    throw new Problem('invalid.tooLong', { limit: COLLECTION_NAME_LIMIT });
  }
  if (isTaken(collectionNameKey(name))) throw new Problem('invalid.nameTaken', { name });
  return name;
}

/** Collections that return. One whose name another has taken meanwhile becomes "Name (2)". */
export function withFreeNames(
  returning: readonly Collection[],
  all: readonly Collection[],
): Collection[] {
  const others = all.filter(({ id }) => !returning.some((one) => one.id === id));
  const taken = new Set(others.map(({ name }) => collectionNameKey(name)));
  return returning.map((collection) => {
    let { name } = collection;
    for (let number = 2; taken.has(collectionNameKey(name)); number++) {
      const suffix = ` (${number})`;
      name = clip(collection.name, COLLECTION_NAME_LIMIT - suffix.length) + suffix;
    }
    taken.add(collectionNameKey(name));
    return { ...collection, name };
  });
}
