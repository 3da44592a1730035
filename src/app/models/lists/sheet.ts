import type { Message } from '#models/text/message';
import { clip } from '#models/text/text';
import { appOf, type CellOf } from './apps';
import { keyOf, rankOf, type Role, ROLES, rolesOf } from './columns';
import { DAY_ORDERS, readDay } from './cells/days';
import { readRating } from './cells/numbers';
import type { Row, Table } from './table';
import { statusWord } from './cells/words';

export interface Cell {
  /** -1 for what an app only implies. */
  column: number;
  text: string;
}

const NOTHING = /^(?:[-–—?]+|#?n\/a|null|nan|k\. ?a\.)?$/i;
const TOTAL = /^(?:grand )?(?:totals?|sum|summe|gesamt|somme|suma):?$/i;
const SAMPLE_ROWS = 200;
const OTHER_MEANINGS: { name: RegExp; role: Role; read: (text: string) => unknown }[] = [
  {
    name: /^(?:read|gelesen|lu|leido)$/,
    role: 'finishedAt',
    read: (text) => DAY_ORDERS.some((order) => readDay(text, order)),
  },
  { name: /^not[ea]$/, role: 'rating', read: readRating },
  { name: /^shelf$/, role: 'status', read: statusWord },
];

export const excerpt = (text: string): string => clip(text.trim(), 60);

/** A table whose cells are found by their role, and cleared of their app's quirks. */
export class Sheet {
  readonly app;
  readonly roles: (Role | null)[];
  private readonly keys: string[];
  private readonly tidiers;
  private readonly columnsByRole: Record<Role, number[]>;

  constructor(
    readonly table: Table,
    chosenRoles?: (Role | null)[],
  ) {
    this.app = appOf(table.header);
    this.keys = table.header.map(keyOf);
    const tidy = new Map(Object.entries(this.app.tidy ?? {}));
    this.tidiers = this.keys.map((key) => tidy.get(key));
    this.roles =
      // Another encoding may have given other columns.
      (chosenRoles?.length === table.header.length ? chosenRoles : undefined) ??
      rolesOf(table.header, this.app.roles).map((role, column) => this.byContent(role, column));
    const ranks = table.header.map(rankOf);
    const columns = [...ranks.keys()].sort((a, b) => Number(ranks[a]) - Number(ranks[b]));
    this.columnsByRole = Object.fromEntries(
      ROLES.map((role) => [role, columns.filter((at) => this.roles[at] === role)]),
    ) as Record<Role, number[]>;
  }

  nameOf(column: number): Message {
    const name = excerpt(this.table.header[column] ?? '');
    return name
      ? { key: 'lists.namedColumn', params: { name } }
      : { key: 'lists.numberedColumn', params: { number: column + 1 } };
  }

  /** Why a row that has a title is no book, if it is none. */
  exclusionOf(row: Row): Message | null {
    if (this.app.isDeleted?.(this.cellOf(row))) return { key: 'lists.wasDeleted' };
    const isTotal =
      row === this.table.rows.at(-1) &&
      TOTAL.test(this.cells(row, 'title')[0]?.text ?? '') &&
      [...this.cells(row, 'authors'), ...this.cells(row, 'status')].length === 0;
    return isTotal ? { key: 'lists.isTotal' } : null;
  }

  /** The cells of that role that say something. */
  cells(row: Row, role: Role): Cell[] {
    const cells = [];
    for (const column of this.columnsByRole[role]) {
      const text = this.text(row, column);
      if (text.trim()) cells.push({ column, text });
    }
    const implied = cells.length === 0 && this.app.implies?.[role]?.(this.cellOf(row));
    return implied ? [{ column: -1, text: implied }] : cells;
  }

  private text(row: Row, column: number): string {
    const raw = row.cells[column] ?? '';
    if (this.app.unescape) return this.app.unescape(raw);
    const text = raw.replaceAll('\0', '').trim();
    if (this.roles[column] !== 'title' && NOTHING.test(text)) return '';
    return this.tidiers[column]?.(text, this.cellOf(row)).trim() ?? text;
  }

  private cellOf({ cells }: Row): CellOf {
    return (key) => cells[this.keys.indexOf(key)]?.trim() ?? '';
  }

  /** Some names are ambiguous, so their cells decide. */
  private byContent(role: Role | null, column: number): Role | null {
    const { header, rows } = this.table;
    const other = OTHER_MEANINGS.find(({ name }) => role && name.test(this.keys[column] ?? ''));
    if (!other || rolesOf(header, this.app.roles).includes(other.role)) return role;
    const texts = rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells[column]?.trim() ?? '');
    const filled = texts.filter((text) => !NOTHING.test(text));
    return filled.filter(other.read).length > filled.length / 2 ? other.role : role;
  }
}
