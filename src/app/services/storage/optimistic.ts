import { computed, type Signal, signal } from '@angular/core';

/** A stored value that shows each change at once, and takes it back if it cannot be saved. */
export class Optimistic<T> {
  private readonly unsaved = signal<((value: T) => T)[]>([]);

  readonly value = computed(() =>
    this.unsaved().reduce((value, edit) => edit(value), this.stored()),
  );

  constructor(private readonly stored: Signal<T>) {}

  /** `saving` must resolve only once the stored signal holds the change. */
  async change(edit: (value: T) => T, saving: Promise<unknown>): Promise<void> {
    this.unsaved.update((edits) => [...edits, edit]);
    try {
      await saving;
    } catch (error) {
      // A control that has moved by itself moves back only if the change was drawn first.
      await new Promise((resolve) => setTimeout(resolve));
      throw error;
    } finally {
      this.unsaved.update((edits) => edits.filter((other) => other !== edit));
    }
  }
}
