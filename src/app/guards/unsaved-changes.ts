import { inject } from '@angular/core';
import type { CanDeactivateFn } from '@angular/router';
import { Dialogs } from '../shared/dialogs';

export interface HasUnsavedChanges {
  hasUnsavedChanges(): boolean;
}

export const unsavedChanges: CanDeactivateFn<HasUnsavedChanges> = (page) =>
  !page.hasUnsavedChanges() ||
  inject(Dialogs).confirm({
    title: 'edit.discardTitle',
    message: 'edit.discardMessage',
    yes: 'edit.discard',
    no: 'edit.keepEditing',
    isDestructive: true,
  });
