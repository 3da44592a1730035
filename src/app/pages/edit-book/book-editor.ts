import { computed, inject, Injectable } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { map } from 'rxjs';
import { BLANK_BOOK, type BookFields, type BookRecord } from '#models/book/book';
import {
  type BookChange,
  boughtWith,
  changedFields,
  conflicts,
  without,
} from '#models/book/book-change';
import { parseIsbn } from '#models/book/isbn';
import { Problem } from '#models/failures/problem';
import { Books } from '#services/book/books';
import { LateArrivals } from '#services/lookup/late-arrivals';
import type { Draft } from '#services/lookup/prefill';
import { ReadingQuestions } from '#shared/book/reading-questions';
import { Dialogs } from '#shared/dialogs/dialogs';
import {
  blanksFilled,
  createBookForm,
  fingerprint,
  type FormValue,
  toFields,
  toFormValue,
} from './book-form';
import { CopyQuestion, type SaveTarget } from './copy-question';
import { CoverDraft } from './covers/cover-draft';
import { ReadingDraft } from './reading/reading-draft';

const CONFLICT = new Problem('edit.conflictMessage');

/** One visit to the form: what it started from, what has changed, and how that is saved. */
@Injectable()
export class BookEditor {
  private readonly books = inject(Books);
  private readonly copies = inject(CopyQuestion);
  private readonly dialogs = inject(Dialogs);
  private readonly late = inject(LateArrivals);
  private stored: BookRecord | null = null;
  /** The last write that was tried. It gives the book's id if it worked. */
  private written: Promise<string | null> = Promise.resolve(null);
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

  create({ fields, collectionIds = [], details, cover }: Draft): void {
    this.begin(toFormValue({ ...BLANK_BOOK, ...fields }, collectionIds));
    if (details) void this.receiveDetails(details);
    if (cover) void this.receiveCover(cover);
  }

  /** Takes from an edition what the form lacks, and changes nothing that it has. */
  fillBlanks({ fields, details, cover }: Draft): void {
    const fill = (offered: Partial<BookFields> | null): void =>
      this.form.patchValue(blanksFilled(this.value(), offered ?? {}));
    fill(fields);
    void details?.then(async (late) => {
      const id = await this.written;
      if (id && late) await this.late.addDetails(id, late);
      else fill(late);
    });
    if (cover) void this.receiveCover(cover, true);
  }

  hasUnsavedChanges(): boolean {
    if (this.isSaved) return false;
    const isMainCoverChanged = this.stored && this.covers.mainId() !== this.stored.book.mainCoverId;
    const isFormChanged = fingerprint(this.value()) !== fingerprint(this.untouched);
    return isFormChanged || this.covers.hasChanges() || Boolean(isMainCoverChanged);
  }

  /** Saves a valid form. Gives the book's id, or null if the reader must settle something first. */
  async save(): Promise<string | null> {
    this.isStopped = false;
    const photos = await Promise.allSettled(this.covers.preparing());
    if (this.isStopped || photos.some(({ status }) => status === 'rejected')) return null;
    if (!(await this.reading.maySave())) return null;
    const target = await this.copies.settle(this.newIsbn(), !this.stored);
    if (target === null) return null;
    if (this.isStopped) return null;

    const write = this.write(target).then((id) => {
      this.isSaved = id !== null;
      return id;
    });
    this.written = write.catch(() => null);
    return write;
  }

  /** Gives up a save that is still waiting, or sees one through that is being written. */
  stopSaving(): Promise<unknown> {
    this.isStopped = true;
    return this.written;
  }

  begin(value: FormValue): void {
    this.form.setValue(value);
    this.untouched = this.form.getRawValue();
  }

  private async write(target: SaveTarget): Promise<string | null> {
    const { collectionIds } = this.value();
    const fields = {
      ...toFields(this.value()),
      ...this.reading.value(),
      mainCoverId: this.covers.mainId(),
    };
    const storedIds = this.stored?.collectionIds ?? [];
    const change: BookChange = {
      ...this.covers.change(),
      joinCollectionIds: without(collectionIds, storedIds),
      leaveCollectionIds: without(storedIds, collectionIds),
    };
    if (target !== 'itself') {
      await this.books.update(target.id, { ...change, fields: (wish) => boughtWith(wish, fields) });
      return target.id;
    }
    if (!this.stored) return this.books.create({ ...change, fields });

    const before = this.stored.book;
    const edits = changedFields(before, fields);
    try {
      await this.books.update(before.id, {
        ...change,
        fields: (current) => {
          const known = [before, { ...before, ...this.late.filledInto(before.id) }];
          if (conflicts(known, edits, current)) throw CONFLICT;
          return edits;
        },
      });
    } catch (error) {
      if (error !== CONFLICT) throw error;
      const question = { title: 'edit.conflictTitle', message: CONFLICT, yes: 'edit.overwrite' };
      if (!(await this.dialogs.confirm({ ...question, isDestructive: true }))) return null;
      await this.books.update(before.id, { ...change, fields: edits });
    }
    return before.id;
  }

  private async receiveDetails(arriving: NonNullable<Draft['details']>): Promise<void> {
    const details = await arriving;
    const id = await this.written;
    if (!details) return;
    const { controls } = this.form;
    const keys = (['pageCount', 'description'] as const).filter((key) => !controls[key].dirty);
    if (id) {
      // A field that was saved with a value, and is blank now, was cleared by the reader.
      const blank = keys.filter((key) => !controls[key].value);
      return this.late.addDetails(id, Object.fromEntries(blank.map((key) => [key, details[key]])));
    }
    const offered = toFormValue({ ...BLANK_BOOK, ...details }, []);
    for (const key of keys) {
      const value = offered[key];
      if (!value) continue;
      controls[key].setValue(value);
      this.untouched[key] = value;
    }
  }

  private async receiveCover(
    arriving: NonNullable<Draft['cover']>,
    isOwnWork = false,
  ): Promise<void> {
    this.covers.isFetching.set(true);
    const cover = await arriving;
    const id = await this.written;
    this.covers.isFetching.set(false);
    if (id) await this.late.addCover(id, cover);
    else if (cover && isOwnWork) await this.covers.prepare(Promise.resolve(cover));
    else if (cover) this.covers.add(cover);
    else this.covers.error.set({ key: 'covers.fetchFailed' });
  }
}
