import { inject, Injectable } from '@angular/core';
import { firstValueFrom, map } from 'rxjs';
import type { BookFields } from '#models/book/book';
import { readEditionDetails } from '#models/lookup/open-library';
import { Remote } from './remote';
import type { Urgency } from './request-queue';
import { isNotFound } from './source-failure';

/** The page count and the description, which no search reply holds. */
@Injectable({ providedIn: 'root' })
export class RemoteDetails {
  private readonly remote = inject(Remote);

  /** Empty if the source has none. Rejects if asking again may help. */
  find(url: string, urgency?: Urgency): Promise<Partial<BookFields>> {
    const details$ = this.remote.json(url, urgency).pipe(map(readEditionDetails));
    return firstValueFrom(details$).catch((error: unknown) => {
      if (isNotFound(error)) return {};
      throw error;
    });
  }
}
