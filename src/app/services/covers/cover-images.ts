import { inject, Injectable } from '@angular/core';
import { from, Observable, of, switchMap } from 'rxjs';
import { Database } from '../storage/database';

function objectUrl(jpeg: ArrayBuffer): Observable<string> {
  return new Observable((subscriber) => {
    const url = URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' }));
    subscriber.next(url);
    return () => URL.revokeObjectURL(url);
  });
}

@Injectable({ providedIn: 'root' })
export class CoverImages {
  private readonly database = inject(Database);

  /** Takes a cover's id or bytes. The image stays in memory only while it is subscribed to. */
  urlOf(image: string | ArrayBuffer, size: 'thumbnail' | 'full'): Observable<string> {
    const bytes = typeof image === 'string' ? from(this.load(image, size)) : of(image);
    return bytes.pipe(switchMap(objectUrl));
  }

  private async load(coverId: string, size: 'thumbnail' | 'full'): Promise<ArrayBuffer> {
    const image = await this.database.read((db) =>
      (size === 'full' ? db.images : db.thumbnails).get(coverId),
    );
    if (!image) throw new Error(`Cover ${coverId} has no image.`);
    return image.jpeg;
  }
}
