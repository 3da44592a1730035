import { inject, Injectable } from '@angular/core';
import { catchError, firstValueFrom, map, type Observable, of, throwError } from 'rxjs';
import type { BookFields } from '#models/book/book';
import { readEditionDetails } from '#models/lookup/open-library';
import { Remote } from './remote';
import type { Urgency } from './request-queue';
import { isNotFound } from './source-failure';

/** What only an edition's own record holds, such as its page count and contributors. */
@Injectable({ providedIn: 'root' })
export class RemoteDetails {
  private readonly remote = inject(Remote);

  /** Empty if the source has none. Fails if asking again may help. */
  ask(url: string, urgency?: Urgency): Observable<Partial<BookFields>> {
    return this.remote.json(url, urgency).pipe(
      map(readEditionDetails),
      catchError((error: unknown) => (isNotFound(error) ? of({}) : throwError(() => error))),
    );
  }

  find(url: string, urgency?: Urgency): Promise<Partial<BookFields>> {
    return firstValueFrom(this.ask(url, urgency));
  }
}
