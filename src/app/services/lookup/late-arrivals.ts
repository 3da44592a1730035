import { computed, inject, Injectable, signal } from '@angular/core';
import { filter, fromEvent, merge } from 'rxjs';
import type { BookFields } from '#models/book/book';
import { without } from '#models/book/book-change';
import { coverCountProblem } from '#models/covers/cover';
import {
  type Debt,
  debtId,
  debtsFor,
  type LatePart,
  nextDebt,
  owedDetails,
} from '#models/lookup/debt';
import { clip } from '#models/text/text';
import { Books } from '#services/book/books';
import { Notices } from '#services/text/notices';
import { Debts } from './debts';
import { FAILURES_IN_A_ROW } from './filling/isbn-run';
import type { Draft } from './prefill';
import { RemoteCovers } from './remote-covers';
import { RemoteDetails } from './remote-details';

/** What a draft still fetches, and from where. */
export type Arriving = Pick<Draft, 'links' | 'cover' | 'details'>;
type Request = Arriving[Debt['kind']];

/**
 * Saving never waits for the network. What a book lacks by then is stored as a debt, and is asked
 * for until it has come or its source says that there is none.
 */
@Injectable({ providedIn: 'root' })
export class LateArrivals {
  private readonly books = inject(Books);
  private readonly debts = inject(Debts);
  private readonly covers = inject(RemoteCovers);
  private readonly details = inject(RemoteDetails);
  private readonly notices = inject(Notices);
  private readonly filledByBook = new Map<string, Partial<BookFields>>();
  /** The debts whose request a draft has under way. */
  private readonly underWay = signal<readonly Debt[]>([]);
  /** The debts that have failed since the last `retry`. */
  private readonly resting = new Set<string>();
  private readonly isCollecting = signal(false);

  /** Nothing is being asked for, so whatever is still owed waits for another try. */
  readonly isStalled = computed(() => !this.isCollecting() && this.underWay().length === 0);

  constructor() {
    // A phone seldom starts the app anew, so its return to the front counts as a start.
    const returns$ = fromEvent(document, 'visibilitychange').pipe(filter(() => !document.hidden));
    merge(fromEvent(window, 'online'), returns$).subscribe(() => void this.retry());
  }

  /** What was filled in here, which an open form must not take for another window's work. */
  filledInto(id: string): Partial<BookFields> {
    return this.filledByBook.get(id) ?? {};
  }

  /** For a book that has just been saved. Resolves once its debts are stored. */
  async complete(id: string, draft: Arriving, settled: readonly LatePart[] = []): Promise<void> {
    await this.completeAll(new Map([[id, draft]]), settled);
    if (draft.cover && !settled.includes('cover')) void this.reportIfMissing(id, draft.cover);
  }

  async completeAll(
    draftByBook: ReadonlyMap<string, Arriving>,
    settled: readonly LatePart[] = [],
  ): Promise<void> {
    const debts = [...draftByBook].flatMap(([id, { links }]) =>
      links ? debtsFor(id, links, settled) : [],
    );
    if (debts.length === 0) return;
    const requestFor = ({ bookId, kind }: Debt): Request => draftByBook.get(bookId)?.[kind];
    const asked = debts.filter((debt) => requestFor(debt) !== undefined);
    this.underWay.update((others) => [...others, ...asked]);
    await this.debts.put(debts);
    for (const debt of asked) void this.takeOver(debt, requestFor(debt));
    void this.collectAll();
  }

  async retry(): Promise<void> {
    await this.debts.loaded;
    this.resting.clear();
    await this.collectAll();
  }

  private async takeOver(debt: Debt, request: Request): Promise<void> {
    if (await request) await this.collect(debt, { [debt.kind]: request });
    this.underWay.update((debts) => without(debts, [debt]));
    await this.collectAll();
  }

  /** One at a time, so that a long list never stands in the way of a lookup. */
  private async collectAll(): Promise<void> {
    if (this.isCollecting()) return;
    this.isCollecting.set(true);
    let failuresInARow = 0;
    while (failuresInARow < FAILURES_IN_A_ROW && navigator.onLine) {
      const debt = nextDebt(this.debts.all().filter((one) => this.isDue(one)));
      if (!debt) break;
      failuresInARow = (await this.collect(debt)) ? 0 : failuresInARow + 1;
    }
    this.isCollecting.set(false);
  }

  private isDue(debt: Debt): boolean {
    return !this.underWay().includes(debt) && !this.resting.has(debtId(debt));
  }

  /** False if the debt stands. */
  private async collect(debt: Debt, arrived: Arriving = {}): Promise<boolean> {
    try {
      await (debt.kind === 'cover'
        ? this.fillCover(debt, arrived.cover)
        : this.fillDetails(debt, arrived.details));
      await this.debts.remove(debt);
      return true;
    } catch {
      this.resting.add(debtId(debt));
      await this.debts.put([{ ...debt, failures: debt.failures + 1 }]);
      return false;
    }
  }

  private async fillCover(
    { bookId, urls }: Debt & { kind: 'cover' },
    arrived: Arriving['cover'],
  ): Promise<void> {
    if (!(await this.lacksCover(bookId))) return;
    const cover = await (arrived ?? this.covers.find(urls, 'background'));
    // The reader, or another window, may have fetched it meanwhile.
    if (!cover || !(await this.lacksCover(bookId))) return;
    await this.books.update(bookId, { addCovers: [cover] });
  }

  private async lacksCover(bookId: string): Promise<boolean> {
    const covers = (await this.books.find(bookId))?.covers;
    if (!covers || coverCountProblem(covers.length + 1)) return false;
    return covers.every(({ kind }) => kind !== 'fetched');
  }

  private async fillDetails(
    { bookId, url, fields: owed }: Debt & { kind: 'details' },
    arrived: Arriving['details'],
  ): Promise<void> {
    if (!(await this.books.find(bookId))) return;
    const details = await (arrived ?? this.details.find(url, 'background'));
    if (!details) return;
    const fields = (book: BookFields): Partial<BookFields> => {
      const filled = owedDetails(book, details, owed);
      this.filledByBook.set(bookId, filled);
      return filled;
    };
    await this.books.update(bookId, { fields });
  }

  /** The reader has moved on by now, so the notice names the book. */
  private async reportIfMissing(id: string, cover: Arriving['cover']): Promise<void> {
    if (await cover) return;
    const record = await this.books.find(id).catch(() => null);
    if (!record) return;
    const params = { title: clip(record.book.title, 80) };
    this.notices.current.set({ key: 'owed.coverFailed', params });
  }
}
