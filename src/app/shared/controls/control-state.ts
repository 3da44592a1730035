import { computed, type Signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import type { FormControl } from '@angular/forms';
import { switchMap } from 'rxjs';
import type { Message } from '#models/text/message';

interface ControlState<T> {
  value: T;
  error: Message | null;
}

/** A control as a signal. Too long a text is flagged at once, the rest on leaving the field. */
export function controlState<T>(control: Signal<FormControl<T>>): Signal<ControlState<T>> {
  const lastEvent = toSignal(toObservable(control).pipe(switchMap(({ events }) => events)));
  return computed(() => {
    lastEvent();
    const { value, errors, dirty, touched } = control();
    const error = (errors?.['message'] ?? null) as Message | null;
    return { value, error: (dirty && touched) || error?.key === 'invalid.tooLong' ? error : null };
  });
}
