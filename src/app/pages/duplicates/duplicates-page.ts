import { Component, computed, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import type { Pair, Reason } from '#models/merge/duplicates/duplicate-search';
import { Duplicates } from '#services/merge/duplicates/duplicates';
import { Trail } from '#services/platform/trail';
import { EmptyState } from '#shared/shell/empty-state';
import { TitleBar } from '#shared/shell/title-bar';
import { CompareDialog } from './compare-dialog';
import { PairedBook } from './paired-book';

const PAIRS_AT_ONCE = 30;

const REASONS: Record<Reason, string> = {
  isbn: 'duplicates.sameIsbn',
  same: 'duplicates.sameBook',
  perhaps: 'duplicates.perhaps',
};

@Component({
  selector: 'app-duplicates-page',
  imports: [
    CompareDialog,
    EmptyState,
    IonButton,
    IonContent,
    IonHeader,
    PairedBook,
    TitleBar,
    TranslatePipe,
  ],
  providers: [Duplicates],
  templateUrl: './duplicates-page.html',
  styleUrl: './duplicates-page.scss',
})
export class DuplicatesPage {
  private readonly limit = signal(PAIRS_AT_ONCE);
  protected readonly duplicates = inject(Duplicates);
  protected readonly trail = inject(Trail);

  protected readonly reasons = REASONS;
  protected readonly compared = signal<Pair | null>(null);
  protected readonly shown = computed(() => this.duplicates.pairs()?.slice(0, this.limit()) ?? []);

  protected showMore(): void {
    this.limit.update((limit) => limit + PAIRS_AT_ONCE);
  }
}
