import { computed, linkedSignal, type Signal, type WritableSignal } from '@angular/core';
import type { FormControl } from '@angular/forms';
import { isSame } from '#models/book/book-change';
import { controlState } from './control-state';

/** How a value is shown for typing, and read back. */
export interface Notation<Typed, Value> {
  show: (value: Value) => Typed;
  read: (typed: Typed) => Value;
}

/** What the reader typed for a control's value. It stays as typed until another value is set. */
export class TypedValue<Typed, Value> {
  readonly state: ReturnType<typeof controlState<Value>>;
  readonly typed: WritableSignal<Typed>;

  constructor(
    private readonly control: Signal<FormControl<Value>>,
    private readonly notation: () => Notation<Typed, Value>,
  ) {
    this.state = controlState(control);
    this.typed = linkedSignal<Value, Typed>({
      source: computed(() => this.state().value),
      computation: (value, last) =>
        last && isSame(notation().read(last.value), value) ? last.value : notation().show(value),
    });
  }

  type(typed: Typed): void {
    this.typed.set(typed);
    this.control().markAsDirty();
    this.control().setValue(this.notation().read(typed));
  }
}
