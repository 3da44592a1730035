import { inject, Injectable, Injector } from '@angular/core';
import { fromUint8Array } from 'js-base64';
import { catchError, defer, map, Observable, of, ReplaySubject, switchMap } from 'rxjs';
import { isJpeg } from '#models/covers/cover';
import { Database } from '#services/storage/database';
import type { StoredImage } from '#services/storage/tables';

type Size = 'thumbnail' | 'full';

function objectUrl(jpeg: ArrayBuffer): Observable<string> {
  return new Observable((subscriber) => {
    const url = URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' }));
    subscriber.next(url);
    return () => URL.revokeObjectURL(url);
  });
}

/** An object URL waits for the browser's own process, which is too slow for a scrolling list. */
function dataUrl(jpeg: ArrayBuffer): string {
  return `data:image/jpeg;base64,${fromUint8Array(new Uint8Array(jpeg))}`;
}

@Injectable({ providedIn: 'root' })
export class CoverImages {
  private readonly database = inject(Database);
  private readonly injector = inject(Injector);
  private readonly wanted: string[] = [];
  private batch?: Promise<(StoredImage | undefined)[]>;
  private ahead = new Map<string, Observable<ArrayBuffer>>();

  /** Takes a cover's id or bytes. The image stays in memory only while it is subscribed to. */
  urlOf(image: string | ArrayBuffer, size: Size): Observable<string> {
    const bytes = typeof image === 'string' ? this.bytesOf(image, size) : of(image);
    return bytes.pipe(size === 'full' ? switchMap(objectUrl) : map(dataUrl));
  }

  /** Holds these thumbnails until the next call, so that they show without a wait. */
  readAhead(coverIds: readonly string[]): void {
    this.ahead = new Map(coverIds.map((id) => [id, this.ahead.get(id) ?? this.hold(id)]));
  }

  private hold(coverId: string): Observable<ArrayBuffer> {
    const held = new ReplaySubject<ArrayBuffer>();
    this.bytesOf(coverId, 'thumbnail').subscribe(held);
    return held;
  }

  private bytesOf(coverId: string, size: Size): Observable<ArrayBuffer> {
    const stored = defer(() => this.load(coverId, size));
    const held = size === 'thumbnail' && this.ahead.get(coverId);
    return held ? held.pipe(catchError(() => stored)) : stored;
  }

  private async load(coverId: string, size: Size): Promise<ArrayBuffer> {
    if (size === 'full') return this.image(coverId);
    const stored = await this.thumbnail(coverId).catch(() => undefined);
    return isJpeg(stored?.jpeg) ? stored.jpeg : this.remakeThumbnail(coverId);
  }

  private async image(coverId: string): Promise<ArrayBuffer> {
    const image = await this.database.read((db) => db.images.get(coverId));
    if (!isJpeg(image?.jpeg)) throw new Error(`Cover ${coverId} has no image.`);
    return image.jpeg;
  }

  private async remakeThumbnail(id: string): Promise<ArrayBuffer> {
    const image = await this.image(id);
    const { ImageResizer } = await import('./image-resizer');
    const jpeg = await this.injector.get(ImageResizer).makeThumbnail(image);
    this.database
      .writeCache(async (db) => (await db.covers.get(id)) && db.thumbnails.put({ id, jpeg }))
      .catch(console.warn);
    return jpeg;
  }

  /** Covers that are drawn together share one transaction, which costs more than a read in it. */
  private async thumbnail(coverId: string): Promise<StoredImage | undefined> {
    const index = this.wanted.push(coverId) - 1;
    if (index === 0) {
      this.batch = Promise.resolve().then(() => {
        const ids = this.wanted.splice(0);
        return this.database.read((db) => db.thumbnails.bulkGet(ids));
      });
    }
    return (await this.batch)?.[index];
  }
}
