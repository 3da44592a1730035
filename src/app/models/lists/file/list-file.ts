import { BACKUP_FORMAT } from '#models/backup/backup-schema';
import { Problem } from '#models/failures/problem';
import { appOf } from '../apps/apps';
import { headerOf } from './table';

/** By their standard labels, with the scripts that each is for. A byte-order mark overrules them. */
export const ENCODINGS = {
  'utf-8': 'Unicode (UTF-8)',
  'windows-1252': 'Windows-1252 (é, ü, ñ)',
  macintosh: 'Mac OS Roman (é, ü, ñ)',
  'utf-16le': 'UTF-16',
  'utf-16be': 'UTF-16 BE',
  'windows-1250': 'Windows-1250 (č, ł, ő)',
  'windows-1251': 'Windows-1251 (Кириллица)',
  'windows-1253': 'Windows-1253 (Ελληνικά)',
  'windows-1254': 'Windows-1254 (ğ, ş, ı)',
  shift_jis: 'Shift JIS (日本語)',
  gb18030: 'GB 18030 (中文)',
};
export type Encoding = keyof typeof ENCODINGS;

const MAX_MEGABYTES = 100;
/** Enough of a file to tell what it is. */
export const START_BYTES = 2 ** 16;

/** Excel, Numbers and OpenDocument files are zip archives. The second is Excel's older format. */
const WORKBOOK_STARTS = ['PK\x03\x04', '\xd0\xcf\x11\xe0'];
const PDF_AND_PHOTO_STARTS = ['%PDF', '\x89PNG', '\xff\xd8\xff'];
const UTF_16_MARKS = ['\xff\xfe', '\xfe\xff'];
const BACKUP = new RegExp(`^\\s*\\{[^]*"(?:${BACKUP_FORMAT}|readingStatus)"`);
const JSON_OR_MARKUP = /^\s*(?:(?:\[\s*)?\{\s*["}]|<[!?h]|\{\\rtf)/;

/** Text has hardly any control bytes below the tab, but for the zeros of UTF-16. */
function isBinary(start: Uint8Array): boolean {
  return start.filter((byte) => byte > 0 && byte < 9).length > start.length / 100;
}

export function isTooLarge(size: number): boolean {
  return size > MAX_MEGABYTES * 1e6;
}

/** Throws for a file that is not worth reading. */
export function checkListFile(start: Uint8Array, size: number): void {
  const text = new TextDecoder().decode(start);
  const opensWith = (marks: string[]): boolean =>
    marks.some((mark) => String.fromCharCode(...start.subarray(0, mark.length)) === mark);
  if (opensWith(WORKBOOK_STARTS)) throw new Problem('lists.isWorkbook');
  if (BACKUP.test(text)) throw new Problem('lists.isBackup');
  const isOther = opensWith(PDF_AND_PHOTO_STARTS) || JSON_OR_MARKUP.test(text) || isBinary(start);
  if (isOther && !opensWith(UTF_16_MARKS)) throw new Problem('lists.notAList');
  if (isTooLarge(size)) throw new Problem('lists.tooLarge', { limit: MAX_MEGABYTES });
}

/** Nothing is guessed: it is UTF-8, unless the header is that of an app that writes another. */
export function encodingOf(start: string): Encoding {
  const header = start.includes('\ufffd') ? headerOf(start) : [];
  const isWestern = appOf(header).writesWindows1252 && header.join().includes('\ufffd');
  return isWestern ? 'windows-1252' : 'utf-8';
}
