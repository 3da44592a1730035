import { plainText } from '#models/text/markup';
import { tidyLine } from '#models/text/text';

const NOTHING = /^(?:[-–—?]+|#?n\/a|null|nan|k\. ?a\.|0000-00-00.*)?$/i;
/** `="0300220111"`, or a link with its text. */
const FORMULA =
  /^=(?:(?:HYPERLINK|LIEN_HYPERTEXTE|HIPERV[IÍ]NCULO)\("[^"]*"\s*[,;]\s*)?"(.*)"\)?$/is;
/** In "'Salem's Lot" and "'48", the apostrophe belongs to the title. */
const GUARD_IN_TEXT = /^'(?=\d{3,}$|[=+@-]|$)/;
const LINE_BREAK = /<br\s*\/?>|\n/gi;
const KNOWN_TAG = /<\/(?:p|b|i|u|a|em|strong|div|span|li)>|<br\s*\/?>|<p>/i;

export const saysNothing = (text: string): boolean => NOTHING.test(text);

/** Takes off what only tells a spreadsheet how to show the cell. */
export function unwrapped(cell: string, isText: boolean): string {
  const text = (cell.includes('\0') ? cell.replaceAll('\0', '') : cell).trim();
  if (text.startsWith("'")) return text.replace(isText ? GUARD_IN_TEXT : "'", '').trim();
  if (!text.startsWith('=')) return text;
  return FORMULA.exec(text)?.[1]?.replace(/""/g, '"').trim() ?? text;
}

export const withLineBreaks = (text: string): string => text.replace(LINE_BREAK, '\n');

export function fromHtml(text: string): string {
  const lines = text.split(LINE_BREAK);
  return lines.map((line) => (/[<&]/.test(line) ? plainText(line) : tidyLine(line))).join('\n');
}

/** For text that may or may not be HTML. "a <b" and "vector<T>" stay as they are. */
export const withoutTags = (text: string): string => (KNOWN_TAG.test(text) ? fromHtml(text) : text);
