import { Component, computed, inject } from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { Trail } from '#services/platform/trail';
import { Language } from '#services/settings/language';
import { TitleBar } from '#shared/shell/title-bar';
import { POLICIES } from './policy';

@Component({
  selector: 'app-privacy-page',
  imports: [IonContent, IonHeader, TitleBar],
  template: `
    <ion-header class="ion-no-border">
      <app-title-bar exit="back" [heading]="policy().title" (leave)="trail.back('/settings')" />
    </ion-header>

    <ion-content>
      <!-- With no control in it, the keyboard could not scroll it otherwise. -->
      <article class="sheet stack" tabindex="0">
        @for (section of policy().sections; track $index) {
          <section class="stack" [class.ruled]="!$first">
            <h2>{{ section[0] }}</h2>
            @for (paragraph of section.slice(1); track $index) {
              <p>{{ paragraph }}</p>
            }
          </section>
        }
      </article>
    </ion-content>
  `,
  styles: `
    .sheet {
      --gap: 24px;
      overflow-wrap: anywhere;
    }
  `,
})
export class PrivacyPage {
  private readonly language = inject(Language);

  protected readonly trail = inject(Trail);
  protected readonly policy = computed(() => POLICIES[this.language.current()]);
}
