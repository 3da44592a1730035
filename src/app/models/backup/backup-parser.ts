import { JSONParser, TokenType } from '@streamparser/json';
import {
  BACKUP_FORMAT,
  BACKUP_LIMITS,
  BACKUP_LISTS,
  BACKUP_VALUES,
  BACKUP_VERSION,
  type BackupItem,
  REQUIRED_SINCE,
} from './backup-schema';
import { Problem } from '#models/failures/problem';

const KEYS: readonly unknown[] = [...BACKUP_VALUES, ...BACKUP_LISTS];
const LISTS: readonly unknown[] = BACKUP_LISTS;

function isKnownVersion(version: unknown): boolean {
  return Number.isInteger(version) && Number(version) >= 1 && Number(version) <= BACKUP_VERSION;
}

function notRecognized(): Problem {
  return new Problem('backup.notRecognized');
}

/** Cuts a backup file into its records, piece by piece, and checks the frame around them. */
export class BackupParser {
  private readonly json = new JSONParser({
    paths: [...BACKUP_VALUES.map((key) => `$.${key}`), ...BACKUP_LISTS.map((key) => `$.${key}.*`)],
    keepStack: false,
  });
  private readonly seenKeys = new Set<unknown>();
  private readonly header: { format?: unknown; version?: unknown } = {};
  private items: BackupItem[] = [];
  private depth = 0;
  private lastString: unknown;
  private expectsList = false;
  private bytesSinceItem = 0;

  constructor() {
    this.json.onToken = ({ token, value }): void => this.follow(token, value);
    this.json.onValue = ({ value, key, stack }): void => {
      const item = { key: stack[1]?.key ?? key, value } as BackupItem;
      if (item.key === 'format' || item.key === 'version') this.header[item.key] = value;
      else this.items.push(item);
    };
  }

  /** Whether the file has proved to be a backup that this release reads. Keys come in any order. */
  get isRecognized(): boolean {
    return this.header.format === BACKUP_FORMAT && isKnownVersion(this.header.version);
  }

  /** Gives the records that this piece completes. */
  write(piece: Uint8Array): BackupItem[] {
    this.items = [];
    try {
      this.json.write(piece);
    } catch {
      this.checkHeader();
      throw notRecognized();
    }
    this.checkHeader();
    this.bytesSinceItem = this.items.length > 0 ? 0 : this.bytesSinceItem + piece.length;
    if (this.bytesSinceItem > BACKUP_LIMITS.recordBytes) throw notRecognized();
    return this.items;
  }

  end(): void {
    if (this.header.format === BACKUP_FORMAT && !this.json.isEnded) {
      throw new Problem('backup.incomplete');
    }
    const lists = BACKUP_LISTS.filter(
      (list) => (REQUIRED_SINCE[list] ?? Infinity) <= Number(this.header.version),
    );
    const isWhole =
      this.json.isEnded && [...BACKUP_VALUES, ...lists].every((key) => this.seenKeys.has(key));
    if (!isWhole || !this.isRecognized) throw notRecognized();
  }

  private checkHeader(): void {
    const { format, version } = this.header;
    if (format === undefined) return;
    if (format !== BACKUP_FORMAT) throw notRecognized();
    if (typeof version === 'number' && version > BACKUP_VERSION) {
      throw new Problem('backup.newerVersion', { version });
    }
  }

  /** The values alone would not show an empty list, a key given twice, or the nesting. */
  private follow(token: TokenType, value: unknown): void {
    if (this.expectsList && token !== TokenType.LEFT_BRACKET) throw notRecognized();
    this.expectsList = false;
    if (token === TokenType.STRING) {
      this.lastString = value;
    } else if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      if (++this.depth > BACKUP_LIMITS.depth) throw notRecognized();
    } else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) {
      this.depth--;
    } else if (token === TokenType.COLON && this.depth === 1 && KEYS.includes(this.lastString)) {
      if (this.seenKeys.has(this.lastString)) throw notRecognized();
      this.seenKeys.add(this.lastString);
      this.expectsList = LISTS.includes(this.lastString);
    }
  }
}
