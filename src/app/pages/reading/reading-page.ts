import { afterNextRender, Component, inject, signal, viewChild } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import { YearPlace } from '#services/reading/year-place';
import { EmptyState } from '#shared/shell/empty-state';
import { TitleBar } from '#shared/shell/title-bar';
import { Almanac } from './almanac';
import { Gaps } from './figures/gaps';
import { LongestBook } from './figures/longest-book';
import { PeriodChart } from './figures/period-chart';
import { Rankings } from './figures/rankings';
import { Totals } from './figures/totals';
import { YearShelf } from './figures/year-shelf';
import { GoalProgress } from './goal/goal-progress';
import { Masthead } from './masthead';
import { ShareDialog } from './share/share-dialog';

@Component({
  selector: 'app-reading-page',
  imports: [
    EmptyState,
    Gaps,
    GoalProgress,
    IonButton,
    IonContent,
    IonHeader,
    LongestBook,
    Masthead,
    PeriodChart,
    Rankings,
    ShareDialog,
    TitleBar,
    Totals,
    TranslatePipe,
    YearShelf,
  ],
  providers: [Almanac],
  templateUrl: './reading-page.html',
  styleUrl: './reading-page.scss',
})
export class ReadingPage {
  private readonly content = viewChild.required(IonContent);
  protected readonly place = inject(YearPlace);
  protected readonly almanac = inject(Almanac);
  protected readonly isSharing = signal(false);

  constructor() {
    const top = this.place.takeLeftTop();
    if (top > 0) afterNextRender(() => void this.content().scrollToPoint(0, top));
  }
}
