import {
  Component,
  computed,
  effect,
  type ElementRef,
  inject,
  input,
  output,
  viewChild,
} from '@angular/core';
import type { FormControl } from '@angular/forms';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline } from 'ionicons/icons';
import { isMonthOrYear, localDay, timeOnDay } from '#models/book/reading-dates';
import { Language } from '#services/settings/language';
import { Field } from '#shared/controls/field';
import { IconButton } from '#shared/controls/icon-button';
import { controlState } from '#shared/controls/control-state';

/** Stands in for a date that is only half typed, so that the form refuses it. */
const UNFINISHED = 'unfinished';

/**
 * Shows a stored time as a day. The time changes only if the reader changes the day. A month or a
 * year has no day to show, so it stands as text until it is cleared.
 */
@Component({
  selector: 'app-day-field',
  imports: [Field, IconButton, TranslatePipe],
  template: `
    <app-field [label]="label() | translate" [error]="state().error">
      <div class="with-button">
        <input
          #control
          class="control"
          max="9999-12-31"
          (input)="read()"
          (keyup)="read()"
          (blur)="field().markAsTouched()"
        />
        <button
          [appIcon]="clearIcon"
          [disabled]="!state().value"
          [label]="clearLabel() | translate"
          (click)="set(null)"
        ></button>
      </div>
    </app-field>
  `,
})
export class DayField {
  readonly label = input.required<string>();
  readonly clearLabel = input.required<string>();
  readonly field = input.required<FormControl<string | null>>();
  readonly typed = output<string | null>();

  private readonly language = inject(Language);
  private readonly dateInput = viewChild.required<ElementRef<HTMLInputElement>>('control');
  protected readonly state = controlState(this.field);
  private readonly isRough = computed(() => isMonthOrYear(this.state().value ?? ''));
  protected readonly clearIcon = closeOutline;

  constructor() {
    effect(() => {
      const [{ value }, input] = [this.state(), this.dateInput().nativeElement];
      input.readOnly = this.isRough();
      input.type = input.readOnly ? 'text' : 'date';
      if (value === null) input.value = '';
      else if (input.readOnly) input.value = this.language.day(value);
      else if (value !== UNFINISHED && input.value !== localDay(value))
        input.value = localDay(value);
    });
  }

  protected read(): void {
    const { value: day, validity } = this.dateInput().nativeElement;
    const time = this.field().value;
    if (this.isRough() || (time && day === localDay(time))) return;
    this.set(day || validity.badInput ? (timeOnDay(day) ?? UNFINISHED) : null);
  }

  protected set(time: string | null): void {
    if (time !== this.field().value) this.typed.emit(time);
  }
}
