import { Component, inject } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { Entitlements } from '#services/unlock/entitlements';

/** Marks a link or button that leads to the Unlock screen. It goes with the unlock. */
@Component({
  selector: 'app-lock-badge',
  imports: [TranslatePipe],
  template: `
    @if (!isUnlocked()) {
      <svg viewBox="0 0 12 14" role="img" [attr.aria-label]="'unlock.locked' | translate">
        <path d="M3 7V4a3 3 0 0 1 6 0v3" fill="none" stroke="currentColor" stroke-width="1.5" />
        <rect y="6" width="12" height="8" rx="1.5" fill="currentColor" />
      </svg>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    svg {
      flex: none;
      height: 0.875em;
      margin-inline-start: 0.5em;
    }
  `,
})
export class LockBadge {
  protected readonly isUnlocked = inject(Entitlements).isUnlocked;
}
