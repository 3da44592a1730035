import { Component, inject, input } from '@angular/core';
import type { ListPreview } from '#models/lists/list-preview';
import { ListDraft } from '#services/lists/list-draft';
import { MessagePipe } from '#shared/tasks/message-pipe';
import { Outcome } from '#shared/tasks/outcome';
import { FileSettings } from './file-settings';
import { ListQuestions } from './list-questions';
import { ListSummary } from './list-summary';
import { MatchList } from './match-list';
import { SampleBook } from './sample-book';

/** What the reader will get from a file, and what it leaves open. */
@Component({
  selector: 'app-file-preview',
  imports: [FileSettings, ListQuestions, ListSummary, MatchList, MessagePipe, Outcome, SampleBook],
  template: `
    @let list = preview();
    @if (draft.obstacle(); as obstacle) {
      <app-outcome [message]="obstacle" [isFailure]="true" />
    } @else {
      @for (warning of list.warnings; track warning.key) {
        <p class="callout error" role="alert">{{ warning | message }}</p>
      }
      <app-list-summary class="stack" [preview]="list">
        @if (list.matches.length > 0) {
          <div>
            <app-match-list sameness="perhaps" [matches]="list.matches" />
            <app-match-list sameness="same" [matches]="list.matches" />
          </div>
        }
      </app-list-summary>
      @if (list.sample; as sample) {
        <app-list-questions [preview]="list" [isUrgent]="isUrgent()" />
        <app-sample-book class="ruled" [book]="sample" />
      }
    }
    <app-file-settings class="stack ruled" [preview]="list" />
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class FilePreview {
  protected readonly draft = inject(ListDraft);

  readonly preview = input.required<ListPreview>();
  /** The reader wants to go on, so an open question says that it needs an answer. */
  readonly isUrgent = input.required<boolean>();
}
