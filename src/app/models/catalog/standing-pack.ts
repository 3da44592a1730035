import type { Standing } from '#models/book/standing';

/** The standings of some of the books. */
export interface StandingPack {
  number: number;
  revision: number;
  /** When their texts, and with them the order, were last written. */
  textRevision: number;
  /** A JSON array for each book, so that one can be read or changed without parsing the others. */
  lines: string;
}

/** JSON has no line break of its own. */
const SEPARATOR = ',\n';

const valuesOf = (one: Standing): unknown[] => [
  one.id,
  one.revision,
  one.updatedAt,
  one.shelfLocation,
  one.owned,
  one.wishlist,
  one.status,
  one.collectionIds,
];

function toStanding(values: unknown[]): Standing {
  const [id, revision, updatedAt, shelfLocation, owned, wishlist, status, collectionIds] = values;
  return {
    id,
    revision,
    updatedAt,
    shelfLocation,
    owned,
    wishlist,
    status,
    collectionIds,
  } as Standing;
}

const toLine = (standing: Standing): string => JSON.stringify(valuesOf(standing));
const idIn = (line: string): string => line.slice(2, line.indexOf('"', 2));
const standingIn = (line: string): Standing => toStanding(JSON.parse(line) as unknown[]);

export function toStandingPack(number: number, revision: number, all: Standing[]): StandingPack {
  return { number, revision, textRevision: revision, lines: all.map(toLine).join(SEPARATOR) };
}

export function standingsIn(pack: StandingPack | undefined): Standing[] {
  return (JSON.parse(`[${pack?.lines ?? ''}]`) as unknown[][]).map(toStanding);
}

export function standingOf(id: string, pack: StandingPack | undefined): Standing | undefined {
  const line = pack?.lines.split(SEPARATOR).find((other) => idIn(other) === id);
  return line ? standingIn(line) : undefined;
}

export function withReplaced(
  pack: StandingPack,
  revision: number,
  ids: ReadonlySet<string>,
  next: (standing: Standing) => Standing,
): StandingPack {
  const lines = pack.lines
    .split(SEPARATOR)
    .map((line) => (ids.has(idIn(line)) ? toLine(next(standingIn(line))) : line));
  return { ...pack, revision, lines: lines.join(SEPARATOR) };
}
