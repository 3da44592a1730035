import { Component, computed, inject } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { IsbnRun } from '#services/lookup/filling/isbn-run';

/** How far the run is that fetches covers or details. */
@Component({
  selector: 'app-run-progress',
  imports: [TranslatePipe],
  template: `
    @if (steps(); as steps) {
      <label class="hint">
        {{ 'missingCovers.progress' | translate: steps }}
        <progress [value]="steps.done" [max]="steps.total"></progress>
      </label>
    }
  `,
  styles: `
    progress {
      display: block;
      width: 100%;
      margin-top: 6px;
    }
  `,
})
export class RunProgress {
  private readonly state = inject(IsbnRun).state;

  protected readonly steps = computed(() => {
    const run = this.state();
    if (!run) return null;
    return { done: run.fetched + run.notFound + run.failed, total: run.total };
  });
}
