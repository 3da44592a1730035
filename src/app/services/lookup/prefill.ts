import { inject, Injectable } from '@angular/core';
import { firstValueFrom } from 'rxjs';
import type { BookFields } from '../../models/book/book';
import type { NewCover } from '../../models/covers/cover';
import type { Edition } from '../../models/lookup/edition';
import { readEditionDetails } from '../../models/lookup/open-library';
import { ImageResizer } from '../covers/image-resizer';
import { Remote } from './remote';

/** How a new book starts. The promises are still on their way, and give null if they fail. */
export interface Draft {
  fields: Partial<BookFields>;
  details?: Promise<Partial<BookFields> | null>;
  cover?: Promise<NewCover | null>;
}

/** Hands a draft from the Add screen to the Edit screen, once. */
@Injectable({ providedIn: 'root' })
export class Prefill {
  private readonly remote = inject(Remote);
  private readonly images = inject(ImageResizer);
  private draft: Draft | null = null;

  offerIsbn(isbn13: string): void {
    this.draft = { fields: { isbn13 } };
  }

  offerEdition({ fields, cover, detailsUrl }: Edition): void {
    this.draft = { fields };
    if (detailsUrl) {
      this.draft.details = firstValueFrom(this.remote.json(detailsUrl))
        .then(readEditionDetails)
        .catch(() => null);
    }
    if (cover) {
      this.draft.cover = firstValueFrom(this.remote.file(cover.fullUrl))
        .then((file) => this.images.makeCover(file, 'fetched'))
        .catch(() => null);
    }
  }

  take(): Draft {
    const draft = this.draft ?? { fields: {} };
    this.draft = null;
    return draft;
  }
}
