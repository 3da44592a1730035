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

// The patterns below are for a file's start, decoded as UTF-8.

/** Excel, Numbers and OpenDocument files are zip archives. The second is Excel's older format. */
const WORKBOOK = /^(?:PK\p{Cc}{2}|\ufffd{2}\p{Cc}\u0871)/u;
const BACKUP = new RegExp(`^\\s*\\{[^]*"(?:${BACKUP_FORMAT}|readingStatus)"`);
/** PDF, PNG, JPEG, GIF, WebP and HEIC; then JSON, web pages and rich text. */
const OTHER_FILE =
  /^(?:%PDF|\ufffdPNG|\ufffd{3}[^]?\0|GIF8|RIFF[^]{2,4}WEBP|\0{3}[^]ftyp|\s*(?:\[\s*)?\{\s*["}]|\s*<[!?h]|\{\\rtf)/;

/** Throws for a file that is not worth reading. */
export function checkListFile(start: string, size: number): void {
  if (WORKBOOK.test(start)) throw new Problem('lists.isWorkbook');
  if (BACKUP.test(start)) throw new Problem('lists.isBackup');
  if (OTHER_FILE.test(start)) throw new Problem('lists.notAList');
  if (size > MAX_MEGABYTES * 1e6) throw new Problem('lists.tooLarge', { limit: MAX_MEGABYTES });
}

/** Nothing is guessed: it is UTF-8, unless the header is that of an app that writes another. */
export function encodingOf(start: string): Encoding {
  const header = headerOf(start);
  const isWestern = appOf(header).writesWindows1252 && header.join().includes('\ufffd');
  return isWestern ? 'windows-1252' : 'utf-8';
}
