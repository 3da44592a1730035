import { Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { AuthorRound } from '#services/discover/author-round';
import { MessagePipe } from '#shared/tasks/message-pipe';

/** Names a source that is slow or has failed, at once, while the other goes on. */
@Component({
  selector: 'app-source-notices',
  imports: [IonButton, MessagePipe, TranslatePipe],
  template: `
    @for (source of round.slowSources(); track source) {
      <p role="status">{{ 'author.waitingFor' | translate: { source } }}</p>
    }
    @if (round.failures().length > 0) {
      <p role="alert" class="error">
        @for (failure of round.failures(); track $index) {
          {{ failure | message }}
        }
      </p>
      @if (!round.progress()) {
        <ion-button fill="outline" (click)="round.retry()">{{
          'actions.retry' | translate
        }}</ion-button>
      }
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    p {
      flex: 999 1 18rem;
    }
    ion-button {
      flex: 1 1 auto;
      max-width: 24rem;
    }
  `,
})
export class SourceNotices {
  protected readonly round = inject(AuthorRound);
}
