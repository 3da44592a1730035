import type { Routes } from '@angular/router';
import { bookExists } from '#guards/book-exists';
import { LibraryPage } from './pages/library/library-page';

export const routes: Routes = [
  { path: 'library', component: LibraryPage },
  { path: 'add', loadComponent: () => import('./pages/add-book/add-book-page') },
  { path: 'books/new', loadChildren: () => import('./pages/edit-book/edit-book.routes') },
  {
    path: 'books/:id/edit',
    resolve: { record: bookExists },
    loadChildren: () => import('./pages/edit-book/edit-book.routes'),
  },
  {
    path: 'books/:id/media',
    resolve: { record: bookExists },
    loadComponent: () => import('./pages/media/media-page'),
  },
  {
    path: 'books/:id/authors/:number',
    resolve: { record: bookExists },
    loadComponent: () => import('./pages/author/author-page'),
  },
  {
    path: 'books/:id/series/:number',
    resolve: { record: bookExists },
    loadComponent: () => import('./pages/series/series-page'),
  },
  {
    path: 'books/:id',
    resolve: { record: bookExists },
    loadChildren: () => import('./pages/book-detail/book-detail.routes'),
  },
  { path: 'collections', loadComponent: () => import('./pages/collections/collections-page') },
  { path: 'shelves', loadComponent: () => import('./pages/shelves/shelves-page') },
  { path: 'browse', loadComponent: () => import('./pages/browse/browse-page') },
  { path: 'series', loadComponent: () => import('./pages/series-list/series-list-page') },
  { path: 'reading', loadComponent: () => import('./pages/reading/reading-page') },
  { path: 'loans', loadComponent: () => import('./pages/loans/loans-page') },
  { path: 'deleted', loadComponent: () => import('./pages/deleted/deleted-page') },
  { path: 'duplicates', loadComponent: () => import('./pages/duplicates/duplicates-page') },
  { path: 'settings', loadComponent: () => import('./pages/settings/settings-page') },
  { path: 'privacy', loadComponent: () => import('./pages/privacy/privacy-page') },
  { path: 'licences', loadComponent: () => import('./pages/licences/licences-page') },
  { path: 'import', loadChildren: () => import('./pages/import/import.routes') },
  { path: 'unlock', loadChildren: () => import('./pages/unlock/unlock.routes') },
  { path: 'scan', loadChildren: () => import('./pages/scanner/scanner.routes') },
  { path: 'discover', loadChildren: () => import('./pages/discover/discover.routes') },
  {
    path: 'achievements',
    loadChildren: () => import('./pages/achievements/achievements.routes'),
  },
  { path: '**', redirectTo: 'library' },
];
