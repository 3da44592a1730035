import type { Routes } from '@angular/router';
import { bookExists } from '#guards/book-exists';
import { scanListOpened } from '#guards/scan-list-opened';
import { unlocked } from '#guards/unlocked';
import { unsavedChanges } from '#guards/unsaved-changes';
import { AchievementsPage } from './pages/achievements/achievements-page';
import { AddBookPage } from './pages/add-book/add-book-page';
import { AuthorPage } from './pages/author/author-page';
import { BookDetailPage } from './pages/book-detail/book-detail-page';
import { BrowsePage } from './pages/browse/browse-page';
import { CollectionsPage } from './pages/collections/collections-page';
import { DeletedPage } from './pages/deleted/deleted-page';
import { DiscoverPage } from './pages/discover/discover-page';
import { DuplicatesPage } from './pages/duplicates/duplicates-page';
import { EditBookPage } from './pages/edit-book/edit-book-page';
import { ImportPage } from './pages/import/import-page';
import { LicencesPage } from './pages/licences/licences-page';
import { LoansPage } from './pages/loans/loans-page';
import { MediaPage } from './pages/media/media-page';
import { PrivacyPage } from './pages/privacy/privacy-page';
import { ReadingPage } from './pages/reading/reading-page';
import { ScannerPage } from './pages/scanner/scanner-page';
import { SeriesListPage } from './pages/series-list/series-list-page';
import { SeriesPage } from './pages/series/series-page';
import { SettingsPage } from './pages/settings/settings-page';
import { ShelvesPage } from './pages/shelves/shelves-page';
import { UnlockPage } from './pages/unlock/unlock-page';

/** They load as one file: apart, they and what they share are 150 small ones. */
export default [
  { path: 'add', component: AddBookPage },
  { path: 'books/new', component: EditBookPage, canDeactivate: [unsavedChanges] },
  {
    path: 'books/:id/edit',
    resolve: { record: bookExists },
    component: EditBookPage,
    canDeactivate: [unsavedChanges],
  },
  {
    path: 'books/:id/media',
    resolve: { record: bookExists },
    component: MediaPage,
  },
  {
    path: 'books/:id/authors/:number',
    resolve: { record: bookExists },
    component: AuthorPage,
  },
  {
    path: 'books/:id/series/:number',
    resolve: { record: bookExists },
    component: SeriesPage,
  },
  {
    path: 'books/:id',
    resolve: { record: bookExists },
    component: BookDetailPage,
    canDeactivate: [unsavedChanges],
  },
  { path: 'collections', component: CollectionsPage },
  { path: 'shelves', component: ShelvesPage },
  { path: 'browse', component: BrowsePage },
  { path: 'series', component: SeriesListPage },
  { path: 'reading', component: ReadingPage },
  { path: 'loans', component: LoansPage },
  { path: 'deleted', component: DeletedPage },
  { path: 'duplicates', component: DuplicatesPage },
  { path: 'settings', component: SettingsPage },
  { path: 'privacy', component: PrivacyPage },
  { path: 'licences', component: LicencesPage },
  { path: 'import', component: ImportPage, canDeactivate: [unsavedChanges] },
  { path: 'unlock', component: UnlockPage, canDeactivate: [unsavedChanges] },
  {
    path: 'scan',
    component: ScannerPage,
    canActivate: [unlocked],
    resolve: { list: scanListOpened },
  },
  { path: 'discover', component: DiscoverPage, canActivate: [unlocked] },
  {
    path: 'achievements',
    component: AchievementsPage,
    canActivate: [unlocked],
  },
  { path: '**', redirectTo: '/library' },
] satisfies Routes;
