import type { Routes } from '@angular/router';
import { unlocked } from '#guards/unlocked';
import { AchievementsPage } from './achievements-page';

export default [
  { path: '', component: AchievementsPage, canActivate: [unlocked] },
] satisfies Routes;
