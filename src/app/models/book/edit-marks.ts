import type { Cover } from '#models/covers/cover';
import { fieldOf, type Fields, fingerprint, isTimed, partsOf } from './edit-stamps';

/** These differ between copies without any edit. */
const UNSTEADY_FIELDS = new Set(['collectionIds', 'mainCoverId', 'sortIndex']);

/**
 * One fingerprint of the whole record as it was before its first stamp. Copies differ in it only if
 * they were edited before there were stamps, and their merge then notes both.
 */
export function originsOf(record: object): string[] {
  const { edits = {} } = record as Fields;
  if (edits['origins']) return edits['origins'];
  const parts = partsOf(record);
  const prints = [...new Set([...parts.keys(), ...Object.keys(edits)])]
    .filter((name) => !UNSTEADY_FIELDS.has(fieldOf(name)))
    .map((name) => [name, edits[name]?.[0] ?? fingerprint(parts.get(name))])
    .filter(([, print]) => print !== fingerprint(null));
  return [fingerprint(prints.sort())];
}

/**
 * What a deletion notes of its record: the origins, and a mark for each edit and own photo. A copy
 * with another mark has a change that the deletion did not see. No mark tells any content.
 */
export function marksOf(record: object, covers: readonly Cover[] = []): string[] {
  const { edits = {} } = record as Fields;
  const stamps = Object.entries(edits)
    // Moving one collection moves the others.
    .filter(([name]) => name !== 'sortIndex')
    .flatMap(([name, list]) => list.filter(isTimed).map((stamp) => fieldOf(name) + stamp));
  const photoIds = covers.filter(({ kind }) => kind === 'user_photo').map(({ id }) => id);
  const changes = [...stamps, ...photoIds].map((change) => fingerprint(change).slice(1));
  return [...new Set([...originsOf(record), ...changes])].sort();
}
