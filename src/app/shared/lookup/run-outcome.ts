import { Component, input } from '@angular/core';
import type { Message } from '#models/text/message';
import type { RunState } from '#services/lookup/filling/isbn-run';
import { MessagePipe } from '#shared/tasks/message-pipe';
import { Outcome } from '#shared/tasks/outcome';

export function tallyOf({ kind, fetched, notFound, failed }: RunState): Message {
  const key = kind === 'covers' ? 'missingCovers.tally' : 'fill.tally';
  return { key, params: { fetched, notFound, failed } };
}

/** What came of a run that fetched covers or details. */
@Component({
  selector: 'app-run-outcome',
  imports: [MessagePipe, Outcome],
  template: `
    @let failure = run().failure;
    <app-outcome [message]="failure ?? tallyOf(run())" [isFailure]="failure !== null">
      @if (failure) {
        <p class="hint">{{ tallyOf(run()) | message }}</p>
      }
      @if (run().remark; as remark) {
        <p class="hint">{{ remark | message }}</p>
      }
    </app-outcome>
  `,
})
export class RunOutcome {
  readonly run = input.required<RunState>();

  protected readonly tallyOf = tallyOf;
}
