import { Component, input, linkedSignal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { Remark } from '#models/lists/list-preview';
import { MessagePipe } from '#shared/tasks/message-pipe';

const PAGE = 50;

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
  styles: `
    :host {
      display: grid;
      gap: 12px;
      overflow-wrap: anywhere;
    }
    ul {
      margin: 0;
      padding: 0;
      list-style: none;
    }
    li {
      padding-block: 8px;
    }
    li + li {
      border-top: 1px solid var(--rule);
    }
    .row {
      margin-right: 4px;
      color: var(--accent);
      font-size: 0.8125rem;
      font-weight: 600;
    }
    .title {
      font-family: var(--serif);
      font-weight: 500;
    }
  `,
})
export class RemarkList {
  readonly remarks = input.required<Remark[]>();

  protected readonly shown = linkedSignal({ source: this.remarks, computation: () => PAGE });

  protected showMore(): void {
    this.shown.update((count) => count + PAGE);
  }
}
