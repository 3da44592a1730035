import { inject, Injectable } from '@angular/core';
import { catchError, firstValueFrom, type Observable, of, switchMap, throwError } from 'rxjs';
import type { NewCover } from '#models/covers/cover';
import type { Edition } from '#models/lookup/edition';
import { openLibrary } from '#models/lookup/open-library';
import { Problem } from '#models/failures/problem';
import { ImageResizer } from '#services/covers/image-resizer';
import { Remote } from './remote';
import type { Urgency } from './request-queue';
import { isNotFound } from './source-failure';

type CoverUrls = NonNullable<Edition['cover']>;

@Injectable({ providedIn: 'root' })
export class RemoteCovers {
  private readonly remote = inject(Remote);
  private readonly images = inject(ImageResizer);

  /** The large picture, else the one that the card showed. Null if neither comes. */
  fetch(urls: CoverUrls, urgency?: Urgency): Promise<NewCover | null> {
    return this.find(urls, urgency).catch(() => null);
  }

  find(urls: CoverUrls, urgency?: Urgency): Promise<NewCover | null> {
    return firstValueFrom(this.ask(urls, urgency));
  }

  /** Null if the source has no usable picture. Fails if asking again may help. */
  ask(urls: CoverUrls, urgency?: Urgency): Observable<NewCover | null> {
    return this.download(urls, urgency).pipe(
      catchError((error: unknown) => {
        const isUnusable = error instanceof Problem && error.key.startsWith('covers.');
        return isUnusable || isNotFound(error) ? of(null) : throwError(() => error);
      }),
    );
  }

  /** Emits null if Open Library has no cover for the ISBN. */
  findByIsbn(isbn13: string, urgency?: Urgency): Observable<NewCover | null> {
    return this.remote.json(openLibrary.searchUrl(isbn13), urgency).pipe(
      switchMap((reply) => {
        const urls = openLibrary.readEditions(reply, isbn13).find(({ cover }) => cover)?.cover;
        if (!urls) return of(null);
        return this.download(urls, urgency).pipe(
          catchError((error: unknown) => (isNotFound(error) ? of(null) : throwError(() => error))),
        );
      }),
    );
  }

  async fetchByIsbn(isbn13: string): Promise<NewCover> {
    const cover = await firstValueFrom(this.findByIsbn(isbn13)).catch(() => {
      throw new Problem('covers.fetchFailed');
    });
    if (!cover) throw new Problem('covers.noneFound');
    return cover;
  }

  private download({ fullUrl, cardUrl }: CoverUrls, urgency?: Urgency): Observable<NewCover> {
    const from = (url: string): Observable<NewCover> =>
      this.remote
        .file(url, urgency)
        .pipe(switchMap((file) => this.images.makeCover(file, 'fetched')));
    return from(fullUrl).pipe(catchError(() => from(cardUrl)));
  }
}
