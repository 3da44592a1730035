import { Component, computed, inject, output } from '@angular/core';
import { RouterLink, RouterLinkActive } from '@angular/router';
import { IonRouterLinkWithHref } from '@ionic/angular/ion-router-link';
import { TranslatePipe } from '@ngx-translate/core';
import {
  albumsOutline,
  calendarClearOutline,
  layersOutline,
  libraryOutline,
  listOutline,
  locationOutline,
  optionsOutline,
  swapHorizontalOutline,
} from 'ionicons/icons';
import { Catalog } from '#services/catalog/catalog';
import { LoanedBooks } from '#services/loans/loaned-books';
import { Icon } from '#shared/controls/icon';
import { LockBadge } from './lock-badge';
import { compassIcon, rosetteIcon } from './unlock-icons';

const LINKS = [
  { path: '/library', label: 'library.title', icon: libraryOutline },
  { path: '/browse', label: 'browse.title', icon: listOutline },
  { path: '/series', label: 'series.title', icon: layersOutline },
  { path: '/collections', label: 'collections.title', icon: albumsOutline },
  { path: '/shelves', label: 'shelves.title', icon: locationOutline },
  { path: '/loans', label: 'loans.title', icon: swapHorizontalOutline },
  { path: '/reading', label: 'year.title', icon: calendarClearOutline },
  { path: '/discover', label: 'discover.title', icon: compassIcon, needsUnlock: true },
  { path: '/achievements', label: 'achievements.title', icon: rosetteIcon, needsUnlock: true },
  { path: '/settings', label: 'settings.title', icon: optionsOutline },
];

/** The screens in the side menu. Some appear only once the reader's books call for them. */
@Component({
  selector: 'app-menu-links',
  imports: [Icon, IonRouterLinkWithHref, LockBadge, RouterLink, RouterLinkActive, TranslatePipe],
  template: `
    <!-- Going forward keeps the Library beneath, as the reader left it. -->
    @for (link of links(); track link.path) {
      <a
        [routerLink]="link.path"
        [routerDirection]="$first ? 'back' : 'forward'"
        routerLinkActive="current"
        ariaCurrentWhenActive="page"
        (click)="chosen.emit()"
      >
        <app-icon [icon]="link.icon" />
        {{ link.label | translate }}
        @if (link.needsUnlock) {
          <app-lock-badge />
        } @else if (link.path === '/loans' && loans.hasOverdue()) {
          <small>{{ 'loans.overdue' | translate }}</small>
        }
      </a>
    }
  `,
  styles: `
    a {
      display: flex;
      align-items: center;
      gap: 12px;
      min-height: 48px;
      padding: 4px 12px;
      border-radius: var(--radius);
      color: var(--ink);
      font-size: min(1rem, 26px);
      text-decoration: none;
    }
    a:active,
    .current {
      background: var(--leaf);
      color: var(--accent);
      font-weight: 600;
    }
    app-icon {
      font-size: 22px;
    }
    small {
      color: var(--danger);
      font-weight: 600;
    }
  `,
})
export class MenuLinks {
  private readonly entries = inject(Catalog).unsorted;
  protected readonly loans = inject(LoanedBooks);

  readonly chosen = output();

  protected readonly links = computed(() => {
    const entries = this.entries() ?? [];
    const isCalledFor: Partial<Record<string, boolean>> = {
      '/series': entries.some(({ series }) => series.length > 0),
      '/loans': this.loans.exist(),
      '/reading': entries.some(
        ({ finishes, status }) => finishes.length > 0 || status === 'reading',
      ),
    };
    return LINKS.filter(({ path }) => isCalledFor[path] ?? true);
  });
}
