import { inject, Injectable } from '@angular/core';
import { catchError, map, merge, type Observable, of, scan, startWith } from 'rxjs';
import type { BookSource, TitleQuery } from '#models/lookup/book-source';
import { crossref } from '#models/lookup/crossref';
import { addEditions, type Edition, fitsTitle } from '#models/lookup/edition';
import { openLibrary } from '#models/lookup/open-library';
import type { Message } from '#models/text/message';
import { Remote } from './remote';
import { describeSourceFailure, gotNoAnswer } from './source-failure';
import type { Urgency } from './request-queue';

const SOURCES = [crossref, openLibrary];

export interface LookupState {
  isbn13: string | null;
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

  byIsbn(isbn13: string, urgency?: Urgency): Observable<LookupState> {
    return this.askAll(isbn13, (source) =>
      this.remote
        .json(source.searchUrl(isbn13), urgency)
        .pipe(map((reply) => source.readEditions(reply, isbn13))),
    );
  }

  byTitle(query: TitleQuery): Observable<LookupState> {
    return this.askAll(null, (source) =>
      this.remote.json(source.titleUrl(query)).pipe(
        map((reply) =>
          source
            .readEditions(reply, null)
            .filter((one) => fitsTitle(one, query.title))
            .map((one) => ({ ...one, isByTitle: true })),
        ),
      ),
    );
  }

  /** Asks every source at once, and emits again as each one answers. */
  private askAll(
    isbn13: string | null,
    ask: (source: BookSource) => Observable<Edition[]>,
  ): Observable<LookupState> {
    const start = { isbn13, editions: [], failures: [], pending: SOURCES.length, isOffline: false };
    if (!navigator.onLine) return of({ ...start, pending: 0, isOffline: true });
    return merge(...SOURCES.map((source) => this.answerOf(source, ask(source)))).pipe(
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

  private answerOf(source: BookSource, arriving: Observable<Edition[]>): Observable<Answer> {
    return arriving.pipe(
      map((editions) => ({ editions, failures: [], isOffline: false })),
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
