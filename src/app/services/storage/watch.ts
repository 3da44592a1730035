import { catchError, EMPTY, from, type Observable, switchMap } from 'rxjs';
import type { Database, Work } from './database';

/** Reads now and after each change. A read that fails leaves the last value standing. */
export function watch<T>(database: Database, work: Work<T>): Observable<T> {
  return database.changes$.pipe(
    switchMap(() => from(database.read(work)).pipe(catchError(() => EMPTY))),
  );
}
