import {
  afterNextRender,
  Component,
  computed,
  ElementRef,
  inject,
  Injector,
  input,
  output,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { TranslatePipe } from '@ngx-translate/core';
import { fullTitle } from '#models/authors/same-book/title-parts';
import type { Suggestion } from '#models/discover/suggestions';
import { Suggestions } from '#services/discover/suggestions';
import { Dialogs } from '#shared/dialogs/dialogs';
import { WorkCard } from '#shared/works/work-card';

@Component({
  selector: 'app-suggestion-card',
  imports: [RouterLink, TranslatePipe, WorkCard],
  templateUrl: './suggestion-card.html',
  styleUrl: './suggestion-card.scss',
  host: { role: 'group', '[attr.aria-label]': 'fullTitle(card().work.fields)' },
})
export class SuggestionCard {
  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly injector = inject(Injector);
  private readonly dialogs = inject(Dialogs);
  protected readonly suggestions = inject(Suggestions);

  readonly card = input.required<Suggestion>();
  readonly mayFetch = input.required<boolean>();
  readonly picked = output();

  protected readonly fullTitle = fullTitle;
  protected readonly verdict = computed(() => this.suggestions.verdicts()[this.card().work.id]);

  /** The button that was pressed goes, so the focus moves to the one in its place. */
  protected async attempt(write: Promise<void>): Promise<void> {
    if (!(await this.dialogs.attempt(write))) return;
    afterNextRender(() => this.element.querySelector<HTMLElement>('.main')?.focus(), {
      injector: this.injector,
    });
  }
}
