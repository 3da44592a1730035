import { inject, Injectable } from '@angular/core';
import { catchError, defer, firstValueFrom, forkJoin, last, map, of, switchMap } from 'rxjs';
import type { Observable } from 'rxjs';
import type { Book, BookFields } from '#models/book/book';
import { entriesOf } from '#models/book/book-change';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import type { NewCover } from '#models/covers/cover';
import { cardsFor, lacksDetails, missingDetails } from '#models/lookup/missing-details';
import { openLibrary } from '#models/lookup/open-library';
import type { Message } from '#models/text/message';
import { Books } from '#services/book/books';
import { Lookup, type LookupState } from '#services/lookup/lookup';
import { RemoteCovers } from '#services/lookup/remote-covers';
import { RemoteDetails } from '#services/lookup/remote-details';
import type { Urgency } from '#services/lookup/request-queue';
import { describeSourceFailure } from '#services/lookup/source-failure';
import { IsbnRun, type StepResult } from './isbn-run';

export interface Filling extends StepResult {
  filled: (keyof BookFields)[];
  /** The sources know the ISBN, but as another book's. */
  isOtherBook: boolean;
}

interface Findings extends LookupState {
  details: Partial<BookFields> | null;
  cover: NewCover | null;
}

/** A source that is busy counts before the others, since it ends a run. */
function failureOf({ failures, isOffline }: LookupState): Message | undefined {
  if (isOffline) return { key: 'lookup.offline' };
  return failures.find(({ key }) => key === 'lookup.busy') ?? failures[0];
}

/** Looks books up by their ISBN, and adds only what is blank. */
@Injectable({ providedIn: 'root' })
export class MissingDetails {
  private readonly books = inject(Books);
  private readonly lookup = inject(Lookup);
  private readonly covers = inject(RemoteCovers);
  private readonly details = inject(RemoteDetails);
  private readonly run = inject(IsbnRun);

  /** Resolves when the run ends. */
  fillAll(entries: readonly Pick<CatalogEntry, 'id' | 'isbn13'>[]): Promise<void> {
    const ids = new Set(entries.map(({ id }) => id));
    const lacking = async (isbn: string): Promise<Book[]> =>
      (await this.books.withIsbn(isbn)).filter((book) => ids.has(book.id) && lacksDetails(book));
    return this.run.start(
      {
        kind: 'details',
        isWanted: async (isbn) => (await lacking(isbn)).length > 0,
        ask: (isbn) =>
          defer(() => lacking(isbn)).pipe(
            switchMap((books) => this.find(isbn, books, 'background')),
            map((findings) => async () => this.save(await lacking(isbn), findings)),
          ),
      },
      new Set(entries.flatMap(({ isbn13 }) => isbn13 ?? [])),
    );
  }

  /** The reader waits for this one, so it goes ahead of a run. */
  async fillOne(book: Book, isbn13: string): Promise<Filling> {
    const findings = await firstValueFrom(this.find(isbn13, [book], 'awaited'));
    const copies = await this.books.withIsbn(isbn13);
    return this.save(
      copies.filter(({ id }) => id === book.id),
      findings,
    );
  }

  private find(isbn13: string, books: Book[], urgency: Urgency): Observable<Findings> {
    return this.lookup.byIsbn(isbn13, urgency).pipe(
      last(),
      switchMap((state) => this.withLateParts(state, books, urgency)),
    );
  }

  private withLateParts(state: LookupState, books: Book[], urgency: Urgency): Observable<Findings> {
    const cards = books.flatMap((book) => cardsFor(book, state.editions));
    const url = cards.find(({ detailsUrl }) => detailsUrl)?.detailsUrl;
    const lacksCover = books.some(({ mainCoverId }) => !mainCoverId);
    const urls = lacksCover && cards.find(({ cover }) => cover)?.cover;
    const failures = [...state.failures];
    const noteFailure = (error: unknown): Observable<null> => {
      failures.push(describeSourceFailure(error, openLibrary.name));
      return of(null);
    };
    return forkJoin({
      details: url ? this.details.ask(url, urgency).pipe(catchError(noteFailure)) : of(null),
      cover: urls ? this.covers.ask(urls, urgency).pipe(catchError(noteFailure)) : of(null),
    }).pipe(map((parts) => ({ ...state, ...parts, failures })));
  }

  private async save(books: Book[], findings: Findings): Promise<Filling> {
    const { editions } = findings;
    const remark = findings.isOffline ? null : findings.remark;
    const known = books.filter((book) => cardsFor(book, editions).length > 0);
    const filled: Filling['filled'] = [];
    for (const book of known) filled.push(...(await this.fill(book, findings)));
    const failure = failureOf(findings);
    const outcome = filled.length > 0 ? 'fetched' : failure ? 'failed' : 'notFound';
    const isOtherBook = editions.length > 0 && known.length === 0;
    return { outcome, failure, remark, filled, isOtherBook };
  }

  private async fill(book: Book, findings: Findings): Promise<Filling['filled']> {
    const { editions, details, cover } = findings;
    const fields = (stored: Book): Partial<BookFields> =>
      missingDetails(stored, cardsFor(stored, editions), details ?? {});
    const filled = entriesOf(fields(book)).map(([key]) => key);
    const addCovers = cover && !book.mainCoverId ? [{ ...cover, id: crypto.randomUUID() }] : [];
    if (addCovers.length > 0) filled.push('mainCoverId');
    if (filled.length > 0) await this.books.update(book.id, { fields, addCovers });
    return filled;
  }
}
