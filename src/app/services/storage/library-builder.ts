import { BackupChecker, badRecord } from '../../models/backup/backup-checker';
import type { BackupItem } from '../../models/backup/backup-schema';
import { batches } from '../../models/storage/batches';
import type { Book } from '../../models/book/book';
import { type Cover, mainCoverOf } from '../../models/covers/cover';
import { Problem } from '../../models/text/problem';
import { packOf, toCatalogEntry } from '../../models/catalog/catalog-entry';
import { fromBase64 } from '../platform/base64';
import type { ImageResizer } from '../covers/image-resizer';
import { type Head, type LibraryDb, ONLY_ROW } from './tables';

export type OnProgress = (fraction: number) => void;

const IMAGES_AT_ONCE = 16;
const PACKS_PER_WRITE = 16;

/** Builds a library from the records of a backup or safety copy, in a database not yet in use. */
export class LibraryBuilder {
  readonly checker = new BackupChecker();
  /** The covers whose image could not be read, by id. They are left out. */
  readonly damagedCovers = new Map<string, Problem>();
  /** The last images are stored while the next records are read. */
  imagesStored = Promise.resolve();
  /** Checked books wait in blobs, outside the JavaScript heap, until their links are known. */
  private readonly checkedBooks: Blob[] = [];

  constructor(
    private readonly db: LibraryDb,
    private readonly images: ImageResizer,
  ) {}

  /** Throws at the first bad record. */
  async add(items: BackupItem[]): Promise<void> {
    const books: Book[] = [];
    const images: { cover: Cover; base64: string }[] = [];
    for (const { key, value } of items) {
      if (key === 'books') books.push(this.checker.addBook(value));
      else if (key === 'covers') images.push(this.checker.addCover(value));
      else if (key === 'bookCollections') this.checker.addLink(value);
      else if (key === 'collections') this.checker.addCollection(value);
      else if (key === 'settings') this.checker.addSettings(value);
    }
    if (books.length > 0) this.checkedBooks.push(new Blob([JSON.stringify(books)]));
    for (const batch of batches(images, IMAGES_AT_ONCE)) {
      await this.imagesStored;
      this.imagesStored = this.storeImages(batch);
      // Whoever awaits it next gets the error.
      this.imagesStored.catch(() => undefined);
    }
  }

  /** Writes all that was added. The head comes last, since it marks a library as whole. */
  async finish(head: Head, onProgress?: OnProgress): Promise<void> {
    const { db, checker } = this;
    const { revision } = head;
    await this.imagesStored;
    const entriesByPack: string[][] = [];
    for (const [index, blob] of this.checkedBooks.entries()) {
      const books = JSON.parse(await blob.text()) as Book[];
      await this.storeBooks(books);
      for (const book of books) {
        const entry = toCatalogEntry(book, this.collectionIdsOf(book), revision);
        (entriesByPack[packOf(book.id)] ??= []).push(JSON.stringify(entry));
      }
      onProgress?.(index / this.checkedBooks.length);
    }
    const packIds = Object.keys(entriesByPack).map(Number);
    for (const ids of batches(packIds, PACKS_PER_WRITE)) {
      await db.packs.bulkAdd(
        ids.map((id) => ({ id, revision, json: `[${entriesByPack[id]?.join()}]` })),
      );
    }
    await db.collections.bulkAdd([...checker.collections.values()]);
    await db.head.add(
      { ...head, bookCount: checker.counts.books, settings: checker.settings },
      ONLY_ROW,
    );
  }

  private collectionIdsOf(book: Book): string[] {
    const ids = this.checker.collectionIdsByBook.get(book.id) ?? [];
    return ids.filter((id) => this.checker.collections.has(id));
  }

  private async storeBooks(books: Book[]): Promise<void> {
    const { db } = this;
    const covers = books.flatMap((book) => {
      const all = this.checker.coversByBook.get(book.id) ?? [];
      const whole = all.filter(({ id }) => !this.damagedCovers.has(id));
      book.mainCoverId = mainCoverOf(
        book.mainCoverId,
        whole.map(({ id }) => id),
      );
      return whole;
    });
    const links = books.flatMap((book) =>
      this.collectionIdsOf(book).map((collectionId) => ({ bookId: book.id, collectionId })),
    );
    await db.transaction('rw', db.books, db.covers, db.bookCollections, () =>
      Promise.all([
        db.books.bulkAdd(books),
        db.covers.bulkAdd(covers),
        db.bookCollections.bulkAdd(links),
      ]),
    );
  }

  private async storeImages(images: { cover: Cover; base64: string }[]): Promise<void> {
    const { db } = this;
    const decoded = await Promise.all(
      images.map(async ({ cover, base64 }) => {
        try {
          const jpeg = fromBase64(base64);
          return [{ id: cover.id, jpeg, thumbnail: await this.images.makeThumbnail(jpeg) }];
        } catch (error) {
          const reason = error instanceof Problem ? error : { key: 'covers.unreadable' };
          // A worker that did not start says nothing about the image.
          if (reason.key === 'errors.notLoaded') throw error;
          this.damagedCovers.set(cover.id, badRecord('covers', cover, 'jpeg', reason));
          return [];
        }
      }),
    );
    const whole = decoded.flat();
    await db.transaction('rw', db.images, db.thumbnails, () =>
      Promise.all([
        db.images.bulkAdd(whole.map(({ id, jpeg }) => ({ id, jpeg }))),
        db.thumbnails.bulkAdd(whole.map(({ id, thumbnail }) => ({ id, jpeg: thumbnail }))),
      ]),
    );
  }
}
