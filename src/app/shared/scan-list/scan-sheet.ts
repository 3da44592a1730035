import { Component, computed, inject, input, signal, viewChild } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { isSamePlacement } from '#models/lookup/placement';
import { isKnown, isReady, isWorthRetrying } from '#models/scanner/scan-row';
import { ScanList } from '#services/scanner/scan-list';
import { LOOKUPS_AT_ONCE, ScanLookups } from '#services/scanner/scan-lookups';
import { ScanRows } from '#services/scanner/scan-rows';
import { Dialogs } from '#shared/dialogs/dialogs';
import { OwedCovers } from '#shared/lookup/owed-covers';
import { Outcome } from '#shared/tasks/outcome';
import type { Task } from '#shared/tasks/task';
import { PlacementForm } from './placement-form';
import { ScannedBook } from './scanned-book';

const ROWS_PER_PAGE = 50;

/** The scanned books, where they go, and Save. Its content shows while the list is empty. */
@Component({
  selector: 'app-scan-sheet',
  imports: [IonButton, Outcome, OwedCovers, PlacementForm, ScannedBook, TranslatePipe],
  templateUrl: './scan-sheet.html',
  styleUrl: './scan-sheet.scss',
})
export class ScanSheet {
  private readonly list = inject(ScanList);
  private readonly dialogs = inject(Dialogs);
  private readonly placementForm = viewChild.required(PlacementForm);
  protected readonly rows = inject(ScanRows);
  protected readonly lookups = inject(ScanLookups);

  /** It is the screen's, so that a scan that fails shows in the same place as a save. */
  readonly task = input.required<Task>();

  private readonly shownCount = signal(ROWS_PER_PAGE);
  protected readonly shown = computed(() => this.rows.all().slice(0, this.shownCount()));
  protected readonly readyCount = computed(() => this.rows.all().filter(isReady).length);
  protected readonly retriable = computed(() => this.rows.all().filter(isWorthRetrying));
  /** A few rows say it themselves. */
  protected readonly backlog = computed(() => {
    const count = this.rows.all().filter(({ state }) => state === 'waiting').length;
    return count > LOOKUPS_AT_ONCE ? count : 0;
  });
  private readonly placedHere = computed(() =>
    this.rows
      .all()
      .filter(
        (row) => isKnown(row) || isSamePlacement(this.list.placementOf(row), this.rows.placement()),
      ),
  );
  protected readonly isAllHere = computed(
    () => this.placedHere().length === this.rows.all().length,
  );

  protected showMore(): void {
    this.shownCount.update((count) => count + ROWS_PER_PAGE);
  }

  protected async moveAllHere(): Promise<void> {
    if (!(await this.placementForm().confirm())) return;
    const question = { title: 'scan.moveTitle', message: 'scan.moveMessage', yes: 'scan.move' };
    if (await this.dialogs.confirm(question)) this.list.moveHere(this.rows.all());
  }

  protected async clear(): Promise<void> {
    const question = { title: 'scan.clearTitle', message: 'scan.clearMessage', yes: 'scan.clear' };
    if (await this.dialogs.confirm({ ...question, isDestructive: true })) {
      this.rows.drop(this.rows.all());
    }
  }

  protected save(): Promise<void> {
    return this.task().run(async () => {
      const [placedHere, before] = [this.placedHere(), this.rows.placement()];
      if (!(await this.placementForm().confirm())) return;
      this.task().showProgress('scan.saving');
      // A collection that was typed but not added is meant for the books under it.
      if (!isSamePlacement(before, this.rows.placement())) this.list.moveHere(placedHere);
      this.task().succeed({ key: 'scan.saved', params: { count: await this.list.save() } });
    });
  }
}
