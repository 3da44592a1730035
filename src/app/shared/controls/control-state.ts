import { computed, type Signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import type { FormControl } from '@angular/forms';
import { switchMap } from 'rxjs';
import type { Message } from '#models/text/message';

interface ControlState<T> {
  value: T;
  error: Message | null;
  /** For a part of a list, such as `0.name`. */
  errorAt: (path: string) => Message | null;
}

/** A control as a signal. Too long a text is flagged at once, the rest on leaving the field. */
export function controlState<T>(control: Signal<FormControl<T>>): Signal<ControlState<T>> {
  const lastEvent = toSignal(toObservable(control).pipe(switchMap(({ events }) => events)));
  return computed(() => {
    lastEvent();
    const { value, errors, dirty, touched } = control();
    const errorAt = (path: string): Message | null => {
      const error = (errors?.[path] ?? null) as Message | null;
      return (dirty && touched) || error?.key === 'invalid.tooLong' ? error : null;
    };
    return { value, error: errorAt('message'), errorAt };
  });
}
