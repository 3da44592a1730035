import { afterNextRender, Component, ElementRef, inject, input } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { NavigationStart, Router } from '@angular/router';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline } from 'ionicons/icons';
import { takeBackButton } from './dialog-back';
import { IconButton } from '#shared/controls/icon-button';

/**
 * A native dialog that opens with its template, and closes by ×, Escape, Back or its backdrop. A
 * `footer` in it stays in view while the rest scrolls.
 */
@Component({
  selector: 'dialog[appModal]',
  imports: [IconButton, TranslatePipe],
  template: `
    <div class="card stack">
      <ng-content />
      <button
        [appIcon]="closeIcon"
        [label]="'actions.close' | translate"
        (click)="dialog.close()"
      ></button>
    </div>
    <div class="end"><ng-content select="footer" /></div>
  `,
  styleUrl: './modal.scss',
  host: { '[attr.aria-label]': 'appModal()', '(mousedown)': 'closeIfOutside($event)' },
})
export class Modal {
  /** Its name for screen readers. */
  readonly appModal = input.required<string>();

  readonly dialog = inject<ElementRef<HTMLDialogElement>>(ElementRef).nativeElement;
  protected readonly closeIcon = closeOutline;

  constructor() {
    afterNextRender(() => this.dialog.showModal());
    takeBackButton(() => this.dialog.close());
    // Left open on a screen that is hidden, it would block the next one.
    inject(Router)
      .events.pipe(takeUntilDestroyed())
      .subscribe((event) => event instanceof NavigationStart && this.dialog.close());
  }

  protected closeIfOutside({ target }: MouseEvent): void {
    if (target === this.dialog) this.dialog.close();
  }
}
