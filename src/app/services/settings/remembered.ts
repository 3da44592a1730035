import { effect, signal, type WritableSignal } from '@angular/core';

function stored(key: string): string | null {
  try {
    return localStorage.getItem(key);
  } catch {
    // A browser that blocks storage must still get to the message that says so.
    return null;
  }
}

/**
 * A choice that suits this device, and so is in no backup. It is in `localStorage`, since the first
 * screen cannot wait for a database to choose its colours. Without a list of `others`, any text will do.
 */
export function remembered<T extends string>(
  key: string,
  usual: T,
  others?: T[],
): WritableSignal<T> {
  const saved = stored(key) as T | null;
  const choice = signal(saved !== null && (others?.includes(saved) ?? true) ? saved : usual);
  effect(() => {
    if (choice() === (stored(key) ?? usual)) return;
    if (choice() === usual) localStorage.removeItem(key);
    else localStorage.setItem(key, choice());
  });
  return choice;
}
