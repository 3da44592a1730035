import type { Routes } from '@angular/router';
import { unsavedChanges } from '#guards/unsaved-changes';
import { EditBookPage } from './edit-book-page';

export default [
  { path: '', component: EditBookPage, canDeactivate: [unsavedChanges] },
] satisfies Routes;
