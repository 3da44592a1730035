import { DestroyRef, inject } from '@angular/core';
import { Platform } from '@ionic/angular/platform';

/** Ionic's priority for its own dialogs. */
const DIALOG_PRIORITY = 100;

/** Gives Android's back button to a dialog, for as long as its component lives. */
export function takeBackButton(onBack: () => void, priority = DIALOG_PRIORITY): void {
  const presses = inject(Platform).backButton.subscribeWithPriority(priority, onBack);
  inject(DestroyRef).onDestroy(() => presses.unsubscribe());
}
