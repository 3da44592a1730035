import { Component, input, linkedSignal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { Remark } from '#models/lists/list-preview';
import { MessagePipe } from '#shared/tasks/message-pipe';

export const ROWS_PER_PAGE = 50;

@Component({
  selector: 'app-remark-list',
  imports: [IonButton, MessagePipe, TranslatePipe],
  template: `
    <ul>
      @for (remark of remarks().slice(0, shown()); track remark.row) {
        <li>
          <p>
            <span class="row">{{ 'lists.row' | translate: { row: remark.row } }}</span>&ngsp;
            <span class="title">{{ remark.title }}</span>
          </p>
          @for (cause of remark.causes; track $index) {
            <p class="hint">{{ cause | message }}</p>
          }
        </li>
      }
    </ul>
    @if (remarks().length > shown()) {
      <ion-button fill="outline" (click)="showMore()">{{
        'lists.moreRows' | translate
      }}</ion-button>
    }
  `,
  styleUrl: './row-list.scss',
})
export class RemarkList {
  readonly remarks = input.required<Remark[]>();

  protected readonly shown = linkedSignal({
    source: this.remarks,
    computation: () => ROWS_PER_PAGE,
  });

  protected showMore(): void {
    this.shown.update((count) => count + ROWS_PER_PAGE);
  }
}
