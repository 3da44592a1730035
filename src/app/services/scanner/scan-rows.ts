import { computed, inject, Injectable, signal } from '@angular/core';
import { Subject } from 'rxjs';
import { describeFailure, Problem } from '#models/failures/problem';
import { NOWHERE, type Placement } from '#models/lookup/placement';
import { isKnown, MAX_SCAN_ROWS, newRow, type ScanRow } from '#models/scanner/scan-row';
import { DeviceValue } from '#services/storage/device/device-db';
import { DeviceRecords } from '#services/storage/device/device-records';
import { Notices } from '#services/text/notices';

type Scan = Pick<ScanRow, 'isbn13' | 'copies'>;

const storedRows = new DeviceRecords<ScanRow>('scan-row', ({ isbn13 }) => isbn13);
const storedPlacement = new DeviceValue<Placement>('scan-placement');
/** Release 0.3.0 kept the list as one value, with one placement. */
const earlierList = new DeviceValue<(Scan & Partial<ScanRow>)[]>('scan-rows');

/** The scanned books that are not saved yet. Each change is stored as it is made. */
@Injectable({ providedIn: 'root' })
export class ScanRows {
  private readonly notices = inject(Notices);
  private readonly rows = signal<ScanRow[]>([]);
  private readonly where = signal(NOWHERE);
  private loading?: Promise<void>;

  /** The newest comes first. */
  readonly all = this.rows.asReadonly();
  /** Where the next books go. */
  readonly placement = this.where.asReadonly();
  readonly waitingCount = computed(() => this.all().filter((row) => !isKnown(row)).length);
  readonly dropped$ = new Subject<string>();

  load(): Promise<void> {
    return (this.loading ??= this.read().catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    }));
  }

  place(placement: Placement): void {
    this.where.set(placement);
    this.keep(storedPlacement.write(placement));
  }

  /** Puts on top those that are not on the list yet, and gives their rows. */
  add(scans: readonly Scan[]): ScanRow[] {
    const known = new Set(this.all().map(({ isbn13 }) => isbn13));
    const fresh = scans.filter(({ isbn13 }) => !known.has(isbn13));
    const count = known.size + fresh.length;
    if (count > MAX_SCAN_ROWS) throw new Problem('scan.tooMany', { count, limit: MAX_SCAN_ROWS });
    const top = (this.all()[0]?.position ?? 0) + fresh.length;
    const placement = this.placement();
    const rows = fresh.map((scan, at) => newRow({ ...scan, placement, position: top - at }));
    this.rows.update((others) => [...rows, ...others]);
    this.keep(storedRows.write(rows));
    return rows;
  }

  /** Edits the rows as they now stand. Null from `edit` drops one. */
  change(which: readonly Pick<ScanRow, 'isbn13'>[], edit: (row: ScanRow) => ScanRow | null): void {
    const isbns = new Set(which.map(({ isbn13 }) => isbn13));
    const changed: ScanRow[] = [];
    const dropped: ScanRow[] = [];
    const rows = this.all().flatMap((row) => {
      const edited = isbns.has(row.isbn13) ? edit(row) : row;
      if (!edited) dropped.push(row);
      else if (edited !== row) changed.push(edited);
      return edited ?? [];
    });
    if (changed.length + dropped.length === 0) return;
    this.rows.set(rows);
    if (changed.length > 0) this.keep(storedRows.write(changed));
    if (dropped.length > 0) this.keep(storedRows.delete(dropped));
    for (const { isbn13 } of dropped) this.dropped$.next(isbn13);
  }

  drop(rows: readonly ScanRow[]): void {
    this.change(rows, () => null);
  }

  private async read(): Promise<void> {
    const placement = (await storedPlacement.read()) ?? NOWHERE;
    await this.takeOverEarlierList(placement);
    const rows = await storedRows.readAll();
    this.rows.set(rows.sort((a, b) => b.position - a.position));
    this.where.set(placement);
  }

  private async takeOverEarlierList(placement: Placement): Promise<void> {
    const rows = await earlierList.read();
    if (!rows) return;
    await storedRows.write(
      rows.map((row, at) => ({ ...newRow({ ...row, placement, position: -at }), ...row })),
    );
    await earlierList.delete();
  }

  private keep(write: Promise<void>): void {
    write.catch((error: unknown) =>
      this.notices.current.set({ key: 'scan.notKept', params: { reason: describeFailure(error) } }),
    );
  }
}
