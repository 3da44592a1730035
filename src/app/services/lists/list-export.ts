import { inject, Injectable, Injector } from '@angular/core';
import { fromUint8Array } from 'js-base64';
import type { Destination } from '#models/backup/export-target';
import { localDay } from '#models/book/reading-dates';
import { COVER_BOX } from '#models/lists/hand-over/catalogue-writer';
import type { ExportedBook, ListForm } from '#models/lists/hand-over/writer';
import { batches } from '#models/storage/batches';
import type { Message, OnProgress } from '#models/text/message';
import { openExportTarget } from '#services/backup/export-target';
import { ImageResizer } from '#services/covers/image-resizer';
import { Database } from '#services/storage/database';
import { readBooks, readImages, ROWS_AT_ONCE } from '#services/storage/row-reads';
import { collectionsInOrder } from '#services/storage/tables';
import { coversIn, type ListOrder, ListWriters } from './list-writers';

const FILES: Record<ListForm, { name: string; ending: string; type: string }> = {
  table: { name: 'book-list', ending: 'csv', type: 'text/csv' },
  message: { name: 'book-list', ending: 'txt', type: 'text/plain' },
  catalogue: { name: 'book-catalogue', ending: 'html', type: 'text/html' },
};
const COVERS_AT_ONCE = 25;

/** Writes books in the order given. A list is no backup, so it does not count as one. */
@Injectable({ providedIn: 'root' })
export class ListExport {
  private readonly database = inject(Database);
  private readonly writers = inject(ListWriters);
  private readonly injector = inject(Injector);

  /** Null if the reader refused the file. Nothing is delivered if `onProgress` throws. */
  async toFile(
    order: ListOrder,
    onProgress: OnProgress,
    destination?: Destination,
  ): Promise<Message | null> {
    const { name, ending, type } = FILES[order.form];
    const today = localDay(new Date().toISOString());
    const target = await openExportTarget(`${name}-${today}.${ending}`, type);
    for await (const piece of this.pieces(order, onProgress)) if (piece) await target.append(piece);
    const delivery = await target.deliver(destination);
    if (typeof delivery === 'object') return { key: 'backup.savedAt', params: delivery };
    const key = delivery === 'taken' ? 'lists.exported' : 'lists.handedOver';
    return delivery === 'refused' ? null : { key, params: { count: order.entries.length } };
  }

  async toText(order: ListOrder): Promise<string> {
    let text = '';
    for await (const piece of this.pieces(order)) text += piece;
    return text;
  }

  private async *pieces(order: ListOrder, onProgress?: OnProgress): AsyncGenerator<string> {
    const writer = this.writers.for(order);
    const hasCovers = coversIn(order) === 'kept';
    const all = await this.database.read(collectionsInOrder);
    const nameById = new Map(all.map(({ id, name }) => [id, name]));
    yield writer.header();
    let done = 0;
    for (const piece of batches(order.entries, hasCovers ? COVERS_AT_ONCE : ROWS_AT_ONCE)) {
      const ids = piece.map(({ id }) => id);
      const records = await this.database.read((db) => readBooks(db, ids));
      const books = records.map(({ book, collectionIds }): ExportedBook => {
        const collections = collectionIds.flatMap((id) => nameById.get(id) ?? []);
        return Object.assign(book, { collections });
      });
      if (hasCovers) await Promise.all(books.map((book) => this.addCover(book)));
      yield writer.rows(books);
      done += piece.length;
      onProgress?.(done / order.entries.length);
    }
    yield writer.footer();
  }

  /** A thumbnail is only a cache, and a damaged image costs only that cover. */
  private async addCover(book: ExportedBook): Promise<void> {
    if (!book.mainCoverId) return;
    const ids = [book.mainCoverId];
    const [jpeg] = await this.database.read(async (db) => {
      const thumbnails = await readImages(db.thumbnails, ids);
      return thumbnails[0] ? thumbnails : readImages(db.images, ids);
    });
    const small = jpeg && (await this.injector.get(ImageResizer).makeMiniature(jpeg, COVER_BOX));
    if (small) book.cover = `data:image/jpeg;base64,${fromUint8Array(new Uint8Array(small))}`;
  }
}
