import { computed, effect, inject, type Signal, signal, type Type } from '@angular/core';
import { Notices } from '#services/text/notices';

/** A component while it is wanted, loaded lazily. `@defer` would add its runtime to the start. */
export function lazyComponent(
  isWanted: () => boolean,
  load: () => Promise<Type<unknown>>,
): Signal<Type<unknown> | null> {
  const [notices, loaded] = [inject(Notices), signal<Type<unknown> | null>(null)];
  effect(() => {
    if (!isWanted() || loaded()) return;
    load().then(
      (component) => loaded.set(component),
      () => notices.current.set({ key: 'errors.notLoaded' }),
    );
  });
  return computed(() => (isWanted() ? loaded() : null));
}
