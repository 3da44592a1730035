import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { NavigationStart, Router } from '@angular/router';
import { describeFailure, Problem } from '#models/failures/problem';
import type { LibraryInfo } from '#models/storage/library-info';
import type { Message } from '#models/text/message';
import { LibrarySummary } from '#services/storage/library-summary';
import { Notices } from '#services/text/notices';

export interface UndoStep {
  /** What was done, for the banner. A screen that says so itself gives none. */
  message?: Message;
  /** It must call `checkLibrary` in its transaction. */
  takeBack: () => Promise<unknown>;
  /** For a change that closes its screen. It can be undone on the one that follows. */
  leavesScreen?: boolean;
}

/** A backup may have brought the same books back, and those are not the change's to take. */
export function checkLibrary(now: LibraryInfo, then: Pick<LibraryInfo, 'id'>): void {
  if (now.id !== then.id) throw new Problem('errors.libraryReplaced');
}

/** The changes made on the present screen. They are taken back in turn, the last one first. */
@Injectable({ providedIn: 'root' })
export class Undo {
  private readonly notice = inject(Notices).current;
  private readonly info = inject(LibrarySummary).info;
  private readonly libraryId = computed(() => this.info()?.id);
  private readonly steps = signal<readonly UndoStep[]>([]);
  private since = Date.now();

  readonly isPossible = computed(() => this.steps().length > 0);

  constructor() {
    inject(Router).events.subscribe((event) => {
      if (event instanceof NavigationStart) this.leaveScreen();
    });
    let known = this.libraryId();
    effect(() => {
      if (known && known !== this.libraryId()) untracked(() => this.end());
      known = this.libraryId();
    });
  }

  /** Whether that time lies within this visit to the screen. */
  covers(time: string): boolean {
    const instant = Date.parse(time);
    return instant >= this.since && instant <= Date.now();
  }

  offer(step: UndoStep): void {
    this.steps.update((steps) => [...steps, step]);
    this.show(step.message);
  }

  /** A step that fails can be tried again. */
  async takeBackLast(): Promise<void> {
    const step = this.steps().at(-1);
    this.show(undefined);
    await step?.takeBack();
    this.steps.update((steps) => steps.filter((other) => other !== step));
    this.show(this.steps().at(-1)?.message);
  }

  private leaveScreen(): void {
    const last = this.steps().at(-1);
    this.end();
    if (last?.leavesScreen) this.offer({ ...last, leavesScreen: false });
  }

  private end(): void {
    this.since = Date.now();
    this.steps.set([]);
    this.show(undefined);
  }

  private show(message: Message | undefined): void {
    const undo = (): void =>
      void this.takeBackLast().catch((error: unknown) => this.show(describeFailure(error)));
    if (message) {
      const { key, params } = message;
      this.notice.set({ key, params, undo: this.isPossible() ? undo : undefined });
    } else if (this.notice()?.undo) {
      this.notice.set(null);
    }
  }
}
