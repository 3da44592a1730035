import { Component, computed, effect, inject, Injector, signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { IonApp } from '@ionic/angular/ion-app';
import { IonMenu } from '@ionic/angular/ion-menu';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { IonSplitPane } from '@ionic/angular/ion-split-pane';
import { TranslatePipe } from '@ngx-translate/core';
import { chevronBack, pinOutline } from 'ionicons/icons';
import { map, timer } from 'rxjs';
import { Catalog } from '#services/catalog/catalog';
import { Appearance } from '#services/settings/appearance';
import { SETTLE_MS } from '#services/startup/startup';
import { Database } from '#services/storage/database';
import { LibrarySummary } from '#services/storage/library-summary';
import { Notices } from '#services/text/notices';
import { DoubleTapGuard } from '#shared/shell/double-tap-guard';
import { IconButton } from '#shared/controls/icon-button';
import { MenuLinks } from '#shared/shell/menu-links';
import { MenuPlaces } from '#shared/shell/menu-places';
import { NotLoaded } from '#shared/shell/not-loaded';
import { MessagePipe } from '#shared/tasks/message-pipe';
import { PageFocus } from '#shared/shell/page-focus';

const IN_LANDSCAPE =
  '(orientation: landscape) and ((min-width: 960px) or ((min-width: 768px) and (min-height: 500px)))';
const IN_PORTRAIT = '(orientation: portrait) and (min-width: 768px)';
/** Fewer books are counted in no time, when a screen asks. */
const COUNT_AHEAD_FROM = 1000;

@Component({
  selector: 'app-root',
  imports: [
    DoubleTapGuard,
    IonApp,
    IconButton,
    IonMenu,
    IonRouterOutlet,
    IonSplitPane,
    MenuLinks,
    MenuPlaces,
    MessagePipe,
    NotLoaded,
    PageFocus,
    TranslatePipe,
  ],
  templateUrl: './app.html',
  styleUrl: './app.scss',
})
export class App {
  private readonly injector = inject(Injector);
  private readonly portraitMenu = inject(Appearance).portraitMenu;
  protected readonly icons = { fold: chevronBack, keep: pinOutline };
  protected readonly database = inject(Database);
  protected readonly failure = inject(LibrarySummary).failure;
  protected readonly notice = inject(Notices).current;
  protected readonly isMenuOpen = signal(false);
  protected readonly isMenuBeside = signal(false);
  protected readonly menuBesideWhen = computed(() =>
    this.portraitMenu() === 'folded' ? IN_LANDSCAPE : `${IN_LANDSCAPE}, ${IN_PORTRAIT}`,
  );
  private readonly hasSettled = toSignal(timer(SETTLE_MS).pipe(map(() => true)));
  /** A phone's menu is not drawn until the first screen has been. */
  protected readonly hasMenu = computed(
    () => this.isMenuBeside() || this.isMenuOpen() || this.hasSettled() === true,
  );
  /** A closed menu does not count the shelves, and a tablet's waits for the first screen. */
  protected readonly hasPlaces = computed(
    () => this.isMenuOpen() || (this.isMenuBeside() && this.hasSettled() === true),
  );

  constructor() {
    const countAhead = effect(() => {
      // Asking for the catalog starts it loading, which the first screen must not wait for.
      if (!this.hasSettled()) return;
      if ((this.injector.get(Catalog).unsorted()?.length ?? 0) < COUNT_AHEAD_FROM) return;
      countAhead.destroy();
      import('#services/startup/count-ahead')
        .then(({ CountAhead }) => this.injector.get(CountAhead))
        .catch(console.warn);
    });
  }

  protected async toggleFold(menu: IonMenu): Promise<void> {
    const choice = this.isMenuBeside() ? 'folded' : 'open';
    await menu.close(false);
    this.portraitMenu.set(choice);
  }
}
