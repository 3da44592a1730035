import { inject, Injectable } from '@angular/core';
import { firstValueFrom } from 'rxjs';
import type { NewCover } from '../../models/covers/cover';
import type { Edition } from '../../models/lookup/edition';
import { openLibrary } from '../../models/lookup/open-library';
import { Problem } from '../../models/text/problem';
import { ImageResizer } from '../covers/image-resizer';
import { Remote } from './remote';
import type { Urgency } from './request-queue';

type CoverUrls = NonNullable<Edition['cover']>;

@Injectable({ providedIn: 'root' })
export class RemoteCovers {
  private readonly remote = inject(Remote);
  private readonly images = inject(ImageResizer);

  /** The large picture, else the one that the card showed. Null if neither comes. */
  fetch({ fullUrl, cardUrl }: CoverUrls, urgency?: Urgency): Promise<NewCover | null> {
    const download = async (url: string): Promise<NewCover> =>
      this.images.makeCover(await firstValueFrom(this.remote.file(url, urgency)), 'fetched');
    return download(fullUrl)
      .catch(() => download(cardUrl))
      .catch(() => null);
  }

  async fetchByIsbn(isbn13: string): Promise<NewCover> {
    const editions = await firstValueFrom(this.remote.json(openLibrary.searchUrl(isbn13)))
      .then((reply) => openLibrary.readEditions(reply, isbn13))
      .catch(() => null);
    const urls = editions?.find(({ cover }) => cover)?.cover;
    const cover = urls && (await this.fetch(urls));
    if (cover) return cover;
    throw new Problem(editions && !urls ? 'covers.noneFound' : 'covers.fetchFailed');
  }
}
