import type { Message } from '#models/text/message';
import { clip } from '#models/text/text';
import { appOf } from '../apps/apps';
import type { CellOf } from '../apps/list-app';
import { keyOf } from '../cells/keys';
import { saysNothing, unwrapped } from '../cells/wrappers';
import type { Row, Table } from '../file/table';
import { rolesByContents } from './column-contents';
import { rankOf, rolesOf } from './column-names';
import { type Role, ROLES, TEXT_ROLES } from './roles';

export interface Cell {
  /** -1 for what an app only implies. */
  column: number;
  text: string;
}

const TOTAL = /^(?:grand )?(?:totals?|sum|summe|gesamt|somme|suma):?$/i;

export const excerpt = (text: string): string => clip(text.trim(), 60);

export const isSound = ({ flaw }: Row): boolean => flaw !== 'shifted' && flaw !== 'cutOff';

/** A table whose cells are found by their role, and cleared of their app's quirks. */
export class Sheet {
  readonly app;
  readonly isOwnExport;
  readonly roles: readonly (Role | null)[];
  readonly columns: Record<Role, number[]>;
  private readonly keys: string[];
  private readonly tidiers;
  private readonly soundRows;

  constructor(
    readonly table: Table,
    chosenRoles?: readonly (Role | null)[],
  ) {
    const { header, rows } = table;
    this.app = appOf(header);
    this.isOwnExport = this.app.unescape !== undefined;
    this.keys = header.map(keyOf);
    const tidy = new Map(Object.entries(this.app.tidy ?? {}));
    this.tidiers = this.keys.map((key) => tidy.get(key));
    this.soundRows = rows.filter(isSound);
    // Another encoding may have given other columns.
    const isChosen = chosenRoles?.length === header.length;
    this.roles = isChosen ? chosenRoles : rolesOf(header, this.app.roles);
    if (!isChosen && !this.isOwnExport) {
      const contents = { header, textsOf: (column: number) => this.textsOf(column) };
      this.roles = rolesByContents(this.roles, contents, this.app);
    }
    const ranks = header.map(rankOf);
    const ranked = [...ranks.keys()].sort((a, b) => Number(ranks[a]) - Number(ranks[b]));
    this.columns = Object.fromEntries(
      ROLES.map((role) => [role, ranked.filter((at) => this.roles[at] === role)]),
    ) as Record<Role, number[]>;
    // A sum of ratings says nothing about their scale.
    const last = this.soundRows.at(-1);
    if (last && (this.isTotal(last) || this.cells(last, 'title').length === 0))
      this.soundRows.pop();
  }

  isTotal(row: Row): boolean {
    return (
      row === this.table.rows.at(-1) &&
      TOTAL.test(this.cells(row, 'title')[0]?.text ?? '') &&
      [...this.cells(row, 'authors'), ...this.cells(row, 'status')].length === 0
    );
  }

  nameOf(column: number): Message {
    const name = excerpt(this.table.header[column] ?? '');
    return name
      ? { key: 'lists.namedColumn', params: { name } }
      : { key: 'lists.numberedColumn', params: { number: column + 1 } };
  }

  /** What a column says in each row that can be trusted. */
  textsOf(column: number): string[] {
    return this.soundRows.map((row) => this.text(row, column));
  }

  /** The cells of that role that say something. */
  cells(row: Row, role: Role): Cell[] {
    const cells = [];
    for (const column of this.columns[role]) {
      const text = this.text(row, column);
      if (text.trim()) cells.push({ column, text });
    }
    const implied = cells.length === 0 && this.app.implies?.[role]?.(this.cellOf(row));
    return implied ? [{ column: -1, text: implied }] : cells;
  }

  cellOf({ cells }: Row): CellOf {
    return (key) => cells[this.keys.indexOf(key)]?.trim() ?? '';
  }

  private text(row: Row, column: number): string {
    const raw = row.cells[column];
    if (!raw) return '';
    if (this.app.unescape) return this.app.unescape(raw);
    const role = this.roles[column] ?? null;
    const text = unwrapped(raw, TEXT_ROLES.includes(role));
    if (role !== 'title' && saysNothing(text)) return '';
    return this.tidiers[column]?.(text, this.cellOf(row)).trim() ?? text;
  }
}
