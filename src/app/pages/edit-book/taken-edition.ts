import { BLANK_BOOK, type BookFields } from '#models/book/book';
import { entriesOf, isSame } from '#models/book/book-change';
import type { LatePart } from '#models/lookup/debt';
import type { Draft } from '#services/lookup/prefill';
import { blanksFilled, type BookForm, type FormValue, toFormValue } from './book-form';
import type { CoverDraft } from './covers/cover-draft';

const BLANK_FORM = toFormValue(BLANK_BOOK, []);
const DETAILS = ['pageCount', 'description'] as const;

/** What one edition puts into the form, at once and as it arrives. It overwrites nothing. */
export class TakenEdition {
  /** The fields that it has filled or may still fill, as it left them. */
  private readonly left: Partial<FormValue>;
  private readonly arrived: LatePart[] = [];
  private coverId?: string;
  private hasCoverFailed = false;
  private isWithdrawn = false;

  /** `untouched` follows the edition that a form opens with, since that is not the reader's work. */
  constructor(
    readonly draft: Draft,
    private readonly form: BookForm,
    private readonly covers: CoverDraft,
    private readonly untouched?: FormValue,
  ) {
    const offered = { pageCount: null, description: null, ...draft.fields };
    this.left = blanksFilled(form.getRawValue(), offered);
    this.fill(this.left);
    void draft.details?.then((details) => details && this.receiveDetails(details));
    if (draft.cover) void this.receiveCover(draft.cover);
  }

  /** Takes out what the reader has not changed since, to make room for another edition. */
  withdraw(): void {
    this.isWithdrawn = true;
    const keys = this.unchangedKeys();
    this.form.patchValue(Object.fromEntries(keys.map((key) => [key, BLANK_FORM[key]])));
    if (this.coverId) this.covers.remove(this.coverId);
    if (this.hasCoverFailed) this.covers.error.set(null);
    if (this.draft.cover) this.covers.isFetching.set(false);
  }

  /** What a book that is saved now still waits for. */
  owed(): { draft: Draft; settled: LatePart[] } {
    const unchanged = this.unchangedKeys();
    const settled = [...this.arrived, ...DETAILS.filter((key) => !unchanged.includes(key))];
    // The form has told of that failure already.
    const cover = this.hasCoverFailed ? undefined : this.draft.cover;
    return { draft: { ...this.draft, cover }, settled };
  }

  private unchangedKeys(): (keyof FormValue)[] {
    const value = this.form.getRawValue();
    return entriesOf(this.left).flatMap(([key, left]) => (isSame(value[key], left) ? key : []));
  }

  private fill(values: Partial<FormValue>): void {
    this.form.patchValue(values);
    Object.assign(this.left, values);
    if (this.untouched) Object.assign(this.untouched, values);
  }

  private receiveDetails(details: Partial<BookFields>): void {
    if (this.isWithdrawn) return;
    const offered = toFormValue({ ...BLANK_BOOK, ...details }, []);
    const keys = DETAILS.filter((key) => offered[key] && this.unchangedKeys().includes(key));
    this.fill(Object.fromEntries(keys.map((key) => [key, offered[key]])));
    this.arrived.push(...DETAILS);
  }

  private async receiveCover(arriving: NonNullable<Draft['cover']>): Promise<void> {
    this.covers.isFetching.set(true);
    const cover = await arriving;
    if (this.isWithdrawn) return;
    this.covers.isFetching.set(false);
    this.hasCoverFailed = !cover;
    if (!cover) return this.covers.error.set({ key: 'covers.fetchFailed' });
    this.covers.add(cover, !this.untouched);
    this.coverId = cover.id;
    this.arrived.push('cover');
  }
}
