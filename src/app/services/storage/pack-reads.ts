import type { Table } from 'dexie';
import type { Standing } from '#models/book/standing';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { entriesIn, packOf, type TextPack } from '#models/catalog/pack';
import { standingOf, type StandingPack, standingsIn } from '#models/catalog/standing-pack';
import type { LibraryDb } from './tables';

/** Where most packs of a range are wanted, one request is quicker than one each. */
export async function readPacks<Pack extends { number: number }>(
  table: Table<Pack, number>,
  numbers: number[],
): Promise<Pack[]> {
  const [first, last] = [Math.min(...numbers), Math.max(...numbers)];
  const isDense = numbers.length > 1 && last - first < 2 * numbers.length;
  const packs = await (isDense
    ? table.where(':id').between(first, last, true, true).toArray()
    : table.bulkGet(numbers));
  return packs.filter((pack): pack is Pack => pack !== undefined && numbers.includes(pack.number));
}

/** Each pack comes with its texts, if those were written after that revision. */
export async function readPacksSince(
  db: LibraryDb,
  numbers: number[],
  revision: number,
): Promise<[StandingPack, TextPack | undefined][]> {
  const packs = await readPacks(db.standings, numbers);
  const rewritten = packs.filter(({ textRevision }) => textRevision > revision);
  const texts = await readPacks(
    db.packs,
    rewritten.map(({ number }) => number),
  );
  return packs.map((pack) => [pack, texts.find(({ number }) => number === pack.number)]);
}

/** The entries of each of these packs that exists. */
export async function readEntries(
  db: LibraryDb,
  numbers: number[],
): Promise<Map<number, CatalogEntry[]>> {
  const packs = await readPacksSince(db, numbers, -1);
  return new Map(packs.map(([pack, texts]) => [pack.number, entriesIn(pack, texts)]));
}

export async function readStanding(db: LibraryDb, id: string): Promise<Standing | undefined> {
  return standingOf(id, await db.standings.get(packOf(id)));
}

export async function readAllStandings(db: LibraryDb): Promise<Map<string, Standing>> {
  const standings = (await db.standings.toArray()).flatMap(standingsIn);
  return new Map(standings.map((standing) => [standing.id, standing]));
}
