import type { BookRecord } from '#models/book/book';
import { type Cover, COVER_LIMITS } from '#models/covers/cover';

interface MergedCovers {
  covers: Cover[];
  mainCoverId: string | null;
  /** Of the other side's. A cover of this library never makes room for one. */
  leftOut: number;
}

/** An own photo ranks above a fetched cover, and a newer one above an older. */
function rankOf({ kind, addedAt, id }: Cover): string {
  return `${Number(kind === 'user_photo')} ${new Date(addedAt).toISOString()} ${id}`;
}

function highestFirst<T>(items: T[], keyOf: (item: T) => string): T[] {
  return items.toSorted((a, b) => (keyOf(a) < keyOf(b) ? 1 : -1));
}

/** The covers of all copies, this library's first. The main one is the one that was chosen last. */
export function mergeCovers(
  copies: BookRecord[],
  isDeleted: (id: string) => boolean,
): MergedCovers {
  const all = new Map<string, Cover>();
  for (const cover of copies.flatMap(({ covers }) => highestFirst(covers, rankOf))) {
    if (!isDeleted(cover.id) && !all.has(cover.id)) all.set(cover.id, cover);
  }
  const covers = [...all.values()]
    .slice(0, COVER_LIMITS.perBook)
    .sort((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt) || (a.id < b.id ? -1 : 1));
  const candidates = copies.flatMap(({ book }) => {
    const cover = covers.find(({ id }) => id === book.mainCoverId);
    const chosenAt = book.edits?.['mainCoverId']?.at(-1) ?? '#';
    return cover ? { cover, key: `${chosenAt} ${rankOf(cover)}` } : [];
  });
  const main = highestFirst(candidates, ({ key }) => key)[0]?.cover ?? covers[0];
  return { covers, mainCoverId: main?.id ?? null, leftOut: all.size - covers.length };
}
