import { cmp } from 'dexie';
import { toUint8Array } from 'js-base64';
import type { Cover } from '#models/covers/cover';
import { Problem } from '#models/failures/problem';
import { batches } from '#models/storage/batches';
import type { Message, OnProgress } from '#models/text/message';
import type { ImageResizer } from '#services/covers/image-resizer';
import { type Reader, readImages } from '#services/storage/row-reads';
import type { LibraryDb, StoredImage } from '#services/storage/tables';

export interface EncodedCover {
  cover: Cover;
  base64: string;
}

export interface ImageRows {
  images: StoredImage[];
  thumbnails: StoredImage[];
}

export const IMAGES_AT_ONCE = 16;

/** Those that are there, and whole. */
export async function readImageRows(db: LibraryDb, ids: string[]): Promise<ImageRows> {
  const rowsOf = async (table: LibraryDb['images']): Promise<StoredImage[]> =>
    (await readImages(table, ids)).flatMap((jpeg, at) =>
      jpeg ? { id: ids[at] as string, jpeg } : [],
    );
  return { images: await rowsOf(db.images), thumbnails: await rowsOf(db.thumbnails) };
}

export function putImageRows(db: LibraryDb, { images, thumbnails }: ImageRows): Promise<unknown> {
  return db.transaction('rw', db.images, db.thumbnails, () =>
    Promise.all([db.images.bulkPut(images), db.thumbnails.bulkPut(thumbnails)]),
  );
}

/** The images of a backup. Those that the present library has too are neither decoded nor stored. */
export class IncomingImages {
  readonly damagedIds = new Set<string>();
  /** Of the images that the present library has, byte for byte. */
  readonly knownIds = new Set<string>();
  knownBytes = 0;

  constructor(
    private readonly db: LibraryDb,
    private readonly resizer: ImageResizer,
    private readonly present?: Reader,
  ) {}

  async store(
    covers: EncodedCover[],
    onDamage: (cover: Cover, reason: Message) => void,
  ): Promise<void> {
    const ids = covers.map(({ cover }) => cover.id);
    // An import is the way out of a library that cannot be read.
    const own = await this.present?.((db) => readImages(db.images, ids)).catch(() => undefined);
    const rows: ImageRows = { images: [], thumbnails: [] };
    await Promise.all(
      covers.map(async ({ cover, base64 }, at) => {
        try {
          await this.take(cover.id, toUint8Array(base64).buffer, own?.[at], rows);
        } catch (error) {
          const reason: Message = error instanceof Problem ? error : { key: 'covers.unreadable' };
          // A worker that did not start says nothing about the image.
          if (reason.key === 'errors.notLoaded') throw error;
          this.damagedIds.add(cover.id);
          onDamage(cover, reason);
        }
      }),
    );
    if (rows.images.length > 0) await putImageRows(this.db, rows);
  }

  /** A new library needs its own copy of the known images. */
  async copyKnown(onProgress: OnProgress): Promise<void> {
    let done = 0;
    for (const ids of batches(this.knownIds, IMAGES_AT_ONCE)) {
      const rows = await this.present?.((db) => readImageRows(db, ids));
      if (rows?.images.length !== ids.length) throw new Problem('backup.chooseAgain');
      await putImageRows(this.db, rows);
      onProgress((done += ids.length) / this.knownIds.size);
    }
  }

  private async take(
    id: string,
    jpeg: ArrayBuffer,
    own: ArrayBuffer | null | undefined,
    rows: ImageRows,
  ): Promise<void> {
    if (own && cmp(own, jpeg) === 0) {
      this.knownIds.add(id);
      this.knownBytes += jpeg.byteLength;
      return;
    }
    const thumbnail = await this.resizer.makeThumbnail(jpeg);
    rows.images.push({ id, jpeg });
    rows.thumbnails.push({ id, jpeg: thumbnail });
  }
}
