import { DestroyRef, inject } from '@angular/core';
import { Platform } from '@ionic/angular/platform';

/** Ionic's priority for its own dialogs. */
const PRIORITY = 100;

/** Gives Android's back button to a dialog, for as long as its component lives. */
export function takeBackButton(onBack: () => void): void {
  const presses = inject(Platform).backButton.subscribeWithPriority(PRIORITY, onBack);
  inject(DestroyRef).onDestroy(() => presses.unsubscribe());
}
