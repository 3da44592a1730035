import { computed, inject, signal } from '@angular/core';
import { isSame } from '#models/book/book-change';
import { Dialogs } from '#shared/dialogs/dialogs';
import { confirmDiscarding } from '#guards/unsaved-changes';
import { Task } from '#shared/tasks/task';

/** What is being written on the page, beside what it started from. Create it in a part's fields. */
export class Draft<Value extends object> {
  private readonly dialogs = inject(Dialogs);
  private readonly start = signal<Value | null>(null);

  readonly task = new Task();
  /** Null while nothing is being written. */
  readonly value = signal<Value | null>(null);
  readonly isChanged = computed(() => !isSame(this.value(), this.start()));

  /** `onEnd` gives the focus a place once the form is gone. */
  constructor(private readonly onEnd: () => void) {}

  open(value: Value | null): void {
    this.start.set(value);
    this.value.set(value);
    this.task.clear();
  }

  type(part: Partial<Value>): void {
    this.value.update((value) => value && { ...value, ...part });
    this.task.clear();
  }

  /** If the write fails, the form stays and shows why. */
  save(write: () => Promise<unknown>): Promise<void> {
    return this.task.run(async () => {
      await write();
      this.end();
    });
  }

  async cancel(): Promise<void> {
    if (!this.isChanged() || (await confirmDiscarding(this.dialogs))) this.end();
  }

  private end(): void {
    this.open(null);
    this.onEnd();
  }
}
