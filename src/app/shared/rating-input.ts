import { Component, input, output } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { closeOutline } from 'ionicons/icons';
import { BOOK_LIMITS } from '../models/book/book';
import { IconButton } from './icon-button';
import { Stars } from './stars';

/** A finger taps half stars; keyboards and screen readers get a native slider. */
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
        <app-stars aria-hidden="true" [rating]="rating()" (click)="tap($event)" />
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

  protected tap({ offsetX, target }: MouseEvent): void {
    const halves = Math.ceil((offsetX / (target as HTMLElement).offsetWidth) * this.max * 2);
    this.rated.emit(Math.min(this.max, Math.max(1, halves) / 2));
  }
}
