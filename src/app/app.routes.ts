import type { Routes } from '@angular/router';
import { LibraryPage } from './pages/library/library-page';

export const routes: Routes = [
  { path: '', pathMatch: 'full', redirectTo: 'library' },
  { path: 'library', component: LibraryPage },
  { path: '', loadChildren: () => import('./screens.routes') },
];
