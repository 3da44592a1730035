import { BACKUP_FORMAT } from '#models/backup/backup-schema';
import { Problem } from '#models/failures/problem';

/** As `TextDecoder` names them, with the scripts that each is for. */
export const ENCODINGS = {
  'utf-8': 'UTF-8',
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
const WORKBOOK_STARTS = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export function decode(bytes: Uint8Array, encoding: Encoding = 'utf-8'): string {
  return new TextDecoder(encoding).decode(bytes);
}

/** Throws for a file that is not worth reading. */
export function checkListFile(start: Uint8Array, size: number): void {
  if (WORKBOOK_STARTS.some((bytes) => bytes.every((byte, at) => start[at] === byte))) {
    throw new Problem('lists.isWorkbook');
  }
  if (new RegExp(`^\\s*\\{[^]*"(?:${BACKUP_FORMAT}|readingStatus)"`).test(decode(start))) {
    throw new Problem('lists.isBackup');
  }
  if (size > MAX_MEGABYTES * 1e6) throw new Problem('lists.tooLarge', { limit: MAX_MEGABYTES });
}
