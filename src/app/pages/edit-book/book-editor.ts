import { inject, Injectable } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { map } from 'rxjs';
import { BLANK_BOOK, type BookRecord, type ReadingStatus } from '../../models/book/book';
import {
  type BookChange,
  changedFields,
  conflicts,
  fieldsToFill,
  without,
} from '../../models/book/book-change';
import { Problem } from '../../models/text/problem';
import { withStatus } from '../../models/book/reading-dates';
import { Books } from '../../services/book/books';
import { Notices } from '../../services/text/notices';
import type { Draft } from '../../services/lookup/prefill';
import { Dialogs } from '../../shared/dialogs';
import { createBookForm, type FormValue, toFields, toFormValue } from './book-form';
import { CoverDraft } from './cover-draft';

const CONFLICT = new Problem('edit.conflictMessage');

function fingerprint(value: FormValue): string {
  const sorted = { ...value, collectionIds: value.collectionIds.toSorted() };
  return JSON.stringify(sorted, (_, field: unknown) => field ?? '');
}

/** One visit to the form: what it started from, what has changed, and how that is saved. */
@Injectable()
export class BookEditor {
  private readonly books = inject(Books);
  private readonly dialogs = inject(Dialogs);
  private readonly notices = inject(Notices);
  private stored: BookRecord | null = null;
  private untouched = toFormValue(BLANK_BOOK, []);
  /** The last write that was tried. It gives the book's id if it worked. */
  private written: Promise<string | null> = Promise.resolve(null);
  private isSaved = false;

  readonly form = createBookForm();
  readonly covers = new CoverDraft();
  readonly value = toSignal(this.form.valueChanges.pipe(map(() => this.form.getRawValue())), {
    initialValue: this.untouched,
  });

  edit(record: BookRecord): void {
    this.stored = record;
    this.covers.start(record.covers, record.book.mainCoverId);
    this.begin(toFormValue(record.book, record.collectionIds));
  }

  create({ fields, details, cover }: Draft): void {
    this.begin(toFormValue({ ...BLANK_BOOK, ...fields }, []));
    if (details) void this.receiveDetails(details);
    if (cover) void this.receiveCover(cover);
  }

  setStatus(status: ReadingStatus): void {
    this.form.patchValue(withStatus(this.value(), status, new Date().toISOString()));
  }

  hasUnsavedChanges(): boolean {
    if (this.isSaved) return false;
    const isMainCoverChanged = this.stored && this.covers.mainId() !== this.stored.book.mainCoverId;
    const isFormChanged = fingerprint(this.value()) !== fingerprint(this.untouched);
    return isFormChanged || this.covers.hasChanges() || Boolean(isMainCoverChanged);
  }

  /** Saves a valid form. Gives the book's id, or null if the reader has something to settle first. */
  async save(): Promise<string | null> {
    const photos = await Promise.allSettled(this.covers.preparing());
    if (photos.some(({ status }) => status === 'rejected')) return null;
    const { isbn13 } = toFields(this.value());
    const isSecondCopy =
      isbn13 && isbn13 !== this.stored?.book.isbn13 && (await this.books.hasIsbn(isbn13));
    const question = {
      title: 'edit.duplicateTitle',
      message: 'edit.duplicateMessage',
      yes: 'edit.addCopy',
    };
    if (isSecondCopy && !(await this.dialogs.confirm(question))) return null;

    const write = this.write();
    this.written = write.catch(() => null);
    const id = await write;
    this.isSaved = id !== null;
    return id;
  }

  private begin(value: FormValue): void {
    this.form.setValue(value);
    this.untouched = this.form.getRawValue();
  }

  private async write(): Promise<string | null> {
    const { collectionIds } = this.value();
    const fields = { ...toFields(this.value()), mainCoverId: this.covers.mainId() };
    const change: BookChange = {
      ...this.covers.change(),
      joinCollectionIds: without(collectionIds, this.untouched.collectionIds),
      leaveCollectionIds: without(this.untouched.collectionIds, collectionIds),
    };
    if (!this.stored) return this.books.create({ ...change, fields });

    const before = this.stored.book;
    const edits = changedFields(before, fields);
    try {
      await this.books.update(before.id, {
        ...change,
        fields: (current) => {
          if (conflicts(before, edits, current)) throw CONFLICT;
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

  // Saving never waits for the network. What arrives after the save goes into the stored book.

  private async receiveDetails(arriving: NonNullable<Draft['details']>): Promise<void> {
    const details = await arriving;
    const id = await this.written;
    if (!details) return;
    if (id) {
      await this.books
        .update(id, { fields: (book) => fieldsToFill(book, details) })
        .catch(console.warn);
      return;
    }
    const offered = toFormValue({ ...BLANK_BOOK, ...details }, []);
    for (const key of ['pageCount', 'description'] as const) {
      const [control, value] = [this.form.controls[key], offered[key]];
      if (!value || control.dirty) continue;
      control.setValue(value);
      this.untouched[key] = value;
    }
  }

  private async receiveCover(arriving: NonNullable<Draft['cover']>): Promise<void> {
    this.covers.isFetching.set(true);
    const cover = await arriving;
    const id = await this.written;
    this.covers.isFetching.set(false);
    const failure = { key: 'covers.fetchFailed' };
    if (!cover) (id ? this.notices.current : this.covers.error).set(failure);
    else if (!id) this.covers.add(cover);
    else
      await this.books
        .update(id, { addCovers: [cover] })
        .catch(() => this.notices.current.set(failure));
  }
}
