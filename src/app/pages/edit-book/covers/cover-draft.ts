import { computed, signal } from '@angular/core';
import { type BookChange, without } from '#models/book/book-change';
import { type Cover, coverCountProblem, mainCoverOf, type NewCover } from '#models/covers/cover';
import { describeFailure } from '#models/failures/problem';
import type { Message } from '#models/text/message';

export interface CoverSnapshot {
  added: NewCover[];
  ownIds: string[];
  removedIds: string[];
  chosenId: string | null;
}

/** The covers of the book in the form. Nothing stored changes until the book is saved. */
export class CoverDraft {
  private readonly stored = signal<Cover[]>([]);
  private readonly added = signal<NewCover[]>([]);
  private readonly removedIds = signal<string[]>([]);
  private download?: Promise<NewCover>;

  readonly chosenId = signal<string | null>(null);
  readonly error = signal<Message | null>(null);
  readonly isFetching = signal(false);
  /** Covers that the reader has asked for and that are not ready yet. */
  readonly preparing = signal<Promise<NewCover>[]>([]);
  private readonly ownIds = signal<string[]>([]);

  readonly covers = computed(() =>
    [
      ...this.stored().map(({ id, kind }) => ({ id, kind, image: id })),
      ...this.added().map(({ id, kind, thumbnail }) => ({ id, kind, image: thumbnail })),
    ].filter(({ id }) => !this.removedIds().includes(id)),
  );
  readonly mainId = computed(() =>
    mainCoverOf(
      this.chosenId(),
      this.covers().map(({ id }) => id),
    ),
  );
  /** The cover that comes with a lookup is not the reader's own work. */
  readonly hasChanges = computed(
    () =>
      this.removedIds().length + this.preparing().length > 0 ||
      this.added().some(({ id }) => this.ownIds().includes(id)),
  );

  start(stored: Cover[], mainCoverId: string | null): void {
    this.stored.set(stored);
    this.chosenId.set(mainCoverId);
  }

  /** Says why if there is none. */
  hasRoom(): boolean {
    this.error.set(coverCountProblem(this.covers().length + 1));
    return this.error() === null;
  }

  /** A cover that is fetched again takes the place of the first. */
  add(cover: NewCover, isOwnWork = true): void {
    if (isOwnWork) this.ownIds.update((ids) => [...ids, cover.id]);
    const replaced = this.covers().find(({ kind }) => kind === 'fetched' && cover.kind === kind);
    if (replaced && replaced.id === this.mainId()) this.chosenId.set(cover.id);
    if (replaced) this.remove(replaced.id);
    if (this.hasRoom()) this.added.update((covers) => [...covers, cover]);
  }

  async prepare(photo: Promise<NewCover>): Promise<void> {
    this.preparing.update((photos) => [...photos, photo]);
    try {
      this.add(await photo);
    } finally {
      this.preparing.update((photos) => without(photos, [photo]));
    }
  }

  fetch(download: Promise<NewCover>): Promise<void> {
    this.download = download;
    return this.prepare(download);
  }

  /** Throws if a photo fails. The network must not block a save, so its failure is only given. */
  async whenReady(): Promise<Message | null> {
    const download = this.preparing().find((cover) => cover === this.download);
    await Promise.all(this.preparing().filter((cover) => cover !== download));
    return download ? download.then(() => null, describeFailure) : null;
  }

  remove(id: string): void {
    this.error.set(null);
    this.added.update((covers) => covers.filter((cover) => cover.id !== id));
    if (this.stored().some((cover) => cover.id === id))
      this.removedIds.update((ids) => [...ids, id]);
  }

  snapshot(): CoverSnapshot {
    return {
      added: this.added(),
      ownIds: this.ownIds(),
      removedIds: this.removedIds(),
      chosenId: this.chosenId(),
    };
  }

  restore({ added, ownIds, removedIds, chosenId }: CoverSnapshot): void {
    this.added.set(added);
    this.ownIds.set(ownIds);
    this.removedIds.set(removedIds);
    this.chosenId.set(chosenId);
  }

  change(): BookChange {
    return { addCovers: this.added(), removeCoverIds: this.removedIds() };
  }
}
