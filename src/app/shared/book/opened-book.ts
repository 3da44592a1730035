import { computed, effect, inject, linkedSignal, untracked } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { ActivatedRoute, Router } from '@angular/router';
import type { BookRecord } from '#models/book/book';
import { Books } from '#services/book/books';
import { Trail } from '#services/platform/trail';

/** The book that a screen's route names, as it is stored now. Create it in the screen's fields. */
export class OpenedBook {
  private readonly router = inject(Router);
  private readonly trail = inject(Trail);
  private readonly route = inject(ActivatedRoute).snapshot;
  private readonly path = `/${this.route.pathFromRoot.flatMap(({ url }) => url).join('/')}`;
  private readonly resolved = this.route.data['record'] as BookRecord;

  readonly id = this.resolved.book.id;
  /** Null once the book is deleted, here or in another window. */
  readonly record = linkedSignal(
    toSignal(inject(Books).watch(this.id), { initialValue: this.resolved }),
  );
  /** Ionic keeps a screen alive beneath the ones that were opened from it. */
  readonly isInFront = computed(() => {
    const url = this.router.lastSuccessfulNavigation()?.finalUrl?.toString();
    return url?.split(/[?#]/)[0] === this.path;
  });

  leave(): void {
    const detail = `/books/${this.id}`;
    void this.trail.back(this.path === detail ? undefined : detail);
  }

  /** For when the screen has nothing left to show. */
  leaveWhen(isGone: () => boolean): void {
    const mustLeave = computed(() => this.isInFront() && isGone());
    effect(() => {
      if (mustLeave()) untracked(() => this.leave());
    });
  }
}
