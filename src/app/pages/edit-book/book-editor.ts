import { computed, inject, Injectable } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { map } from 'rxjs';
import { BLANK_BOOK, type BookFields, type BookRecord } from '#models/book/book';
import { without } from '#models/book/book-change';
import { parseIsbn } from '#models/book/isbn';
import type { Edition } from '#models/lookup/edition';
import { clip } from '#models/text/text';
import { LateArrivals } from '#services/lookup/late-arrivals';
import { Prefill } from '#services/lookup/prefill';
import { Notices } from '#services/text/notices';
import { ReadingQuestions } from '#shared/book/reading-questions';
import { createBookForm, fingerprint, type FormValue, toFields, toFormValue } from './book-form';
import { CoverDraft } from './covers/cover-draft';
import { ReadingDraft } from './reading/reading-draft';
import { BookWriter, type FormChange } from './saving/book-writer';
import { CopyQuestion, type SaveTarget } from './saving/copy-question';
import { TakenEdition } from './taken-edition';

/** One visit to the form: what it started from, what has changed, and how that is saved. */
@Injectable()
export class BookEditor {
  private readonly copies = inject(CopyQuestion);
  private readonly late = inject(LateArrivals);
  private readonly notices = inject(Notices);
  private readonly prefill = inject(Prefill);
  private readonly writer = inject(BookWriter);
  private stored: BookRecord | null = null;
  private editions: TakenEdition[] = [];
  /** The last write that was tried. */
  private written: Promise<unknown> = Promise.resolve();
  private isSaved = false;
  private isStopped = false;

  untouched = toFormValue(BLANK_BOOK, []);
  readonly form = createBookForm();
  readonly covers = new CoverDraft();
  readonly reading = new ReadingDraft(this.form, inject(ReadingQuestions));
  readonly value = toSignal(this.form.valueChanges.pipe(map(() => this.form.getRawValue())), {
    initialValue: this.untouched,
  });
  /** The typed ISBN, if it is valid and not the one that the book was stored with. */
  readonly newIsbn = computed(() => {
    const isbn13 = parseIsbn(this.value().isbn13 ?? '');
    return isbn13 === this.stored?.book.isbn13 ? null : isbn13;
  });

  edit(record: BookRecord): void {
    this.stored = record;
    this.reading.start(record.book);
    this.covers.start(record.covers, record.book.mainCoverId);
    this.begin(toFormValue(record.book, record.collectionIds));
  }

  create(): void {
    const draft = this.prefill.take();
    const { owned = true, wishlist = false, shelfLocation = null, ...fields } = draft.fields;
    const placed = { ...BLANK_BOOK, owned, wishlist, shelfLocation };
    this.begin(toFormValue(placed, draft.collectionIds ?? []));
    this.editions = [
      new TakenEdition({ ...draft, fields }, this.form, this.covers, this.untouched),
    ];
  }

  begin(value: FormValue): void {
    this.form.setValue(value);
    this.untouched = this.form.getRawValue();
  }

  /** Fills what the form lacks from an edition found by title, in place of the last such one. */
  pick(edition: Edition): void {
    const replaced = this.editions.filter(({ draft }) => draft.isByTitle);
    for (const earlier of replaced) earlier.withdraw();
    const hasCover = this.covers.covers().length > 0 || this.covers.isFetching();
    const draft = this.prefill.draftOf(hasCover ? { ...edition, cover: null } : edition);
    const taken = new TakenEdition(draft, this.form, this.covers);
    this.editions = [...without(this.editions, replaced), taken];
  }

  /** A new book is owned unless it is wished for, until the reader sets Owned. */
  readonly setOwnership = (change: Partial<Pick<BookFields, 'owned' | 'wishlist'>>): boolean => {
    const { owned } = this.form.controls;
    if ('owned' in change) owned.markAsDirty();
    else if (!this.stored && !owned.dirty) owned.setValue(!change.wishlist);
    this.form.patchValue(change);
    return true;
  };

  hasUnsavedChanges(): boolean {
    if (this.isSaved) return false;
    const isMainCoverChanged = this.stored && this.covers.mainId() !== this.stored.book.mainCoverId;
    const isFormChanged = fingerprint(this.value()) !== fingerprint(this.untouched);
    return isFormChanged || this.covers.hasChanges() || Boolean(isMainCoverChanged);
  }

  /** Saves a valid form. Gives the book's id, or null if the reader must settle something first. */
  async save(): Promise<string | null> {
    this.isStopped = false;
    const fetchFailure = await this.covers.whenReady();
    if (this.isStopped || !(await this.reading.maySave())) return null;
    const target = await (this.stored
      ? this.copies.settleIsbn(this.newIsbn())
      : this.copies.settleNew(toFields(this.value())));
    if (target === null || this.isStopped) return null;

    const write = this.write(target);
    this.written = write.catch(() => null);
    const id = await write;
    if (id && fetchFailure) {
      const params = { title: clip(this.value().title, 80), failure: fetchFailure };
      this.notices.current.set({ key: 'edit.savedWithoutCover', params });
    }
    return id;
  }

  /** Gives up a save that is still waiting, or sees one through that is being written. */
  stopSaving(): Promise<unknown> {
    this.isStopped = true;
    return this.written;
  }

  private async write(target: SaveTarget): Promise<string | null> {
    // Taken together, so that what arrives during the write is neither lost nor added twice.
    const change = this.change();
    const owed = this.editions.map((edition) => edition.owed());
    const id = await this.store(target, change);
    if (id === null) return null;
    this.isSaved = true;
    for (const { draft, settled } of owed) await this.late.complete(id, draft, settled);
    return id;
  }

  private store(target: SaveTarget, change: FormChange): Promise<string | null> {
    if (target !== 'itself') return this.writer.buy(target.wishId, change);
    return this.stored ? this.writer.update(this.stored.book, change) : this.writer.create(change);
  }

  private change(): FormChange {
    const value = this.value();
    const storedIds = this.stored?.collectionIds ?? [];
    return {
      ...this.covers.change(),
      fields: { ...toFields(value), ...this.reading.value(), mainCoverId: this.covers.mainId() },
      joinCollectionIds: without(value.collectionIds, storedIds),
      leaveCollectionIds: without(storedIds, value.collectionIds),
    };
  }
}
