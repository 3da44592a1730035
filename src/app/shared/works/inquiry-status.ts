import { Component, computed, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonSpinner } from '@ionic/angular/ion-spinner';
import { TranslatePipe } from '@ngx-translate/core';
import type { AuthorInquiry } from '#services/authors/author-inquiry';
import { MessagePipe } from '#shared/tasks/message-pipe';

/** Says what an inquiry is still waiting for, what failed, or that there is nothing to show. */
@Component({
  selector: 'app-inquiry-status',
  imports: [IonButton, IonSpinner, MessagePipe, TranslatePipe],
  template: `
    @if (inquiry().failures().length > 0) {
      <div class="callout" role="alert">
        <p [class.error]="!hasWorks()">
          @for (failure of inquiry().failures(); track $index) {
            {{ failure | message }}
          }
        </p>
        <ion-button fill="outline" (click)="inquiry().retry()">{{
          'actions.retry' | translate
        }}</ion-button>
      </div>
    }
    @if (inquiry().isPending()) {
      <p class="busy" role="status">
        <ion-spinner aria-hidden="true" />
        <span>
          @for (source of inquiry().slowSources(); track source) {
            {{ 'author.waitingFor' | translate: { source } }}
          } @empty {
            {{ 'author.searching' | translate }}
          }
        </span>
      </p>
    } @else if (emptyText(); as key) {
      <p class="callout" role="status">{{ key | translate }}</p>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    [role='alert'] {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 8px 16px;

      p {
        flex: 1 1 11rem;
        font-size: 0.9375rem;
      }
    }
  `,
})
export class InquiryStatus {
  readonly inquiry = input.required<AuthorInquiry>();
  /** Whether the screen shows any of its works. */
  readonly hasWorks = input.required<boolean>();

  protected readonly emptyText = computed(() => {
    const { isComplete, failures, profile } = this.inquiry();
    if (this.hasWorks() || !isComplete() || failures().length > 0) return null;
    const { life, works } = profile();
    return life || works.length > 0 ? 'author.noOtherWorks' : 'author.nothing';
  });
}
