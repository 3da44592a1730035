import { Component, input } from '@angular/core';
import type { BadgeId } from '#models/achievements/badges';

/** Line drawings on a field of 40 by 40. */
const EMBLEMS: Record<BadgeId, string> = {
  firstBook: 'M10 4h21v27H13a3 3 0 0 0 0 6h18M10 4v30M30 31v6M16 11h9M16 16h9',
  shelfBuilder:
    'M2 35h36M5 35V10h7v25M12 35V4h8v31M22 12l7-2 7 23-7 2zM5 15h7M12 10h8M12 29h8M5 30h7',
  finisher:
    'M20 11C15 7 9 7 3 8v23c6-1 12-1 17 3 5-4 11-4 17-3V8c-6-1-12-1-17 3v23M24 20l3 4 6-9M7 15c3 0 6 0 9 2M7 21c3 0 6 0 9 2',
  collector: 'M4 5h32v30H4zM4 20h32M20 5v30M9 11h6v3H9zM25 11h6v3h-6zM9 26h6v3H9zM25 26h6v3h-6z',
  noteKeeper: 'M36 3C20 5 11 15 10 28c13-1 22-8 26-25M4 37C11 25 18 18 27 11M16 37h16M18 20l7 1',
};

/** A library's round stamp: inked once it is earned, and only pencilled in before. */
@Component({
  selector: 'app-stamp',
  template: `
    <svg viewBox="0 0 100 100" aria-hidden="true">
      <circle class="rim" cx="50" cy="50" r="47" />
      <circle class="beads" cx="50" cy="50" r="41" pathLength="36" />
      <circle class="ring" cx="50" cy="50" r="35" />
      <path transform="translate(28 28) scale(1.1)" [attr.d]="emblems[badge()]" />
    </svg>
  `,
  styles: `
    svg {
      display: block;
      fill: none;
      stroke: var(--outline);
      stroke-width: 1.2;
      stroke-linecap: round;
      stroke-linejoin: round;
    }
    .rim {
      stroke-dasharray: 4 5;
    }
    .beads,
    .ring {
      visibility: hidden;
    }
    :host(.earned) {
      svg {
        rotate: var(--tilt);
        stroke: var(--accent);
        stroke-width: 1.8;
      }
      circle {
        visibility: visible;
      }
      .rim {
        stroke-dasharray: none;
        stroke-width: 3;
      }
      .beads {
        stroke-dasharray: 0 1;
        stroke-width: 2.6;
      }
      .ring {
        stroke-width: 1;
      }
    }
  `,
})
export class Stamp {
  readonly badge = input.required<BadgeId>();

  protected readonly emblems = EMBLEMS;
}
