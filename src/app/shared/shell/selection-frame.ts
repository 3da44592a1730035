import { Component, inject, input, output } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { NavigationStart, Router } from '@angular/router';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline } from 'ionicons/icons';
import { Selection } from '#services/catalog/selection';
import { IconButton } from '#shared/controls/icon-button';
import { takeBackButton } from '#shared/dialogs/dialog-back';

/** Above the screens' own Back, below that of menus and dialogs. */
const BACK_PRIORITY = 50;

export interface SelectionAction {
  /** The key of its text. */
  key: string;
  act: () => unknown;
  /** How many must be selected for it, if one is not enough. */
  least?: number;
}

/** The bar at the foot of a screen, for as long as the reader is selecting. */
@Component({
  selector: 'app-selection-frame',
  imports: [IconButton, TranslatePipe],
  template: `
    <div class="state">
      <button
        [appIcon]="closeIcon"
        [label]="'bulk.end' | translate"
        (click)="selection.end()"
      ></button>
      <p role="status">
        {{ (isBusy() ? 'bulk.working' : countKey()) | translate: { count: count() } }}
      </p>
      <button type="button" class="chip" [disabled]="!isReady()" (click)="all.emit(!hasAll())">
        {{ (hasAll() ? 'bulk.selectNone' : 'bulk.selectAll') | translate }}
      </button>
    </div>
    <fieldset [disabled]="count() === 0" [attr.aria-label]="label() | translate">
      @for (action of actions(); track action.key) {
        <!-- A button that is really disabled would lose the focus with each action. -->
        <button
          type="button"
          class="chip"
          [class.delete]="action.key === 'actions.delete'"
          [disabled]="count() < (action.least ?? 1)"
          [attr.aria-disabled]="isBusy() || null"
          (click)="isBusy() || action.act()"
        >
          {{ action.key | translate }}
        </button>
      }
    </fieldset>
  `,
  styleUrl: './selection-frame.scss',
})
export class SelectionFrame {
  readonly label = input.required<string>();
  readonly countKey = input.required<string>();
  readonly count = input.required<number>();
  readonly actions = input.required<SelectionAction[]>();
  /** Whether all that is in view is selected. */
  readonly hasAll = input.required<boolean>();
  readonly isBusy = input.required<boolean>();
  readonly isReady = input(true);
  /** True to select all that is in view, false for none of it. */
  readonly all = output<boolean>();

  protected readonly selection = inject(Selection);
  protected readonly closeIcon = closeOutline;

  constructor() {
    takeBackButton(() => this.selection.end(), BACK_PRIORITY);
    inject(Router)
      .events.pipe(takeUntilDestroyed())
      .subscribe((event) => event instanceof NavigationStart && this.selection.end());
  }
}
