import { Component, computed, input, output } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { daysLeft } from '#models/storage/keeping-time';
import type { Message } from '#models/text/message';
import { MessagePipe } from '#shared/tasks/message-pipe';

let cards = 0;

/** Something that can still come back, with how long it waits and what that would cost. */
@Component({
  selector: 'app-waiting-card',
  imports: [MessagePipe, TranslatePipe],
  template: `
    <div class="body">
      <ng-content />
      <div class="about">
        <h3 [id]="id">{{ heading() }}</h3>
        @if (line()) {
          <p class="hint">{{ line() }}</p>
        }
        @if (cost().length > 0) {
          <ul>
            @for (sentence of cost(); track $index) {
              <li>{{ sentence | message }}</li>
            }
          </ul>
        }
        <p class="due">{{ due() | message }}</p>
      </div>
    </div>
    <div class="buttons">
      <button type="button" class="back" [attr.aria-describedby]="id" (click)="back.emit()">
        {{ backLabel() | translate }}
      </button>
      <button type="button" [attr.aria-describedby]="id" (click)="letGo.emit()">
        {{ letGoLabel() | translate }}
      </button>
    </div>
  `,
  styleUrl: './waiting-card.scss',
  host: { role: 'group', '[attr.aria-labelledby]': 'id' },
})
export class WaitingCard {
  readonly heading = input.required<string>();
  readonly line = input('');
  readonly cost = input<readonly Message[]>([]);
  readonly keptAt = input.required<number>();
  readonly backLabel = input('deleted.putBack');
  readonly letGoLabel = input('deleted.forGood');
  readonly back = output();
  readonly letGo = output();

  protected readonly id = `waiting-${++cards}`;
  protected readonly due = computed((): Message => {
    const count = daysLeft(this.keptAt(), Date.now());
    return count > 0 ? { key: 'deleted.daysLeft', params: { count } } : { key: 'deleted.due' };
  });
}
