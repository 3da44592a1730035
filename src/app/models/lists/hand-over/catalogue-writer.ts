import { escapeUTF8 as escaped } from 'entities/escape';
import { authorLine } from '#models/catalog/entry-values';
import type { Size } from '#models/covers/cover';
import type { BookDescriber } from './book-lines';
import { CATALOGUE_STYLE } from './catalogue-style';
import type { ExportedBook, Wording, Writer } from './writer';

/** With more, the file would be too large to send by mail. */
export const MOST_BOOKS_WITH_COVERS = 1000;
/** About 200 dots to the inch on paper. */
export const COVER_BOX: Size = { width: 112, height: 168 };

/** Whatever a book's text may hold, the file then runs nothing and asks no host. */
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

export interface CatalogueLayout {
  title: string;
  /** The lines under the title. */
  remarks: string[];
  hasCovers: boolean;
  /** Notes and quotes need the width of the page. */
  hasProse: boolean;
}

/** Nothing for an empty text. Every text of the reader's enters the file here. */
function element(tag: string, className: string, text: string): string {
  return text ? `<${tag} class="${className}" dir="auto">${escaped(text)}</${tag}>` : '';
}

const joined = (parts: (string | number | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** One HTML file that holds its styles and its covers, for the screen and for paper. */
export class CatalogueWriter implements Writer {
  constructor(
    private readonly describer: BookDescriber,
    private readonly wording: Wording,
    private readonly layout: CatalogueLayout,
  ) {}

  header(): string {
    const { title, remarks, hasProse } = this.layout;
    return `<!doctype html>
<html lang="${escaped(this.wording.locale)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${escaped(title)}</title>
<style>${CATALOGUE_STYLE}</style>
</head>
<body>
<header>${element('h1', 'name', title)}${remarks.map((line) => element('p', 'soft', line)).join('')}</header>
<main class="${hasProse ? 'wide' : 'columns'}">`;
  }

  rows(books: readonly ExportedBook[]): string {
    return books
      .map((book) => `<article>${this.coverOf(book)}<div>${this.textOf(book)}</div></article>`)
      .join('');
  }

  footer(): string {
    const totals = this.describer.totalLines().map((line) => element('p', 'total', line));
    const footer = totals.length > 0 ? `<footer>${totals.join('')}</footer>` : '';
    return `</main>\n${footer}\n</body>\n</html>\n`;
  }

  private coverOf({ cover }: ExportedBook): string {
    if (!this.layout.hasCovers) return '';
    return cover ? `<img class="cover" alt="" src="${cover}">` : '<span class="cover"></span>';
  }

  private textOf(book: ExportedBook): string {
    const { series, isbn, price, shelf, loan, notes, quotes } = this.describer.describe(book);
    const format = book.format && this.wording.text(`formats.${book.format}`);
    return [
      element('p', 'price', price),
      element('h2', 'title', book.title),
      element('p', 'subtitle', book.subtitle ?? ''),
      element('p', 'authors', authorLine(book.authors)),
      element('p', 'series', series),
      element('p', 'soft', joined([book.publisher, book.publishedYear, format])),
      element('p', 'soft', isbn),
      element('p', 'place', joined([shelf, loan])),
      element('p', 'prose', notes),
      ...quotes.map((quote) => element('blockquote', 'prose', quote)),
    ].join('');
  }
}
