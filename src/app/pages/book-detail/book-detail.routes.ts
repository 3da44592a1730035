import type { Routes } from '@angular/router';
import { unsavedChanges } from '#guards/unsaved-changes';
import { BookDetailPage } from './book-detail-page';

export default [
  { path: '', component: BookDetailPage, canDeactivate: [unsavedChanges] },
] satisfies Routes;
