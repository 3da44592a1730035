import { Component, inject } from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import { Achievements } from '#services/achievements/achievements';
import { Language } from '#services/settings/language';
import { TitleBar } from '#shared/shell/title-bar';
import { Stamp } from './stamp';

@Component({
  selector: 'app-achievements-page',
  imports: [IonContent, IonHeader, Stamp, TitleBar, TranslatePipe],
  templateUrl: './achievements-page.html',
  styleUrl: './achievements-page.scss',
})
export class AchievementsPage {
  protected readonly badges = inject(Achievements).badges;
  protected readonly language = inject(Language);
}
