import type { Routes } from '@angular/router';
import { unsavedChanges } from '../../guards/unsaved-changes';
import { EditBookPage } from './edit-book-page';

export const routes: Routes = [
  { path: '', component: EditBookPage, canDeactivate: [unsavedChanges] },
];
