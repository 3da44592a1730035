import { isBlank, isSame } from '#models/book/book-change';
import { fingerprint, hasHeld, isTimed, joinedStamps, stampsAfter } from '#models/book/edit-stamps';

/** One field, or one item of a list, as one copy holds it. */
export interface Version {
  value: unknown;
  stamps: readonly string[];
}

export type Versions = [here: Version, there: Version];

function isBare(stamp: string): boolean {
  return !stamp.includes('#');
}

/** The edit that gave the value. There is none for a value that was never edited, or is damaged. */
export function editOf({ value, stamps }: Version): string | undefined {
  const newest = stamps.at(-1);
  if (!newest || !isTimed(newest)) return undefined;
  return isBare(newest) || hasHeld([newest], value) ? newest : undefined;
}

function supersedes(one: Version, other: Version): boolean {
  const [edit, otherEdit] = [editOf(one), editOf(other)];
  if (otherEdit) return edit !== undefined && edit > otherEdit && one.stamps.includes(otherEdit);
  // Absence never deletes.
  if (other.value === undefined) return true;
  return edit !== undefined && (hasHeld(one.stamps, other.value) || one.stamps.some(isBare));
}

/** The version that has seen the other. There is none in a conflict. */
export function winnerOf([here, there]: Versions): Version | undefined {
  if (isSame(here.value, there.value) || supersedes(here, there)) return here;
  return supersedes(there, here) ? there : undefined;
}

/** Whether each side's value comes from a stamped edit. */
export function areExplained(versions: Versions): boolean {
  return versions.every(editOf);
}

/**
 * The side whose edit is later, or else whose record is. A tie goes by the values, so that both
 * devices choose alike.
 */
export function laterSide(parts: Versions[], updatedAt: [number, number]): 'left' | 'right' {
  const isStamped = parts.every(areExplained);
  const [left, right] = ([0, 1] as const).map((side) => {
    const versions = parts.map((pair) => pair[side]);
    const values = versions.map(({ value }) => value);
    const time = isStamped ? versions.map(editOf).sort().at(-1) : updatedAt[side];
    return [time ?? 0, Number(!values.every(isBlank)), JSON.stringify(values)];
  }) as [(string | number)[], (string | number)[]];
  const at = left.findIndex((key, index) => key !== right[index]);
  return (left[at] ?? 0) >= (right[at] ?? 0) ? 'left' : 'right';
}

export function joined([here, there]: Versions, value: unknown): Version {
  return { value, stamps: joinedStamps(here.stamps, there.stamps) };
}

/** The end of a conflict. Its stamps have seen both sides, so it is never asked again. */
export function settled(versions: Versions, value: unknown, now: number): Version {
  const version = joined(versions, value);
  const values = versions.map((one) => one.value);
  if (isSame(values[0], values[1])) return version;
  if (!editOf(version)) return { value, stamps: stampsAfter(version.stamps, values, value, now) };
  const unseen = values.filter((one) => !hasHeld(version.stamps, one));
  return { value, stamps: joinedStamps(version.stamps, unseen.map(fingerprint)) };
}
