import { Component, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import { type Licence, readLicences } from '#services/platform/licences';
import { Trail } from '#services/platform/trail';
import { TitleBar } from '#shared/shell/title-bar';
import { Outcome } from '#shared/tasks/outcome';
import { Task } from '#shared/tasks/task';

@Component({
  selector: 'app-licences-page',
  imports: [IonButton, IonContent, IonHeader, Outcome, TitleBar, TranslatePipe],
  template: `
    <ion-header class="ion-no-border">
      <app-title-bar
        exit="back"
        [heading]="'licences.title' | translate"
        (leave)="trail.back('/settings')"
      />
    </ion-header>

    <ion-content>
      <div class="sheet stack">
        <h2>{{ 'licences.data' | translate }}</h2>
        <p>{{ 'licences.credits' | translate }}</p>
        <h2 class="ruled">{{ 'licences.software' | translate }}</h2>
        @if (task.failure(); as failure) {
          <app-outcome [message]="failure" [isFailure]="true">
            <ion-button fill="outline" (click)="load()">{{
              'actions.retry' | translate
            }}</ion-button>
          </app-outcome>
        }
        <div lang="en">
          @for (licence of licences(); track $index) {
            <details>
              <summary>{{ licence.name }}</summary>
              <p class="hint">{{ licence.text.trim() }}</p>
            </details>
          }
        </div>
      </div>
    </ion-content>
  `,
  styles: `
    details {
      border-bottom: 1px solid var(--rule);
      overflow-wrap: anywhere;
    }
    summary {
      padding-block: 12px;
      cursor: pointer;
    }
    .hint {
      padding-bottom: 16px;
      white-space: pre-line;
    }
  `,
})
export class LicencesPage {
  protected readonly trail = inject(Trail);
  protected readonly task = new Task();
  protected readonly licences = signal<Licence[]>([]);

  constructor() {
    void this.load();
  }

  protected load(): Promise<void> {
    return this.task.run(async () => this.licences.set(await readLicences()));
  }
}
