import type { Routes } from '@angular/router';
import { unlocked } from '#guards/unlocked';
import { DiscoverPage } from './discover-page';

export default [{ path: '', component: DiscoverPage, canActivate: [unlocked] }] satisfies Routes;
