import type { Routes } from '@angular/router';
import { unsavedChanges } from '#guards/unsaved-changes';
import { UnlockPage } from './unlock-page';

export default [
  { path: '', component: UnlockPage, canDeactivate: [unsavedChanges] },
] satisfies Routes;
