import { Component, ElementRef, inject, input, signal } from '@angular/core';
import type { MarkedWork } from '#models/authors/own/own-books';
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
        [doubt]="card.doubt"
        [mayFetch]="mayFetch()"
        (picked)="previewed.set(card)"
      />
    }
    @if (previewed(); as card) {
      <app-work-preview [work]="card.work" [doubt]="card.doubt" (closed)="returnTo(card)" />
    }
  `,
})
export class WorkList {
  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

  readonly cards = input.required<MarkedWork[]>();
  readonly mayFetch = input(true);

  protected readonly previewed = signal<MarkedWork | null>(null);

  /** The button that opened the preview may have become a link meanwhile. */
  protected returnTo({ work }: MarkedWork): void {
    this.previewed.set(null);
    this.element.querySelector<HTMLElement>(`[data-work="${CSS.escape(work.id)}"] > *`)?.focus();
  }
}
