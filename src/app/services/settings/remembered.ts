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
 * screen cannot wait for a database to choose its colours.
 */
export function remembered<T extends string>(key: string, usual: T): WritableSignal<T> {
  const choice = signal((stored(key) as T | null) ?? usual);
  effect(() => {
    if (choice() === (stored(key) ?? usual)) return;
    if (choice() === usual) localStorage.removeItem(key);
    else localStorage.setItem(key, choice());
  });
  return choice;
}
