import { Component, input } from '@angular/core';

/** Five stars, filled up to a rating. It is a picture: whoever uses it supplies the words. */
@Component({
  selector: 'app-stars',
  template: '',
  styleUrl: './stars.scss',
  host: { '[style.--filled.%]': '(rating() ?? 0) * 20' },
})
export class Stars {
  readonly rating = input.required<number | null>();
}
