import { Component, input, output } from '@angular/core';

export interface Answer<Value> {
  value: Value;
  label: string;
}

@Component({
  selector: 'app-question',
  template: `
    <fieldset>
      <legend>{{ text() }}</legend>
      @if (hint()) {
        <p class="hint">{{ hint() }}</p>
      }
      <div class="chips">
        @for (answer of answers(); track answer.value) {
          <label class="chip">
            <input
              class="overlay-input"
              type="radio"
              [name]="group"
              [checked]="answer.value === chosen()"
              (change)="answered.emit(answer.value)"
            />
            {{ answer.label }}
          </label>
        }
      </div>
    </fieldset>
  `,
  styles: `
    legend {
      padding: 0;
      font: 600 1.0625rem / 1.35 var(--serif);
      overflow-wrap: anywhere;
    }
    .chips {
      margin-top: 8px;
    }
    .chip {
      flex: 1 1 3.5rem;
      text-align: center;
    }
  `,
})
export class Question<Value> {
  readonly text = input.required<string>();
  readonly hint = input('');
  readonly answers = input.required<Answer<Value>[]>();
  readonly chosen = input.required<Value | undefined>();
  readonly answered = output<Value>();

  protected readonly group = crypto.randomUUID();
}
