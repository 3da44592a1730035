import { BOOK_LIMITS, type Contributor, CONTRIBUTOR_ROLES } from '#models/book/book';
import { type PersonRole, withoutRoles } from '../cells/names';
import type { Cell } from '../columns/sheet';
import type { RowCells } from './row-cells';

interface Person {
  name: string;
  role: PersonRole;
}

function namesIn(row: RowCells, cell: Cell): string[] {
  return row.styles.splitPeople.get(cell.column)?.(cell.text) ?? [cell.text];
}

/** A role in brackets counts for more than the column's. */
function peopleIn(row: RowCells, cell: Cell, columnRole: PersonRole): Person[] {
  const isLiteral = row.sheet.isOwnExport && columnRole === 'author';
  const people = [];
  for (const written of namesIn(row, cell)) {
    const marked = isLiteral ? null : withoutRoles(written.trim());
    for (const role of marked?.roles.length ? marked.roles : [columnRole]) {
      // No field holds such a role, so it stays in the name.
      const text = role === 'other' ? written : (marked?.name ?? written);
      const name = row.fit(cell, text, BOOK_LIMITS.author);
      if (name) people.push({ name, role });
    }
  }
  return people;
}

function authorCells(row: RowCells): Cell[] {
  const [[given], cells] = [row.all('givenName'), row.all('authors')];
  if (!given) return cells;
  const [surname, ...others] = cells;
  return [{ column: given.column, text: `${given.text} ${surname?.text ?? ''}` }, ...others];
}

function contributorsIn(row: RowCells, cell: Cell): Person[] {
  return peopleIn(row, cell, 'other').filter(({ name, role }) => {
    if (role === 'other') row.lose('lists.otherRole', { column: cell.column, text: name });
    return role !== 'other';
  });
}

function distinct(people: Person[]): Person[] {
  return [...new Map(people.map((person) => [`${person.role} ${person.name}`, person])).values()];
}

const isContributor = (person: Person): person is Contributor =>
  person.role !== 'author' && person.role !== 'other';

export function readPeople(row: RowCells): { authors: string[]; contributors: Contributor[] } {
  let people = authorCells(row).flatMap((cell) => peopleIn(row, cell, 'author'));
  for (const role of CONTRIBUTOR_ROLES) {
    for (const cell of row.all(role)) people = people.concat(peopleIn(row, cell, role));
  }
  for (const cell of row.all('contributors')) people = people.concat(contributorsIn(row, cell));
  if (people.length > 1 && !row.sheet.isOwnExport) people = distinct(people);
  const namesOf = (role: PersonRole): string[] =>
    people.filter((person) => person.role === role).map(({ name }) => name);
  const authors = namesOf('author').concat(namesOf('other'));
  return {
    authors: row.capped(authors, BOOK_LIMITS.authors, 'lists.tooManyAuthors'),
    contributors: row.capped(
      people.filter(isContributor),
      BOOK_LIMITS.contributors,
      'lists.tooManyContributors',
    ),
  };
}
