import type { Section } from '#models/catalog/sections';

interface Row {
  /** The books from `start` up to `end`. */
  start: number;
  end: number;
  heading: Section | null;
}

/** Deals books into rows of one height. Each section starts a new row, under its heading. */
export class BookcaseRows {
  private readonly runs: { section: Section; firstRow: number }[] = [];
  private readonly isHeaded: boolean;
  private readonly headingRows: number;
  /** The last row is empty, so that the last books can scroll clear of the add button. */
  readonly count: number = 1;

  /** In a list a heading has a row of its own. A grid's rows are tall enough to hold it. */
  constructor(
    books: number,
    sections: Section[] | null,
    readonly columns: number,
    isList: boolean,
  ) {
    this.isHeaded = sections !== null;
    this.headingRows = Number(this.isHeaded && isList);
    for (const section of sections ?? [{ label: null, start: 0, count: books }]) {
      this.runs.push({ section, firstRow: this.count - 1 });
      this.count += this.headingRows + Math.ceil(section.count / columns);
    }
  }

  at(row: number): Row {
    const run = this.runs.findLast(({ firstRow }) => firstRow <= row);
    if (!run) return { start: 0, end: 0, heading: null };
    const { section, firstRow } = run;
    const line = row - firstRow - this.headingRows;
    return {
      start: section.start + Math.max(0, line) * this.columns,
      end: section.start + Math.min(section.count, (line + 1) * this.columns),
      heading: this.isHeaded && row === firstRow ? section : null,
    };
  }

  rowOf(book: number): number {
    const run = this.runs.findLast(({ section }) => section.start <= book);
    if (!run) return 0;
    return run.firstRow + this.headingRows + Math.floor((book - run.section.start) / this.columns);
  }
}
