import { Component, input } from '@angular/core';

@Component({
  selector: 'app-empty-state',
  template: `
    <svg viewBox="0 0 160 84" aria-hidden="true">
      <rect x="34" y="20" width="15" height="58" rx="2" fill="var(--cloth-1)" />
      <rect x="51" y="6" width="19" height="72" rx="2" fill="var(--cloth-0)" />
      <path d="M34 29h15M34 69h15M51 16h19M51 20h19M51 69h19" stroke="var(--gilt)" />
      <rect
        x="88"
        y="18"
        width="16"
        height="59"
        rx="2"
        transform="rotate(-16 88 77)"
        fill="none"
        stroke="var(--outline)"
        stroke-dasharray="4 3"
      />
      <rect y="78" width="160" height="6" rx="2" fill="var(--board)" />
    </svg>
    <h2>{{ heading() }}</h2>
    <p>{{ hint() }}</p>
    <div class="actions"><ng-content /></div>
  `,
  styles: `
    :host {
      display: grid;
      grid-template-columns: minmax(0, 22rem);
      grid-auto-rows: max-content;
      place-content: safe center;
      justify-items: center;
      gap: 12px;
      padding: 32px 20px;
      text-align: center;
    }
    svg {
      width: 180px;
      margin-bottom: 8px;
    }
    h2 {
      font-size: 1.375rem;
    }
    p {
      color: var(--ink-soft);
    }
    .actions {
      display: grid;
      margin-top: 8px;
    }
    @media (max-height: 38em) {
      svg {
        display: none;
      }
    }
  `,
})
export class EmptyState {
  readonly heading = input.required<string>();
  readonly hint = input.required<string>();
}
