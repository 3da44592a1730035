import { BackupLedger, badRecord } from '../models/backup-ledger';
import type { BackupItem } from '../models/backup-schema';
import { batches } from '../models/batches';
import type { Book } from '../models/book';
import { type Cover, mainCoverOf } from '../models/cover';
import { Problem } from '../models/problem';
import { packOf, toShelfEntry } from '../models/shelf-entry';
import { fromBase64 } from './base64';
import type { ImageWork } from './image-work';
import { type Head, type LibraryDb, ONLY_ROW } from './library-db';

export type OnProgress = (fraction: number) => void;

const IMAGES_AT_ONCE = 16;
const PACKS_PER_WRITE = 16;

/** Builds a library from the records of a backup or safety copy, in a database not yet in use. */
export class LibraryStage {
  readonly ledger = new BackupLedger();
  /** The covers whose image could not be read, by id. They are left out. */
  readonly damagedCovers = new Map<string, Problem>();
  /** The last images are stored while the next records are read. */
  imagesStored = Promise.resolve();
  /** Checked books wait in blobs, outside the JavaScript heap, until their links are known. */
  private readonly checkedBooks: Blob[] = [];

  constructor(
    private readonly db: LibraryDb,
    private readonly images: ImageWork,
  ) {}

  /** Throws at the first bad record. */
  async add(items: BackupItem[]): Promise<void> {
    const books: Book[] = [];
    const images: { cover: Cover; base64: string }[] = [];
    for (const { key, value } of items) {
      if (key === 'books') books.push(this.ledger.addBook(value));
      else if (key === 'covers') images.push(this.ledger.addCover(value));
      else if (key === 'bookCollections') this.ledger.addLink(value);
      else if (key === 'collections') this.ledger.addCollection(value);
      else if (key === 'settings') this.ledger.addSettings(value);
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
    const { db, ledger } = this;
    const { revision } = head;
    await this.imagesStored;
    const entriesByPack: string[][] = [];
    for (const [index, blob] of this.checkedBooks.entries()) {
      const books = JSON.parse(await blob.text()) as Book[];
      await this.storeBooks(books);
      for (const book of books) {
        const entry = toShelfEntry(book, this.collectionIdsOf(book), revision);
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
    await db.collections.bulkAdd([...ledger.collections.values()]);
    await db.head.add(
      { ...head, bookCount: ledger.counts.books, settings: ledger.settings },
      ONLY_ROW,
    );
  }

  private collectionIdsOf(book: Book): string[] {
    const ids = this.ledger.collectionIdsByBook.get(book.id) ?? [];
    return ids.filter((id) => this.ledger.collections.has(id));
  }

  private async storeBooks(books: Book[]): Promise<void> {
    const { db } = this;
    const covers = books.flatMap((book) => {
      const all = this.ledger.coversByBook.get(book.id) ?? [];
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
