import { Component, computed, effect, inject, input, signal } from '@angular/core';
import { hash } from '#models/text/text';
import { CoverImages } from '#services/covers/cover-images';

const CLOTH_TONES = 10;
const TOOLINGS = ['frame', 'bands', 'plate'];

/** The theme's variable for the tone of a title's binding. */
export function clothOf(title: string): string {
  return `--cloth-${hash(title) % CLOTH_TONES}`;
}

/** A book's image, or a typeset cloth binding when it has none. */
@Component({
  selector: 'app-book-cover',
  template: `
    <!-- A remote image may take long, or never come. -->
    @if (hasFailed() || !image()) {
      <span
        class="cloth"
        [class]="binding().classes"
        [style.background-color]="binding().tone"
        [attr.data-title]="bookTitle()"
        [attr.data-authors]="authors()"
      ></span>
    }
    @if (!hasFailed() && url(); as src) {
      <img
        alt=""
        decoding="async"
        [attr.crossorigin]="allowsCors() ? 'anonymous' : null"
        [attr.loading]="remoteUrl() ? 'lazy' : null"
        [src]="src"
        (error)="hasFailed.set(true)"
      />
    }
  `,
  styleUrl: './book-cover.scss',
  host: { 'aria-hidden': 'true' },
})
export class BookCover {
  private readonly images = inject(CoverImages);

  readonly bookTitle = input('');
  readonly authors = input('');
  /** The id of a stored cover, or the bytes of one that is not stored yet. */
  readonly image = input<string | ArrayBuffer | null>(null);
  readonly remoteUrl = input<string | null>(null);
  /** CORS keeps cookies out of the request, but an image from a host without it would not show. */
  readonly allowsCors = input(true);
  readonly size = input<'thumbnail' | 'full'>('thumbnail');

  private readonly objectUrl = signal<string | null>(null);
  protected readonly hasFailed = signal(false);
  protected readonly url = computed(() => this.remoteUrl() ?? this.objectUrl());
  protected readonly binding = computed(() => {
    const title = this.bookTitle();
    const pick = hash(title);
    const longestWord = Math.max(...title.split(/[\s-]/).map((word) => word.length));
    const type =
      title.length > 48 || longestWord > 11
        ? 'small'
        : title.length > 22 || longestWord > 8
          ? 'medium'
          : 'large';
    return {
      tone: `var(${clothOf(title)})`,
      classes: `${TOOLINGS[pick % TOOLINGS.length]} ${type}`,
    };
  });

  constructor() {
    effect((onCleanup) => {
      const image = this.image();
      this.remoteUrl();
      this.hasFailed.set(false);
      if (!image) return;
      const showing = this.images.urlOf(image, this.size()).subscribe({
        next: (url) => this.objectUrl.set(url),
        error: () => this.hasFailed.set(true),
      });
      onCleanup(() => {
        showing.unsubscribe();
        this.objectUrl.set(null);
      });
    });
  }
}
