import * as v from 'valibot';
import { type Book, MAX_BOOKS } from '#models/book/book';
import { describeIssue, timeSchema } from '#models/book/field-rules';
import { checkCollectionName, type Collection, collectionNameKey } from '#models/book/collection';
import { type Cover, coverCountProblem } from '#models/covers/cover';
import { DEFAULT_SETTINGS, type Settings } from '#models/settings/settings';
import { bookSchema } from '#models/book/book-schema';
import type { UncheckedRow } from '#models/storage/salvage';
import {
  type Deletion,
  idOf,
  type Kind,
  type ListKind,
  RECORD_KINDS,
  type RecordOf,
} from '#models/storage/record-kinds';
import { Problem } from '#models/failures/problem';
import type { Message } from '#models/text/message';
import { clip } from '#models/text/text';
import { type BackupList, linkSchema, settingsSchema } from './backup-schema';

export type Counts = Record<'books' | 'collections' | 'covers', number>;

const TWICE: Message = { key: 'invalid.twice' };
const DANGLING: Message = { key: 'invalid.dangling' };

/** Checks the records of a backup one by one, and keeps what is needed to check references. */
export class BackupChecker {
  settings: Settings = DEFAULT_SETTINGS;
  exportedAt: string | null = null;
  readonly lists = new Map<ListKind, Map<string, object>>();
  readonly deletions: Deletion[] = [];
  readonly collectionIdsByBook = new Map<string, string[]>();
  readonly coversByBook = new Map<string, Cover[]>();
  private readonly books = new Map<string, Pick<Book, 'title' | 'mainCoverId'>>();
  private readonly coverIds = new Set<string>();
  private readonly nameKeys = new Set<string>();

  get counts(): Counts {
    return { books: this.books.size, collections: this.nameKeys.size, covers: this.coverIds.size };
  }

  has(kind: ListKind | 'books', id: string): boolean {
    return (kind === 'books' ? this.books : this.lists.get(kind))?.has(id) ?? false;
  }

  addSettings(record: unknown): void {
    this.settings = this.parseWith(settingsSchema, 'settings', record);
  }

  /** Only shown, so a bad one refuses nothing. */
  addExportTime(time: unknown): void {
    this.exportedAt = v.parse(v.fallback(v.nullable(timeSchema), null), time);
  }

  addBook(record: unknown): Book {
    if (this.books.size >= MAX_BOOKS) {
      throw new Problem('backup.tooManyBooks', { limit: MAX_BOOKS });
    }
    const book = this.parseWith(bookSchema, 'books', record);
    if (this.books.has(book.id)) throw this.badRecord('books', book, 'id', TWICE);
    this.books.set(book.id, { title: book.title, mainCoverId: book.mainCoverId });
    return book;
  }

  addToList(kind: ListKind, unchecked: unknown): void {
    const record = this.parse(kind, unchecked);
    const id = idOf(record);
    if (this.has(kind, id)) throw this.badRecord(kind, record, RECORD_KINDS[kind].keys, TWICE);
    if (kind === 'collections') this.claimName(record as Collection);
    this.lists.set(kind, (this.lists.get(kind) ?? new Map<string, object>()).set(id, record));
  }

  addDeletion(record: unknown): void {
    this.deletions.push(this.parse('deletions', record));
  }

  addLink(record: unknown): void {
    const { bookId, collectionId } = this.parseWith(linkSchema, 'bookCollections', record);
    const ids = this.collectionIdsByBook.get(bookId) ?? [];
    if (ids.includes(collectionId)) {
      throw this.badRecord('bookCollections', record, 'collectionId', TWICE);
    }
    this.collectionIdsByBook.set(bookId, ids.concat(collectionId));
  }

  addCover(record: unknown): { cover: Cover; base64: string } {
    const cover = this.parse('covers', record);
    if (this.coverIds.has(cover.id)) throw this.badRecord('covers', cover, 'id', TWICE);
    const covers = this.coversByBook.get(cover.bookId) ?? [];
    const problem = coverCountProblem(covers.length + 1);
    if (problem) throw this.badRecord('covers', cover, 'bookId', problem);
    this.coverIds.add(cover.id);
    this.coversByBook.set(cover.bookId, [...covers, cover]);
    return { cover, base64: String((record as UncheckedRow)['jpeg']) };
  }

  /** Call last: a record may come before the one that it names. */
  checkReferences(): void {
    for (const [bookId, [cover]] of this.coversByBook) {
      if (!this.books.has(bookId)) throw this.badRecord('covers', cover, 'bookId', DANGLING);
    }
    for (const [bookId, collectionIds] of this.collectionIdsByBook) {
      if (!this.books.has(bookId)) {
        throw this.badRecord('bookCollections', { bookId }, 'bookId', DANGLING);
      }
      if (!collectionIds.every((id) => this.has('collections', id))) {
        throw this.badRecord('bookCollections', { bookId }, 'collectionId', DANGLING);
      }
    }
    for (const [id, { title, mainCoverId }] of this.books) {
      if (mainCoverId && !this.coversByBook.get(id)?.some((cover) => cover.id === mainCoverId)) {
        throw this.badRecord('books', { title }, 'mainCoverId', DANGLING);
      }
    }
  }

  /** Names a record by its title or its book's, so that the reader knows it. An id comes last. */
  badRecord(
    list: BackupList | 'settings',
    record: unknown,
    field: string,
    reason: Message,
  ): Problem {
    const { title, name, id, bookId } = Object(record) as UncheckedRow;
    const labels = [title, name, this.books.get(bookId as string)?.title, id, bookId];
    const label = labels.find((text) => typeof text === 'string' && text.trim());
    return new Problem('backup.badRecord', {
      label: typeof label === 'string' ? clip(label, 40) : list,
      list,
      field,
      reason,
    });
  }

  private claimName(collection: Collection): void {
    try {
      collection.name = checkCollectionName(collection.name, (key) => this.nameKeys.has(key));
    } catch (reason) {
      throw this.badRecord('collections', collection, 'name', reason as Problem);
    }
    this.nameKeys.add(collectionNameKey(collection.name));
  }

  private parse<K extends Kind>(kind: K, record: unknown): RecordOf<K> {
    return this.parseWith(RECORD_KINDS[kind].schema, kind, record);
  }

  private parseWith<Schema extends v.GenericSchema>(
    schema: Schema,
    list: BackupList | 'settings',
    record: unknown,
  ): v.InferOutput<Schema> {
    const result = v.safeParse(schema, record, { abortEarly: true });
    if (result.success) return result.output;
    const [issue] = result.issues;
    throw this.badRecord(list, record, v.getDotPath(issue) ?? list, describeIssue(issue));
  }
}
