import { inject } from '@angular/core';
import type { CanDeactivateFn } from '@angular/router';
import { Dialogs } from '#shared/dialogs/dialogs';

export interface HasUnsavedChanges {
  /** Whether going to that address would lose them. */
  hasUnsavedChanges(nextUrl: string): boolean;
  /** Ends a save that is under way, one way or the other, so that the question tells the truth. */
  stopSaving?(): Promise<unknown>;
}

export function confirmDiscarding(dialogs: Dialogs): Promise<boolean> {
  return dialogs.confirm({
    title: 'edit.discardTitle',
    message: 'edit.discardMessage',
    yes: 'edit.discard',
    no: 'edit.keepEditing',
    isDestructive: true,
  });
}

export const unsavedChanges: CanDeactivateFn<HasUnsavedChanges> = async (page, _, __, next) => {
  const dialogs = inject(Dialogs);
  await page.stopSaving?.();
  return !page.hasUnsavedChanges(next.url) || confirmDiscarding(dialogs);
};
