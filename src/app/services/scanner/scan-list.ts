import { computed, inject, Injectable, signal } from '@angular/core';
import { filter, last, Subject, takeUntil } from 'rxjs';
import type { Edition } from '#models/lookup/edition';
import type { Placement } from '#models/lookup/placement';
import {
  newRow,
  type ScanRow,
  withCopies,
  withEdition,
  withResult,
} from '#models/scanner/scan-row';
import { describeFailure } from '#models/failures/problem';
import { Books } from '#services/book/books';
import { LateArrivals } from '#services/lookup/late-arrivals';
import { Lookup } from '#services/lookup/lookup';
import { type Draft, Prefill } from '#services/lookup/prefill';
import { DeviceValue } from '#services/storage/device-db';
import { Notices } from '#services/text/notices';

const NOWHERE: Placement = { shelfLocation: null, collectionIds: [] };
const storedRows = new DeviceValue<ScanRow[]>('scan-rows');
const storedPlacement = new DeviceValue<Placement>('scan-placement');

/** The books of "Scan many" that are not saved yet. Each change is stored as it is made. */
@Injectable({ providedIn: 'root' })
export class ScanList {
  private readonly books = inject(Books);
  private readonly lookup = inject(Lookup);
  private readonly prefill = inject(Prefill);
  private readonly late = inject(LateArrivals);
  private readonly notices = inject(Notices);
  private readonly all = signal<ScanRow[]>([]);
  private readonly where = signal(NOWHERE);
  private readonly drops = new Subject<string>();
  /** Covers and details are fetched while the reader scans, so that they are there for the save. */
  private readonly drafts = new WeakMap<Edition, Draft>();
  private isLoaded = false;

  /** The newest comes first. */
  readonly rows = this.all.asReadonly();
  readonly placement = this.where.asReadonly();
  readonly chosenEditions = computed(() => this.all().flatMap(({ editions }) => editions[0] ?? []));

  /** Brings the list up to date with the library. */
  async open(): Promise<void> {
    const isFirstVisit = !this.isLoaded;
    if (isFirstVisit) await this.load();
    await this.followLibrary();
    if (isFirstVisit) this.lookUp(this.all().filter(({ state }) => state === 'waiting'));
  }

  place(placement: Placement): void {
    this.where.set(placement);
    this.keep(storedPlacement.write(placement));
  }

  /** Answers false for a book that is on the list already. */
  async add(isbn13: string): Promise<boolean> {
    const row = newRow(isbn13, await this.books.withIsbn(isbn13));
    if (this.all().some((other) => other.isbn13 === isbn13)) return false;
    this.setRows([row, ...this.all()]);
    if (row.state === 'waiting') this.lookUp([row]);
    return true;
  }

  /** In the order in which they were scanned. */
  lookUp(rows: readonly ScanRow[]): void {
    for (const { isbn13 } of rows.toReversed()) {
      this.change(isbn13, (row) => ({ ...row, state: 'waiting' }));
      this.lookup
        .byIsbn(isbn13, 'background')
        .pipe(last(), takeUntil(this.drops.pipe(filter((dropped) => dropped === isbn13))))
        .subscribe((result) => this.changeEdition(isbn13, (row) => withResult(row, result)));
    }
  }

  choose({ isbn13 }: ScanRow, edition: Edition): void {
    this.changeEdition(isbn13, (row) => withEdition(row, edition));
  }

  drop(rows: readonly ScanRow[]): void {
    for (const { isbn13 } of rows) this.change(isbn13, () => null);
  }

  /** Saves every book that has an edition, or none. Gives their number. */
  async save({ shelfLocation, collectionIds }: Placement): Promise<number> {
    await this.followLibrary();
    const done = this.all().filter(({ state }) => state === 'found' || state === 'inLibrary');
    const drafts = this.chosenEditions()
      .toReversed()
      .map((edition) => this.draftOf(edition));
    const ids = await this.books.createAll(
      drafts.map(({ fields }) => ({
        fields: { ...fields, shelfLocation },
        joinCollectionIds: collectionIds,
      })),
    );
    this.drop(done);
    drafts.forEach((draft, index) => this.late.complete(ids[index] as string, draft));
    return ids.length;
  }

  private async load(): Promise<void> {
    const [rows, placement] = await Promise.all([storedRows.read(), storedPlacement.read()]);
    this.all.set(rows ?? []);
    this.where.set(placement ?? NOWHERE);
    this.isLoaded = true;
  }

  private async followLibrary(): Promise<void> {
    const isbns = this.all().map(({ isbn13 }) => isbn13);
    const copies = await Promise.all(isbns.map((isbn13) => this.books.withIsbn(isbn13)));
    isbns.forEach((isbn13, i) => this.change(isbn13, (row) => withCopies(row, copies[i] ?? [])));
  }

  private draftOf(edition: Edition): Draft {
    const draft = this.drafts.get(edition) ?? this.prefill.draftOf(edition, 'background');
    this.drafts.set(edition, draft);
    return draft;
  }

  private changeEdition(isbn13: string, edit: (row: ScanRow) => ScanRow): void {
    const [chosen] = this.change(isbn13, edit)?.editions ?? [];
    if (chosen) this.draftOf(chosen);
  }

  /** Null from `edit` drops the row, and ends its lookup. */
  private change(isbn13: string, edit: (row: ScanRow) => ScanRow | null): ScanRow | null {
    const row = this.all().find((other) => other.isbn13 === isbn13);
    if (!row) return null;
    const edited = edit(row);
    if (!edited) this.drops.next(isbn13);
    this.setRows(this.all().flatMap((other) => (other === row ? (edited ?? []) : other)));
    return edited;
  }

  private setRows(rows: ScanRow[]): void {
    this.all.set(rows);
    // The changes of one moment are stored in one write.
    queueMicrotask(() => {
      if (rows === this.all()) this.keep(storedRows.write(rows));
    });
  }

  private keep(write: Promise<void>): void {
    write.catch((error: unknown) =>
      this.notices.current.set({ key: 'scan.notKept', params: { reason: describeFailure(error) } }),
    );
  }
}
