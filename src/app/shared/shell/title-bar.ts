import { Component, input, output } from '@angular/core';
import { IonMenuToggle } from '@ionic/angular/ion-menu-toggle';
import { IonToolbar } from '@ionic/angular/ion-toolbar';
import { TranslatePipe } from '@ngx-translate/core';
import { arrowBack, chevronBack, closeOutline, menuOutline } from 'ionicons/icons';
import { IconButton } from '#shared/controls/icon-button';

/** The top of every screen: a way out, the title, and the screen's own actions. */
@Component({
  selector: 'app-title-bar',
  imports: [IconButton, IonMenuToggle, IonToolbar, TranslatePipe],
  template: `
    <ion-toolbar>
      <div class="bar">
        @if (exit() === 'menu') {
          <ion-menu-toggle>
            <button [appIcon]="icons.menu" [label]="'app.menu' | translate"></button>
          </ion-menu-toggle>
        } @else {
          <button
            [appIcon]="icons[exit()]"
            [label]="'actions.' + exit() | translate"
            (click)="leave.emit()"
          ></button>
        }
        <div class="heading">
          @if (heading()) {
            <h1 tabindex="-1">{{ heading() }}</h1>
          }
        </div>
        <ng-content />
      </div>
    </ion-toolbar>
  `,
  styles: `
    :host {
      display: block;
      padding-top: var(--ion-safe-area-top, 0);
    }
    ion-toolbar {
      --ion-safe-area-top: 0px;
    }
    .bar {
      display: flex;
      align-items: center;
      gap: 4px;
      padding: 0 8px 0 6px;
    }
    ion-menu-toggle {
      line-height: 0;
    }
    .heading {
      flex: 1;
      min-width: 0;
    }
    h1 {
      font-size: min(1.375rem, 26px, 5.8vw);
      line-height: 1.15;
    }
    .menu-toggle-hidden + .heading {
      padding-left: 10px;
    }
  `,
})
export class TitleBar {
  /** Left out by a screen that shows its title large, further down. */
  readonly heading = input('');
  readonly exit = input<'menu' | 'back' | 'cancel'>('menu');
  readonly leave = output();

  protected readonly icons = {
    menu: menuOutline,
    back: document.documentElement.classList.contains('ios') ? chevronBack : arrowBack,
    cancel: closeOutline,
  };
}
