import type { Routes } from '@angular/router';
import { unsavedChanges } from '#guards/unsaved-changes';
import { ImportPage } from './import-page';

export default [
  { path: '', component: ImportPage, canDeactivate: [unsavedChanges] },
] satisfies Routes;
