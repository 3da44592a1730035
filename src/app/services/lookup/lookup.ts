import { inject, Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { catchError, map, merge, type Observable, of, scan, startWith, switchMap } from 'rxjs';
import type { BookSource, TitleQuery } from '#models/lookup/book-source';
import { crossref } from '#models/lookup/crossref';
import { addEditions, type Edition, fitsTitle } from '#models/lookup/edition';
import {
  libraryOfIsbn,
  libraryOfLanguage,
  type NationalLibrary,
} from '#models/lookup/libraries/national-libraries';
import { openLibrary } from '#models/lookup/open-library';
import type { Message } from '#models/text/message';
import { Language } from '#services/settings/language';
import { Remote } from './remote';
import { describeSourceFailure, gotNoAnswer, isTimeout } from './source-failure';
import type { Urgency } from './request-queue';

const SOURCES = [crossref, openLibrary];

export interface LookupState {
  isbn13: string | null;
  editions: Edition[];
  failures: Message[];
  /** That a browser did not reach the national library, which may never let it. It is no failure. */
  remark: Message | null;
  /** How many sources have yet to answer. */
  pending: number;
  isOffline: boolean;
}

type Answer = Omit<LookupState, 'isbn13' | 'pending'>;

interface Question {
  isbn13: string | null;
  library: NationalLibrary | undefined;
  urgency?: Urgency;
  urlAt(source: BookSource<unknown>): string;
  cardsOf(editions: Edition[]): Edition[];
}

const NOTHING: Answer = { editions: [], failures: [], remark: null, isOffline: false };

function failed(error: unknown, source: string): Answer {
  const failures = [describeSourceFailure(error, source)];
  return { ...NOTHING, failures, isOffline: gotNoAnswer(error) };
}

function libraryFailed(error: unknown, source: string): Answer {
  const answer = failed(error, source);
  if (Capacitor.isNativePlatform() || !(answer.isOffline || isTimeout(error))) return answer;
  return { ...answer, failures: [], remark: { key: 'lookup.notReached', params: { source } } };
}

@Injectable({ providedIn: 'root' })
export class Lookup {
  private readonly remote = inject(Remote);
  private readonly uiLanguage = inject(Language).current;

  byIsbn(isbn13: string, urgency?: Urgency): Observable<LookupState> {
    return this.askAll({
      isbn13,
      library: libraryOfIsbn(isbn13),
      urgency,
      urlAt: (source) => source.searchUrl(isbn13),
      cardsOf: (editions) => editions,
    });
  }

  byTitle(query: TitleQuery): Observable<LookupState> {
    return this.askAll({
      isbn13: null,
      library: this.libraryFor(query),
      urlAt: (source) => source.titleUrl(query),
      cardsOf: (editions) =>
        editions
          .filter((one) => fitsTitle(one, query.title))
          .map((one) => ({ ...one, isByTitle: true })),
    });
  }

  /** The one that a search by title asks. */
  libraryFor({ language }: TitleQuery): NationalLibrary | undefined {
    return libraryOfLanguage(language || this.uiLanguage());
  }

  /** Asks every source at once, and emits again as each one answers. */
  private askAll(question: Question): Observable<LookupState> {
    const { isbn13, library } = question;
    if (!navigator.onLine) return of({ ...NOTHING, isbn13, pending: 0, isOffline: true });
    const answers = SOURCES.map((source) => this.askSource(source, question));
    if (library) answers.push(this.askLibrary(library, question));
    const start = { ...NOTHING, isbn13, pending: answers.length };
    return merge(...answers).pipe(
      scan<Answer, LookupState>(
        (state, answer) => ({
          isbn13,
          editions: addEditions(state.editions, question.cardsOf(answer.editions)),
          failures: [...state.failures, ...answer.failures],
          remark: state.remark ?? answer.remark,
          pending: state.pending - 1,
          // A device may call itself online while nothing gets through.
          isOffline: answer.isOffline && (state.isOffline || state === start),
        }),
        start,
      ),
      startWith(start),
    );
  }

  private askSource(source: BookSource, question: Question): Observable<Answer> {
    return this.remote.json(question.urlAt(source), question.urgency).pipe(
      map((reply) => ({ ...NOTHING, editions: source.readEditions(reply, question.isbn13) })),
      catchError((error) => of(failed(error, source.name))),
    );
  }

  private askLibrary(library: NationalLibrary, question: Question): Observable<Answer> {
    return this.remote.catalogue(question.urlAt(library), question.urgency).pipe(
      switchMap((reply) => library.readEditions(reply, question.isbn13)),
      map((editions) => ({ ...NOTHING, editions })),
      catchError((error) => of(libraryFailed(error, library.name))),
    );
  }
}
