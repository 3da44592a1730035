import { Component, computed, ElementRef, inject, input, signal } from '@angular/core';
import { markOwnWorks } from '#models/authors/own-books';
import type { Work } from '#models/authors/work';
import { ownBooksBy } from '#services/authors/own-books';
import { WorkCard } from './work-card';
import { WorkPreview } from './work-preview';

/** One author's works as cards, with the preview that they open. Its parent lays them out. */
@Component({
  selector: 'app-work-list',
  imports: [WorkCard, WorkPreview],
  template: `
    @for (card of cards(); track card.work.id) {
      <app-work-card
        [attr.data-work]="card.work.id"
        [work]="card.work"
        [book]="card.book"
        [mayFetch]="mayFetch()"
        (picked)="previewed.set(card.work)"
      />
    }
    @if (previewed(); as work) {
      <app-work-preview [work]="work" (closed)="returnTo(work)" />
    }
  `,
})
export class WorkList {
  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

  readonly author = input.required<string>();
  readonly works = input.required<Work[]>();
  readonly mayFetch = input(true);

  private readonly ownBooks = ownBooksBy(this.author);
  protected readonly previewed = signal<Work | null>(null);
  /** None until the library has loaded, or a work that the reader has could be added again. */
  protected readonly cards = computed(() => {
    const books = this.ownBooks();
    return books ? markOwnWorks(this.works(), books) : [];
  });

  /** The button that opened the preview may have become a link meanwhile. */
  protected returnTo({ id }: Work): void {
    this.previewed.set(null);
    this.element.querySelector<HTMLElement>(`[data-work="${CSS.escape(id)}"] > *`)?.focus();
  }
}
