import { memoized } from '#models/text/memoized';
import { fold } from '#models/text/text';
import { keyOf } from '../cells/keys';
import { SCALE_IN_NAME } from '../cells/ratings';
import { COMPANIONS, NAMES, type Role, ROLES, withRole } from './roles';

interface KnownName {
  role: Role;
  key: string;
  words: string[];
  /** Of a role's columns, the one with the lowest rank comes first. */
  rank: number;
}

const LONGEST_NAME = 60;

/** "FechaPrimeraPublicacion" has three. */
function wordsOf(name: string): string[] {
  return fold(name.replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{L})(?=\d)|['’`°º]/gu, ' ')).split(' ');
}

const FILLERS = wordsOf(
  's the of my book der des mein meine buch d de du l la le ma mon mes livre del el mi libro',
);
const LINKS = ['d', 'de', 'of'];
const companions = new Map(ROLES.map((role) => [role, wordsOf(COMPANIONS[role] ?? '')]));
const KNOWN: KnownName[] = ROLES.flatMap((role) =>
  NAMES[role].split(',').map((name) => ({ role, key: keyOf(name), words: wordsOf(name) })),
).map((name, rank) => ({ ...name, rank }));

/** Every word must be accounted for: "Average Rating" and "Original Title" are something else. */
function byWords(name: string): KnownName | undefined {
  const words = wordsOf(name);
  const isPresent = (known: string): boolean =>
    words.includes(known) || words.includes(`${known}s`) || LINKS.includes(known);
  const known = KNOWN.find(({ role, words: needed }) => {
    if (!needed.every(isPresent)) return false;
    const allowed = [...needed, ...FILLERS, ...(companions.get(role) ?? [])];
    return words.every((word) => allowed.some((other) => word === other || word === `${other}s`));
  });
  return known && { ...known, rank: known.rank + KNOWN.length };
}

/** A column's name may end in a remark or a scale: "Rating (1–5)", "Note /20". */
export function bareName(name: string): string {
  return name.replace(/[([].*/s, '').replace(SCALE_IN_NAME, '');
}

const knownAs = memoized((name): KnownName | null => {
  const byKey = (text: string): KnownName | undefined =>
    KNOWN.find(({ key }) => key === keyOf(text));
  if (name.length > LONGEST_NAME) return null;
  return byKey(name) ?? byWords(name) ?? byKey(bareName(name)) ?? byWords(bareName(name)) ?? null;
});

export function rankOf(name: string): number {
  return knownAs(name)?.rank ?? 2 * KNOWN.length;
}

/** What the names alone say. `exceptions` are by the key of a name. */
export function rolesOf(
  header: readonly string[],
  exceptions?: Record<string, Role | null>,
): (Role | null)[] {
  const named = header.flatMap((name, column) => {
    const isException = exceptions && Object.hasOwn(exceptions, keyOf(name));
    const role = isException ? exceptions[keyOf(name)] : knownAs(name)?.role;
    return role ? { column, role, rank: isException ? -1 : rankOf(name) } : [];
  });
  const roles = named
    .sort((a, b) => b.rank - a.rank || b.column - a.column)
    .reduce<(Role | null)[]>(
      (others, { column, role }) => withRole(others, column, role),
      header.map(() => null),
    );
  const bare = header.findIndex(
    (name) => name.length < 9 && /^(?:name|nom|nombre)$/.test(keyOf(name)),
  );
  return bare < 0 || roles[bare] ? roles : roles.with(bare, roleOfBareName(header, roles));
}

/** "Name" is whichever name the other columns lack. */
function roleOfBareName(header: readonly string[], roles: (Role | null)[]): Role | null {
  if (roles.includes('givenName')) return 'authors';
  if (!roles.includes('title')) return roles.includes('authors') ? 'title' : null;
  if (header.some((name) => keyOf(name).startsWith('apellido'))) return 'givenName';
  return roles.includes('authors') ? null : 'authors';
}
