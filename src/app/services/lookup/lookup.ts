import { inject, Injectable } from '@angular/core';
import { catchError, map, merge, type Observable, of, scan, startWith } from 'rxjs';
import type { BookSource } from '../../models/lookup/book-source';
import { crossref } from '../../models/lookup/crossref';
import { addEditions, type Edition } from '../../models/lookup/edition';
import { openLibrary } from '../../models/lookup/open-library';
import type { Message } from '../../models/text/problem';
import { Remote } from './remote';
import { describeSourceFailure, gotNoAnswer } from './source-failure';
import type { Urgency } from './request-queue';

const SOURCES = [crossref, openLibrary];

interface LookupState {
  isbn13: string;
  editions: Edition[];
  failures: Message[];
  /** How many sources have yet to answer. */
  pending: number;
  isOffline: boolean;
}

type Answer = Pick<LookupState, 'editions' | 'failures' | 'isOffline'>;

@Injectable({ providedIn: 'root' })
export class Lookup {
  private readonly remote = inject(Remote);

  /** Asks every source at once, and emits again as each one answers. */
  byIsbn(isbn13: string, urgency?: Urgency): Observable<LookupState> {
    const start = { isbn13, editions: [], failures: [], pending: SOURCES.length, isOffline: false };
    if (!navigator.onLine) return of({ ...start, pending: 0, isOffline: true });
    return merge(...SOURCES.map((source) => this.ask(source, isbn13, urgency))).pipe(
      scan<Answer, LookupState>(
        (state, answer) => ({
          isbn13,
          editions: addEditions(state.editions, answer.editions),
          failures: [...state.failures, ...answer.failures],
          pending: state.pending - 1,
          // A device may call itself online while nothing gets through.
          isOffline: answer.isOffline && (state.isOffline || state.pending === SOURCES.length),
        }),
        start,
      ),
      startWith(start),
    );
  }

  private ask(source: BookSource, isbn13: string, urgency?: Urgency): Observable<Answer> {
    return this.remote.json(source.searchUrl(isbn13), urgency).pipe(
      map((reply) => ({
        editions: source.readEditions(reply, isbn13),
        failures: [],
        isOffline: false,
      })),
      catchError((error) =>
        of({
          editions: [],
          failures: [describeSourceFailure(error, source.name)],
          isOffline: gotNoAnswer(error),
        }),
      ),
    );
  }
}
