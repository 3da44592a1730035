import { formatOfBinding } from '#models/book/words/binding';
import { fold } from '#models/text/text';
import { keyOf } from '../cells/keys';
import { readMinutes, unitInName } from '../cells/lengths';
import { isAverage, parseRating, scaleInName } from '../cells/ratings';
import { kindOfItem, readYesOrNo, statusWord } from '../cells/words';
import { bareName } from './column-names';
import type { Role } from './roles';

type Roles = readonly (Role | null)[];

export interface Contents {
  header: readonly string[];
  /** One text for each row. It is empty where the cell says nothing. */
  textsOf: (column: number) => string[];
}

/** Names that can mean two things. The second counts if most cells fit it. */
const OTHER_MEANINGS: { name: RegExp; role: Role; fits: (text: string) => unknown }[] = [
  { name: /^(?:read|gelesen|lu|leido)$/, role: 'finishedAt', fits: (text) => /\d\d/.test(text) },
  { name: /^not[ea]s?$/, role: 'rating', fits: (text) => (parseRating(text)?.value ?? NaN) <= 100 },
  { name: /^(?:book)?shelf$/, role: 'status', fits: statusWord },
];
/** Other readers' shelves with their votes: "Fantasy|103;Magic|14". */
const VOTES = /^[^|;]+\|\d+(?:;|$)/;

function isMostly(texts: readonly string[], fits: (text: string) => unknown): boolean {
  const filled = texts.filter(Boolean);
  return filled.filter(fits).length > filled.length / 2;
}

const isKind = (text: string): unknown => kindOfItem(text) ?? formatOfBinding(text);
/** A yes, a no or a small number is no name. */
const saysOnlyWhether = (text: string): boolean =>
  !text || (!/\d{4}/.test(text) && readYesOrNo(text) !== undefined);

/** "Type" may tell films from books, name a binding, or hold genres. */
function roleOfKinds(name: string, texts: string[]): Role | null {
  const isType = /^(?:type|typ|art|tipo)$/.test(keyOf(name));
  if (isType && texts.some(Boolean) && !isMostly(texts, isKind)) return 'collections';
  const words = [...new Set(texts)];
  if (words.some(formatOfBinding)) return 'format';
  return words.some((text) => kindOfItem(text) === 'other') ? 'kind' : null;
}

/** "Length" may be pages or inches, and "Duration" the days that a reading took. */
function holdsLengths(name: string, texts: string[]): boolean {
  const unit = unitInName(name);
  return isMostly(texts, (text) => readMinutes(text, unit) !== undefined);
}

function roleOf(column: number, roles: Roles, { header, textsOf }: Contents): Role | null {
  const [role = null, name = ''] = [roles[column], header[column]];
  const other = OTHER_MEANINGS.find((meaning) => meaning.name.test(keyOf(bareName(name))));
  if (role && other && !roles.includes(other.role)) {
    const namesScale = other.role === 'rating' && scaleInName(name);
    if (namesScale || isMostly(textsOf(column), other.fits)) return other.role;
  }
  switch (role) {
    case 'collections':
      return isMostly(textsOf(column), (text) => VOTES.test(text)) ? null : role;
    case 'rating':
      return !/^m[yaei]/i.test(name) && isMostly(textsOf(column), isAverage) ? null : role;
    case 'format':
    case 'kind':
      return roleOfKinds(name, textsOf(column));
    case 'minutes':
      return holdsLengths(name, textsOf(column)) ? role : null;
    case 'percentRead':
      // A bare "Progress" may be a page too.
      return /%|percent/i.test(name) || isMostly(textsOf(column), (text) => text.endsWith('%'))
        ? role
        : null;
    case 'acquiredAt':
    case 'quotes':
    case 'series':
      return textsOf(column).every(saysOnlyWhether) ? null : role;
    case 'editor':
      // In Spanish it is the publisher too.
      return header.map(keyOf).includes('titulo') && !roles.includes('publisher')
        ? 'publisher'
        : role;
    default:
      return role;
  }
}

/** A sheet may give an author whole, in parts, and turned round. The whole name is enough. */
function withoutRepeatedNames(roles: Roles, { textsOf }: Contents): Roles {
  const columns = [...roles.keys()].filter((at) =>
    ['authors', 'givenName'].includes(roles[at] ?? ''),
  );
  if (columns.length < 2) return roles;
  const words = new Map(
    columns.map((at) => [at, textsOf(at).map((text) => fold(text).split(' '))]),
  );
  const isPartOf = (part: number, whole: number): boolean => {
    const wholes = words.get(whole) ?? [];
    const verdicts = (words.get(part) ?? []).flatMap((names, row) =>
      names[0] ? names.every((name) => wholes[row]?.includes(name)) : [],
    );
    return verdicts.filter(Boolean).length > 0.9 * verdicts.length;
  };
  const kept = [...roles];
  for (const column of columns.toReversed()) {
    const repeats = (other: number): boolean =>
      other !== column && kept[other] === 'authors' && isPartOf(column, other);
    if (columns.some(repeats)) kept[column] = null;
  }
  return kept;
}

/** Corrects the roles that the names gave, by all that each column holds. An app's own ones stay. */
export function rolesByContents(
  named: Roles,
  contents: Contents,
  app: { name: string | null; roles?: object },
): Roles {
  const roles = [...named];
  for (const [column, name] of contents.header.entries()) {
    if (!Object.hasOwn(app.roles ?? {}, keyOf(name)))
      roles[column] = roleOf(column, roles, contents);
  }
  return app.name ? roles : withoutRepeatedNames(roles, contents);
}
