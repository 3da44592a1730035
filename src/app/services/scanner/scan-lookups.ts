import { inject, Injectable } from '@angular/core';
import { filter, firstValueFrom, fromEvent, last, Subject, takeUntil } from 'rxjs';
import { type LookupResult, type ScanRow, withResult } from '#models/scanner/scan-row';
import { OwnEditions } from '#services/authors/own-editions';
import { Lookup } from '#services/lookup/lookup';
import { ScanRows } from './scan-rows';

/** The rest of a long list stays out of the request queue, which a new scan would have to wait for. */
export const LOOKUPS_AT_ONCE = 4;
/** After a source said that it is busy, or nothing got through. */
const REST_MS = 30_000;

/** Looks up the rows that wait, from the top, and goes on by itself when the connection is back. */
@Injectable({ providedIn: 'root' })
export class ScanLookups {
  private readonly rows = inject(ScanRows);
  private readonly lookup = inject(Lookup);
  private readonly ownEditions = inject(OwnEditions);
  private readonly running = new Set<string>();
  private rest?: ReturnType<typeof setTimeout>;

  /** Emits the ISBN of each row that has got its result. */
  readonly answered$ = new Subject<string>();

  constructor() {
    fromEvent(window, 'online').subscribe(() => this.start(this.rowsIn('offline', 'failed')));
  }

  /** A single row is the book in the reader's hand, so it does not wait its turn. */
  start(rows: readonly ScanRow[]): void {
    this.markWaiting(rows);
    if (rows.length === 1) rows.forEach((row) => void this.ask(row));
    this.endRest();
    this.askNext();
  }

  resume(): void {
    this.start(this.rowsIn('offline'));
  }

  private askNext(): void {
    if (this.rest !== undefined) return;
    const room = Math.max(0, LOOKUPS_AT_ONCE - this.running.size);
    for (const row of this.rowsIn('waiting').slice(0, room)) void this.ask(row);
  }

  private async ask(row: ScanRow): Promise<void> {
    const { isbn13 } = row;
    if (this.running.has(isbn13)) return;
    this.running.add(isbn13);
    const dropped$ = this.rows.dropped$.pipe(filter((dropped) => dropped === isbn13));
    const result$ = this.lookup.byIsbn(isbn13, 'background').pipe(last(), takeUntil(dropped$));
    const result = await firstValueFrom(result$, { defaultValue: null });
    // No edition may show before it is known whether it is wished for.
    if (result?.editions.length) await this.ownEditions.whenLoaded();
    this.running.delete(isbn13);
    if (result) this.take(row, result);
    this.askNext();
  }

  private take(row: ScanRow, result: LookupResult): void {
    const affected = result.isOffline ? [row, ...this.rowsIn('waiting')] : [row];
    this.rows.change(affected, (one) => withResult(one, result));
    this.answered$.next(row.isbn13);
    if (!result.isOffline) this.markWaiting(this.rowsIn('offline'));
    if (result.isOffline || result.failures.some(({ key }) => key === 'lookup.busy'))
      this.takeRest();
  }

  /** A device may call itself online all along, so one row then tries the connection. */
  private takeRest(): void {
    this.rest ??= setTimeout(() => {
      this.endRest();
      const [scout] = this.rowsIn('offline');
      if (scout) void this.ask(scout);
      this.askNext();
    }, REST_MS);
  }

  private endRest(): void {
    clearTimeout(this.rest);
    this.rest = undefined;
  }

  private markWaiting(rows: readonly ScanRow[]): void {
    this.rows.change(rows, (row) => ({ ...row, state: 'waiting' }));
  }

  /** Without those whose lookup is under way. */
  private rowsIn(...states: ScanRow['state'][]): ScanRow[] {
    return this.rows
      .all()
      .filter(({ state, isbn13 }) => states.includes(state) && !this.running.has(isbn13));
  }
}
