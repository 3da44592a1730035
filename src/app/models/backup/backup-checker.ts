import * as v from 'valibot';
import { type BackupList, backupSchemas } from './backup-schema';
import { type Book, MAX_BOOKS } from '../book/book';
import { describeIssue } from '../book/book-schema';
import { checkCollectionName, type Collection, collectionNameKey } from '../book/collection';
import { type Cover, coverCountProblem } from '../covers/cover';
import { type Message, Problem } from '../text/problem';
import { DEFAULT_SETTINGS, type Settings } from '../settings/settings';
import { clip } from '../text/text';

type Part = keyof typeof backupSchemas;

/** Names a record by its title, name or id, so that the reader can find it in the file. */
export function badRecord(part: Part, record: unknown, field: string, reason: Message): Problem {
  const { title, name, id, bookId } = Object(record) as Record<string, unknown>;
  const label = [title, name, id, bookId].find((text) => typeof text === 'string' && text.trim());
  return new Problem('backup.badRecord', {
    part: { key: `backup.parts.${part}` },
    label: typeof label === 'string' ? clip(label, 40) : part,
    field,
    reason,
  });
}

function parse<P extends Part>(part: P, record: unknown): v.InferOutput<(typeof backupSchemas)[P]> {
  const result = v.safeParse(backupSchemas[part], record, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw badRecord(part, record, v.getDotPath(issue) ?? part, describeIssue(issue));
}

const TWICE: Message = { key: 'invalid.twice' };
const DANGLING: Message = { key: 'invalid.dangling' };

/** Checks the records of a backup one by one, and keeps what is needed to check references. */
export class BackupChecker {
  settings: Settings = DEFAULT_SETTINGS;
  readonly collections = new Map<string, Collection>();
  readonly collectionIdsByBook = new Map<string, string[]>();
  readonly coversByBook = new Map<string, Cover[]>();
  private readonly mainCoverByBook = new Map<string, string | null>();
  private readonly coverIds = new Set<string>();
  private readonly nameKeys = new Set<string>();

  get counts(): Record<Exclude<BackupList, 'bookCollections'>, number> {
    const { mainCoverByBook, collections, coverIds } = this;
    return { books: mainCoverByBook.size, collections: collections.size, covers: coverIds.size };
  }

  addSettings(record: unknown): void {
    this.settings = parse('settings', record);
  }

  addBook(record: unknown): Book {
    if (this.mainCoverByBook.size >= MAX_BOOKS) {
      throw new Problem('backup.tooManyBooks', { limit: MAX_BOOKS });
    }
    const book = parse('books', record);
    if (this.mainCoverByBook.has(book.id)) throw badRecord('books', book, 'id', TWICE);
    this.mainCoverByBook.set(book.id, book.mainCoverId);
    return book;
  }

  addCollection(record: unknown): void {
    const collection = parse('collections', record);
    if (this.collections.has(collection.id)) throw badRecord('collections', record, 'id', TWICE);
    try {
      collection.name = checkCollectionName(collection.name, (key) => this.nameKeys.has(key));
    } catch (reason) {
      throw badRecord('collections', record, 'name', reason as Problem);
    }
    this.nameKeys.add(collectionNameKey(collection.name));
    this.collections.set(collection.id, collection);
  }

  addLink(record: unknown): void {
    const { bookId, collectionId } = parse('bookCollections', record);
    const ids = this.collectionIdsByBook.get(bookId) ?? [];
    if (ids.includes(collectionId))
      throw badRecord('bookCollections', record, 'collectionId', TWICE);
    this.collectionIdsByBook.set(bookId, ids.concat(collectionId));
  }

  addCover(record: unknown): { cover: Cover; base64: string } {
    const { jpeg, ...cover } = parse('covers', record);
    if (this.coverIds.has(cover.id)) throw badRecord('covers', cover, 'id', TWICE);
    const covers = this.coversByBook.get(cover.bookId) ?? [];
    const problem = coverCountProblem(covers.length + 1);
    if (problem) throw badRecord('covers', cover, 'bookId', problem);
    this.coverIds.add(cover.id);
    this.coversByBook.set(cover.bookId, [...covers, cover]);
    return { cover, base64: jpeg };
  }

  /** Call last: a record may come before the one that it names. */
  checkReferences(): void {
    for (const [bookId, [cover]] of this.coversByBook) {
      if (!this.mainCoverByBook.has(bookId)) throw badRecord('covers', cover, 'bookId', DANGLING);
    }
    for (const [bookId, collectionIds] of this.collectionIdsByBook) {
      if (!this.mainCoverByBook.has(bookId)) {
        throw badRecord('bookCollections', { bookId }, 'bookId', DANGLING);
      }
      if (!collectionIds.every((id) => this.collections.has(id))) {
        throw badRecord('bookCollections', { bookId }, 'collectionId', DANGLING);
      }
    }
    for (const [id, coverId] of this.mainCoverByBook) {
      if (coverId && !this.coversByBook.get(id)?.some((cover) => cover.id === coverId)) {
        throw badRecord('books', { id }, 'mainCoverId', DANGLING);
      }
    }
  }
}
