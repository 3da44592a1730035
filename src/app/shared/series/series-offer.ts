import { Component, computed, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { SeriesPlace } from '#models/book/book';
import { sortedByText } from '#models/text/sorted-by-text';
import { placeLine, seriesOrder } from '#models/series/series-number';
import { type TitleOffer, TitleSeries } from '#services/series/title-series';
import { Modal } from '#shared/dialogs/modal';
import { Outcome } from '#shared/tasks/outcome';
import { Task } from '#shared/tasks/task';

const BOOKS_AT_ONCE = 50;

const orderOf = ({ series }: TitleOffer): string => seriesOrder(series[0] as SeriesPlace);

/** Offers to take series out of titles, with a preview. Without such titles it shows nothing. */
@Component({
  selector: 'app-series-offer',
  imports: [IonButton, Modal, Outcome, TranslatePipe],
  templateUrl: './series-offer.html',
  styleUrl: './series-offer.scss',
})
export class SeriesOffer {
  protected readonly titles = inject(TitleSeries);

  protected readonly task = new Task();
  protected readonly isPreviewing = signal(false);
  protected readonly limit = signal(BOOKS_AT_ONCE);
  protected readonly placeLine = placeLine;
  protected readonly count = computed(() => this.titles.offered().length);
  protected readonly inOrder = computed(() => sortedByText(this.titles.offered(), orderOf));

  protected showMore(): void {
    this.limit.update((limit) => limit + BOOKS_AT_ONCE);
  }

  protected answer(isAccepted: boolean): Promise<void> {
    return this.task.run(async () => {
      this.task.showProgress('bulk.working');
      await (isAccepted ? this.titles.accept() : this.titles.decline());
      this.isPreviewing.set(false);
    });
  }
}
