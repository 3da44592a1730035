import { Component, input, output, signal } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline } from 'ionicons/icons';
import { BOOK_LIMITS } from '#models/book/book';
import { clamp } from '#models/numbers/clamp';
import { IconButton } from '#shared/controls/icon-button';
import { Stars } from './stars';

/** So much of a star's left side stands for half of it. */
const HALF_ZONE = 0.35;

/** A finger taps or drags; keyboards and screen readers get a native slider. */
@Component({
  selector: 'app-rating-input',
  imports: [IconButton, Stars, TranslatePipe],
  template: `
    <span class="label" aria-hidden="true">{{ 'book.rating' | translate }}</span>
    <div class="row">
      <div class="stars overlay-host">
        <input
          #slider
          class="overlay-input"
          type="range"
          min="0"
          step="0.5"
          [max]="max"
          [value]="rating() ?? 0"
          [attr.aria-label]="'book.rating' | translate"
          [attr.aria-valuetext]="
            (rating() === null ? 'book.unrated' : 'book.stars') | translate: { count: rating() }
          "
          (input)="rated.emit(slider.valueAsNumber)"
        />
        <app-stars
          aria-hidden="true"
          [rating]="dragged() ?? rating()"
          (pointerdown)="press($event)"
          (pointermove)="dragged() !== null && follow($event)"
          (pointerup)="release()"
          (pointercancel)="dragged.set(null)"
        />
      </div>
      @if (rating() !== null) {
        <button
          [appIcon]="clearIcon"
          [label]="'book.clearRating' | translate"
          (click)="rated.emit(null); slider.focus()"
        ></button>
      }
    </div>
  `,
  styles: `
    .label {
      margin: 0;
    }
    .row {
      display: flex;
      align-items: center;
    }
    .stars {
      font-size: 46px;
      cursor: pointer;
      touch-action: pan-y;
      user-select: none;
    }
    input {
      pointer-events: none;
    }
  `,
})
export class RatingInput {
  readonly rating = input.required<number | null>();
  readonly rated = output<number | null>();

  protected readonly max = BOOK_LIMITS.rating;
  protected readonly clearIcon = closeOutline;
  protected readonly dragged = signal<number | null>(null);

  protected press(event: PointerEvent): void {
    if (event.button !== 0) return;
    (event.target as HTMLElement).setPointerCapture(event.pointerId);
    this.follow(event);
  }

  protected follow({ offsetX, target }: PointerEvent): void {
    const position = (offsetX / (target as HTMLElement).offsetWidth) * this.max;
    const stars = Math.floor(position) + (position % 1 < HALF_ZONE ? 0.5 : 1);
    this.dragged.set(clamp(stars, 0.5, this.max));
  }

  protected release(): void {
    if (this.dragged() !== null) this.rated.emit(this.dragged());
    this.dragged.set(null);
  }
}
