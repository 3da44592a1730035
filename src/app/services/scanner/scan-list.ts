import { computed, inject, Injectable } from '@angular/core';
import { boughtWish } from '#models/authors/bought-wish';
import type { BookFields } from '#models/book/book';
import type { Edition } from '#models/lookup/edition';
import type { Placement } from '#models/lookup/placement';
import { isKnown, type ScanRow, withCopies, withEdition, withWish } from '#models/scanner/scan-row';
import { isUnplaced, planSave } from '#models/scanner/scan-saving';
import { OwnEditions } from '#services/authors/own-editions';
import { Books } from '#services/book/books';
import { type Arriving, LateArrivals } from '#services/lookup/late-arrivals';
import { Prefill } from '#services/lookup/prefill';
import { ScanLookups } from './scan-lookups';
import { ScanRows } from './scan-rows';

function fieldsOf({ editions, placement }: ScanRow): Partial<BookFields> {
  return { ...editions[0]?.fields, shelfLocation: placement.shelfLocation };
}

/** What the reader can do with the list of Scan many, which a file of ISBNs joins too. */
@Injectable({ providedIn: 'root' })
export class ScanList {
  private readonly books = inject(Books);
  private readonly rows = inject(ScanRows);
  private readonly lookups = inject(ScanLookups);
  private readonly ownEditions = inject(OwnEditions);
  private readonly prefill = inject(Prefill);
  private readonly late = inject(LateArrivals);
  private readonly isUnplaced = computed(() => isUnplaced(this.rows.all()));
  /** Their covers are fetched while the reader scans. Those of a file would fill the memory. */
  private readonly heldUp = new Set<string>();
  private readonly arriving = new WeakMap<Edition, Arriving>();

  constructor() {
    this.lookups.answered$.subscribe((isbn13) => this.changeEdition(isbn13, (row) => row));
    this.prefill.saved$.subscribe(() => void this.followLibrary().catch(console.warn));
  }

  /** Resolves once the stored rows show. They are then brought up to date, and looked up. */
  async open(): Promise<void> {
    await this.rows.load();
    void this.followLibrary()
      .catch(console.warn)
      .then(() => this.lookups.resume());
  }

  /** A new list starts out in the part of the Library that is open. */
  placeIfNew(): void {
    if (this.rows.all().length === 0) this.rows.place(this.prefill.placement());
  }

  /** Answers false for a book that is on the list already. */
  async scan(isbn13: string): Promise<boolean> {
    this.heldUp.add(isbn13);
    return (await this.addAll([isbn13])) > 0;
  }

  /** Gives the number of new rows. */
  async addAll(isbns: readonly string[]): Promise<number> {
    const added = this.rows.add(await this.withCopies([...new Set(isbns)]));
    this.lookups.start(added.filter(({ state }) => state === 'waiting'));
    return added.length;
  }

  choose({ isbn13 }: ScanRow, edition: Edition): void {
    this.changeEdition(isbn13, (row) => withEdition(row, edition));
  }

  answer(row: ScanRow, answer: ScanRow['answer']): void {
    this.rows.change([row], (now) => ({ ...now, answer }));
    if (row.state === 'inLibrary') this.lookups.start([row]);
  }

  placementOf(row: ScanRow): Placement {
    return this.isUnplaced() ? this.rows.placement() : row.placement;
  }

  moveHere(rows: readonly ScanRow[]): void {
    const placement = this.rows.placement();
    this.rows.change(rows, (row) => ({ ...row, placement }));
  }

  /** Saves all the new books or none, and then each bought wish. Gives their number. */
  async save(): Promise<number> {
    await this.followLibrary();
    const placement = this.isUnplaced() ? this.rows.placement() : null;
    const placed = this.rows.all().map((row) => (placement ? { ...row, placement } : row));
    const { fresh, boughtByWish } = planSave(placed);
    await this.create(fresh);
    // The rows that stay belong with those that were saved.
    if (placement) this.moveHere(placed);
    for (const [wishId, row] of boughtByWish) await this.buy(wishId, row);
    this.rows.drop(placed.filter(isKnown));
    return fresh.length + boughtByWish.size;
  }

  private async create(rows: ScanRow[]): Promise<void> {
    const ids = await this.books.createAll(
      rows.map((row) => ({
        fields: fieldsOf(row),
        joinCollectionIds: row.placement.collectionIds,
      })),
    );
    this.rows.drop(rows);
    await this.late.completeAll(
      new Map(rows.map((row, at) => [ids[at] as string, this.arrivingFor(row)])),
    );
  }

  private async buy(wishId: string, row: ScanRow): Promise<void> {
    await this.books.update(wishId, boughtWish(fieldsOf(row), row.placement.collectionIds));
    this.rows.drop([row]);
    const arriving = new Map([[wishId, this.arrivingFor(row)]]);
    await this.late.completeAll(arriving, row.wish?.mainCoverId ? ['cover'] : []);
  }

  private arrivingFor({ editions: [edition] }: ScanRow): Arriving {
    return edition ? (this.arriving.get(edition) ?? { links: edition }) : {};
  }

  private async followLibrary(): Promise<void> {
    if (this.rows.all().length === 0) return;
    await this.ownEditions.whenLoaded();
    const scans = await this.withCopies(this.rows.all().map(({ isbn13 }) => isbn13));
    const copiesByIsbn = new Map(scans.map(({ isbn13, copies }) => [isbn13, copies]));
    this.rows.change(scans, (row) => {
      const followed = withCopies(row, copiesByIsbn.get(row.isbn13) ?? []);
      return followed && this.withWish(followed);
    });
  }

  private withCopies(isbns: string[]): Promise<Pick<ScanRow, 'isbn13' | 'copies'>[]> {
    return Promise.all(
      isbns.map(async (isbn13) => ({ isbn13, copies: await this.books.withIsbn(isbn13) })),
    );
  }

  private withWish(row: ScanRow): ScanRow {
    const [edition] = row.editions;
    const match = edition && this.ownEditions.wishFor(edition.fields);
    if (!match) return withWish(row);
    const { id, title, coverId } = match.item;
    return withWish(row, { id, title, mainCoverId: coverId, isSure: match.sameness === 'same' });
  }

  private changeEdition(isbn13: string, edit: (row: ScanRow) => ScanRow): void {
    this.rows.change([{ isbn13 }], (row) => this.withWish(edit(row)));
    const chosen = this.rows.all().find((row) => row.isbn13 === isbn13)?.editions[0];
    if (!chosen || !this.heldUp.has(isbn13) || this.arriving.has(chosen)) return;
    this.arriving.set(chosen, this.prefill.draftOf(chosen, 'background'));
  }
}
