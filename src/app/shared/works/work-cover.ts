import { Component, computed, input } from '@angular/core';
import type { Work } from '#models/authors/work';
import { authorLine } from '#models/catalog/catalog-entry';
import { BookCover } from '#shared/book/book-cover';

@Component({
  selector: 'app-work-cover',
  imports: [BookCover],
  template: `
    @let cover = mayFetch() ? work().cover : null;
    <app-book-cover
      [bookTitle]="work().fields.title"
      [authors]="authors()"
      [remoteUrl]="cover?.cardUrl ?? null"
      [allowsCors]="!!cover?.fullUrl"
    />
  `,
  styles: `
    :host {
      display: block;
    }
  `,
})
export class WorkCover {
  readonly work = input.required<Work>();
  /** Without it the cover is typeset, since showing a remote image is a request. */
  readonly mayFetch = input(true);

  protected readonly authors = computed(() => authorLine(this.work().fields.authors));
}
