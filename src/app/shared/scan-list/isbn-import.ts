import { Component, computed, effect, inject, input, linkedSignal } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonSpinner } from '@ionic/angular/ion-spinner';
import { TranslatePipe } from '@ngx-translate/core';
import { MAX_SCAN_ROWS } from '#models/scanner/scan-row';
import { ScanList } from '#services/scanner/scan-list';
import { ScanRows } from '#services/scanner/scan-rows';
import { Outcome } from '#shared/tasks/outcome';
import { Task } from '#shared/tasks/task';
import { ScanSheet } from './scan-sheet';
import { WAITING_FRAGMENT } from './waiting-books';

/** Lookups go out at one a second. */
const LOOKUPS_PER_MINUTE = 60;

/** Offers to look up a file of bare ISBNs, and leads back to the rows that wait. It needs no unlock. */
@Component({
  selector: 'app-isbn-import',
  imports: [IonButton, IonSpinner, Outcome, ScanSheet, TranslatePipe],
  templateUrl: './isbn-import.html',
  styleUrl: './waiting.scss',
  styles: `
    .first {
      order: -1;
    }
  `,
})
export class IsbnImport {
  private readonly list = inject(ScanList);
  protected readonly rows = inject(ScanRows);

  /** Null unless such a file is chosen. */
  readonly isbns = input<readonly string[] | null>(null);
  readonly isHidden = input(false);

  protected readonly limit = MAX_SCAN_ROWS;
  protected readonly count = computed(() => new Set(this.isbns()).size);
  protected readonly minutes = computed(() => Math.ceil(this.count() / LOOKUPS_PER_MINUTE));
  protected readonly task = new Task();
  /** A new file is offered first. The rows stay when the file is let go. */
  private readonly showsRows = linkedSignal<readonly string[] | null, boolean>({
    source: this.isbns,
    computation: (isbns, previous) => isbns === null && (previous?.value ?? false),
  });

  readonly isOpen = computed(() => this.showsRows() && !this.isHidden());

  constructor() {
    effect(() => {
      if (this.isbns()) this.task.clear();
    });
    if (inject(ActivatedRoute).snapshot.fragment === WAITING_FRAGMENT) this.show([]);
    else this.rows.load().catch(console.warn);
  }

  protected show(isbns: readonly string[]): void {
    void this.task.run(async () => {
      this.task.showProgress('isbnList.opening');
      await this.list.open();
      this.list.placeIfNew();
      await this.list.addAll(isbns);
      this.showsRows.set(true);
    });
  }
}
