import { Component, inject } from '@angular/core';
import { RouterLink, RouterLinkActive } from '@angular/router';
import { IonApp } from '@ionic/angular/ion-app';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonMenu } from '@ionic/angular/ion-menu';
import { IonRouterLinkWithHref } from '@ionic/angular/ion-router-link';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { IonSplitPane } from '@ionic/angular/ion-split-pane';
import { TranslatePipe } from '@ngx-translate/core';
import { albumsOutline, libraryOutline, optionsOutline } from 'ionicons/icons';
import { Database } from './services/storage/database';
import { LibrarySummary } from './services/storage/library-summary';
import { Notices } from './services/text/notices';
import { DoubleTapGuard } from './shared/double-tap-guard';
import { LockBadge } from './shared/lock-badge';
import { MessagePipe } from './shared/message-pipe';
import { PageFocus } from './shared/page-focus';
import { compassIcon, rosetteIcon } from './shared/unlock-icons';

@Component({
  selector: 'app-root',
  imports: [
    DoubleTapGuard,
    IonApp,
    IonIcon,
    IonMenu,
    IonRouterLinkWithHref,
    IonRouterOutlet,
    IonSplitPane,
    LockBadge,
    MessagePipe,
    PageFocus,
    RouterLink,
    RouterLinkActive,
    TranslatePipe,
  ],
  templateUrl: './app.html',
  styleUrl: './app.scss',
})
export class App {
  protected readonly database = inject(Database);
  protected readonly failure = inject(LibrarySummary).failure;
  protected readonly notice = inject(Notices).current;
  protected readonly links = [
    { path: '/library', label: 'library.title', icon: libraryOutline },
    { path: '/collections', label: 'collections.title', icon: albumsOutline },
    { path: '/discover', label: 'discover.title', icon: compassIcon, needsUnlock: true },
    { path: '/achievements', label: 'achievements.title', icon: rosetteIcon, needsUnlock: true },
    { path: '/settings', label: 'settings.title', icon: optionsOutline },
  ];
}
