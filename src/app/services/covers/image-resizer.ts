import { Injectable } from '@angular/core';
import type { Remote } from 'comlink';
import { BehaviorSubject, firstValueFrom, shareReplay, switchMap } from 'rxjs';
import type { CoverKind, NewCover, Size } from '#models/covers/cover';
import { withWorker } from '#services/platform/workers';
import type { Encoder } from './image.worker';

/** Resizes images in a worker, where a large photo does not freeze the screen. */
@Injectable({ providedIn: 'root' })
export class ImageResizer {
  /** One worker serves every call. If it fails, the next call starts another. */
  private readonly encoder$ = withWorker(
    () => new Worker(new URL('./image.worker', import.meta.url), { type: 'module' }),
    (encoder: Remote<Encoder>) => new BehaviorSubject(encoder),
  ).pipe(shareReplay(1));

  constructor() {
    // It loads while the reader picks the photo.
    this.encoder$.subscribe({ error: console.warn });
  }

  makeCover(file: Blob, kind: CoverKind): Promise<NewCover> {
    return firstValueFrom(this.encoder$.pipe(switchMap((encoder) => encoder.cover(file, kind))));
  }

  /** Null for an image that cannot be read. */
  makeMiniature(jpeg: ArrayBuffer, box: Size): Promise<ArrayBuffer | null> {
    return firstValueFrom(this.encoder$.pipe(switchMap((encoder) => encoder.miniature(jpeg, box))));
  }

  /** For a cover from a backup. Throws unless it is a whole JPEG within the size limit. */
  makeThumbnail(jpeg: ArrayBuffer): Promise<ArrayBuffer> {
    return firstValueFrom(this.encoder$.pipe(switchMap((encoder) => encoder.thumbnail(jpeg))));
  }
}
