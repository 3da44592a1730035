import { Component } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { Icon } from '#shared/controls/icon';
import { barcodeIcon, cameraIcon, compassIcon, rosetteIcon } from '#shared/shell/unlock-icons';

/** What the unlock adds, set as an engraved bookplate. */
@Component({
  selector: 'app-bookplate',
  imports: [Icon, TranslatePipe],
  template: `
    <p class="motto" lang="la">Ex libris</p>
    <svg viewBox="0 0 200 64" aria-hidden="true">
      <path d="M100 16C89 8 73 7 60 10v42c13-3 29-2 40 6 11-8 27-9 40-6V10c-13-3-29-2-40 6v42" />
      <path d="M60 15h-5v42c15-3 31-2 45 4 14-6 30-7 45-4V15h-5" />
      <path
        class="fine"
        d="M67 19c9-1 18 0 26 4M67 27c9-1 18 0 26 4M67 35c9-1 18 0 26 4M67 43c6-1 11 0 17 1"
      />
      <path class="solid" d="M120 20a5 5 0 0 1 2.5 9.3L125 41h-10l2.5-11.7A5 5 0 0 1 120 20" />
      @for (side of ['', 'matrix(-1 0 0 1 200 0)']; track side) {
        <g [attr.transform]="side">
          <path class="fine" d="M47 50C33 50 20 42 12 26" />
          <path
            class="solid"
            d="M12 26c-5-3-6-8-6-13 5 3 7 8 6 13M18 36c-5 1-10-1-13-5 5-1 10 1 13 5M18 36c-1-5 0-10 4-14 2 5 0 10-4 14M27 44c-4 3-10 2-14 0 4-3 10-3 14 0M27 44c-2-5-1-10 2-14 2 5 1 10-2 14M38 49c-4 4-9 5-14 4 4-4 9-5 14-4M38 49c-3-4-3-9-1-14 3 4 3 9 1 14"
          />
        </g>
      }
    </svg>
    <h2>{{ 'unlock.heading' | translate }}</h2>
    <ul>
      @for (feature of features; track feature.name) {
        <li>
          <app-icon [icon]="feature.icon" />
          <h3>{{ feature.name | translate }}</h3>
          <p class="hint">{{ feature.text | translate }}</p>
        </li>
      }
    </ul>
  `,
  styleUrl: './bookplate.scss',
})
export class Bookplate {
  protected readonly features = [
    { icon: barcodeIcon, name: 'unlock.scanner', text: 'unlock.scannerText' },
    { icon: cameraIcon, name: 'unlock.camera', text: 'unlock.cameraText' },
    { icon: compassIcon, name: 'unlock.discover', text: 'unlock.discoverText' },
    { icon: rosetteIcon, name: 'unlock.achievements', text: 'unlock.achievementsText' },
  ];
}
