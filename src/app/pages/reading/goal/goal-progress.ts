import { Component, computed, inject, signal } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { type Goal, GOAL_UNITS, type GoalUnit, paceOf } from '#models/reading/year/goal';
import type { Message } from '#models/text/message';
import { MessagePipe } from '#shared/tasks/message-pipe';
import { Almanac } from '../almanac';
import { GoalDialog } from './goal-dialog';

const TEXTS: Record<GoalUnit, { standing: string; pace: string }> = {
  books: { standing: 'goal.ofBooks', pace: 'goal.booksPace' },
  pages: { standing: 'goal.ofPages', pace: 'goal.pagesPace' },
};

/** A year that ended short of its goal gets no comment. */
function remarksOn(goal: Goal, unit: GoalUnit, done: number): Message[] {
  if (done >= (goal[unit] ?? 0)) return [{ key: 'goal.reached' }];
  const pace = paceOf(goal, unit, done, new Date());
  if (!pace) return [];
  const { left, needed, expected } = pace;
  const forecast = expected ? [{ key: 'goal.expected', params: { count: expected } }] : [];
  const key = needed > 0 && needed < left ? TEXTS[unit].pace : 'goal.left';
  return [{ key, params: { left, count: needed } }, ...forecast];
}

@Component({
  selector: 'app-goal-progress',
  imports: [GoalDialog, MessagePipe, TranslatePipe],
  template: `
    @for (line of lines(); track line.unit) {
      <div>
        <p class="standing">{{ line.standing | message }}</p>
        <progress aria-hidden="true" [max]="line.target" [value]="line.done"></progress>
        <p class="hint">
          @for (remark of line.remarks; track remark.key) {
            {{ remark | message }}
          }
        </p>
      </div>
    }
    @if (editable(); as goal) {
      <button type="button" class="chip" (click)="edit(goal)">
        {{ (almanac.goal() ? 'goal.change' : 'goal.set') | translate }}
      </button>
    }
    @if (edited(); as goal) {
      <app-goal-dialog [goal]="goal" (closed)="edited.set(null)" />
    }
  `,
  styles: `
    :host {
      display: grid;
      gap: 12px;
      width: min(100%, 32rem);
      margin-inline: auto;
    }
    :host(:empty) {
      display: none;
    }
    p {
      text-align: center;
    }
    .standing {
      font: 600 1.0625rem var(--serif);
    }
    progress {
      display: block;
      width: 100%;
      margin-block: 8px;
    }
    button {
      justify-self: center;
      color: var(--accent);
    }
  `,
})
export class GoalProgress {
  protected readonly almanac = inject(Almanac);
  protected readonly edited = signal<Goal | null>(null);

  /** A year that is over takes no new goal. */
  protected readonly editable = computed((): Goal | null => {
    const { goal, span, thisYear } = this.almanac;
    return goal() ?? (span() === thisYear ? { year: thisYear } : null);
  });
  protected readonly lines = computed(() => {
    const goal = this.almanac.goal();
    return GOAL_UNITS.flatMap((unit) => {
      const [done, target] = [this.almanac.sums()[unit], goal?.[unit]];
      if (!goal || !target) return [];
      const standing = { key: TEXTS[unit].standing, params: { done, count: target } };
      return { unit, done, target, standing, remarks: remarksOn(goal, unit, done) };
    });
  });

  protected edit(goal: Goal): void {
    // The year stays open even if its goal was all that it had.
    this.almanac.choose(goal.year);
    this.edited.set(goal);
  }
}
