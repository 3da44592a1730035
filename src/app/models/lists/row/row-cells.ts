import type { Message } from '#models/text/message';
import { clip, tidyLine, tidyParagraphs } from '#models/text/text';
import { ROUNDED_ISBN } from '../cells/numbers';
import { withoutTags } from '../cells/wrappers';
import type { ColumnStyles } from '../columns/column-styles';
import type { Role } from '../columns/roles';
import { type Cell, excerpt, type Sheet } from '../columns/sheet';
import type { Row } from '../file/table';

/** The cells of one row, as values within the limits. A bad cell costs only that cell. */
export class RowCells {
  /** What was left out or shortened. */
  readonly losses: Message[] = [];

  constructor(
    readonly sheet: Sheet,
    readonly styles: ColumnStyles,
    private readonly row: Row,
  ) {}

  all(role: Role): Cell[] {
    return this.sheet.cells(this.row, role);
  }

  lose(key: string, { column, text }: Cell, limit = 0): null {
    const params = { column: this.sheet.nameOf(column), value: excerpt(text), limit };
    this.losses.push({ key, params });
    return null;
  }

  /** A part of a cell, as one line. */
  fit(cell: Cell, text: string, limit: number): string {
    return this.clipped(cell, tidyLine(text), limit);
  }

  /** The first items of a list. `key` says that there were more. */
  capped<Item>(items: Item[], limit: number, key: string): Item[] {
    if (items.length <= limit) return items;
    this.losses.push({ key, params: { limit } });
    return items.slice(0, limit);
  }

  line(role: Role, limit: number): string | null {
    const [cell] = this.all(role);
    return (cell && this.fit(cell, cell.text, limit)) || null;
  }

  paragraphs(role: Role, limit: number): string | null {
    const cells = this.all(role);
    const last = cells.at(-1);
    if (!last) return null;
    const texts = cells.map(({ text }) => (this.sheet.isOwnExport ? text : withoutTags(text)));
    return this.clipped(last, tidyParagraphs(texts.join('\n\n')), limit);
  }

  /** The first value that one of the role's cells gives. */
  value<T>(role: Role, read: (text: string) => T | null | undefined): T | null {
    let bad: Cell | undefined;
    for (const cell of this.all(role)) {
      const value = read(cell.text.trim());
      if (value === undefined) bad ??= cell;
      else if (value !== null) return value;
    }
    if (!bad) return null;
    const isRounded = role === 'isbn' && ROUNDED_ISBN.test(bad.text);
    return this.lose(isRounded ? 'lists.roundedIsbn' : 'lists.badCell', bad);
  }

  /** Says so if the text was too long. */
  clipped(cell: Cell, text: string, limit: number): string {
    const clipped = clip(text, limit);
    if (clipped !== text) this.lose('lists.shortened', cell, limit);
    return clipped;
  }
}
