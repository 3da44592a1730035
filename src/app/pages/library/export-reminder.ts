import { Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline } from 'ionicons/icons';
import { isExportDue } from '#models/backup/export-reminder';
import { Database } from '#services/storage/database';
import { LibrarySummary } from '#services/storage/library-summary';
import { IconButton } from '#shared/controls/icon-button';

@Component({
  selector: 'app-export-reminder',
  imports: [IconButton, RouterLink, TranslatePipe],
  template: `
    @if (isDue()) {
      <p class="hint">
        <a routerLink="/settings">{{ 'backup.reminder' | translate }}</a>
        <button
          [appIcon]="closeIcon"
          [label]="'backup.later' | translate"
          (click)="dismiss()"
        ></button>
      </p>
    }
  `,
  styles: `
    p {
      display: flex;
      align-items: center;
      padding: 0 6px 0 var(--gutter-left);
      background: var(--wash);
    }
    a {
      flex: 1;
      padding-block: 12px;
      color: var(--ink);
      font-size: min(1em, 18px);
    }
  `,
})
export class ExportReminder {
  private readonly database = inject(Database);
  private readonly info = inject(LibrarySummary).info;
  private readonly isDismissed = signal(false);

  protected readonly closeIcon = closeOutline;
  protected readonly isDue = computed(() => {
    const info = this.info();
    return info !== null && !this.isDismissed() && isExportDue(info, Date.now());
  });

  protected dismiss(): void {
    this.isDismissed.set(true);
    this.database
      .write((_, info) => (info.reminderDismissedAt = new Date().toISOString()))
      .catch(console.warn);
  }
}
