import {
  afterNextRender,
  afterRenderEffect,
  Component,
  computed,
  DestroyRef,
  ElementRef,
  inject,
  input,
  linkedSignal,
  untracked,
  ViewEncapsulation,
} from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import Swiper from 'swiper';
import { Keyboard, Zoom } from 'swiper/modules';
import type { Cover } from '#models/covers/cover';
import { BookCover } from '#shared/book/book-cover';

const SLIDE_MS = 300;

/** A book's images, to swipe and zoom. Only the one in view and its neighbours are loaded. */
@Component({
  selector: 'app-slides',
  imports: [BookCover, TranslatePipe],
  template: `
    <div class="swiper-wrapper">
      @for (cover of covers(); track cover.id) {
        <div
          class="swiper-slide"
          role="img"
          [attr.aria-label]="'covers.numbered' | translate: { number: $index + 1 }"
          [attr.aria-hidden]="$index !== index()"
        >
          <div class="swiper-zoom-container">
            @if ($index >= index() - 1 && $index <= index() + 1) {
              <app-book-cover
                class="swiper-zoom-target"
                size="full"
                [style.--shape]="cover.width / cover.height"
                [image]="cover.id"
              />
            }
          </div>
        </div>
      }
    </div>
  `,
  styleUrl: './slides.scss',
  // Swiper's own styles are written for the whole page.
  encapsulation: ViewEncapsulation.None,
  host: { class: 'swiper' },
})
export class Slides {
  private swiper?: Swiper;

  readonly covers = input.required<Cover[]>();
  readonly firstId = input.required<string | null>();
  /** Swiper hears the arrow keys even from beneath a dialog. */
  readonly isStill = input(false);

  private readonly ids = computed(() => this.covers().map(({ id }) => id), {
    equal: (a, b) => a.join() === b.join(),
  });
  /** Stays on its image while others come and go, and in its place if that one goes. */
  readonly index = linkedSignal<string[], number>({
    source: this.ids,
    computation: (ids, previous) => {
      const id = previous ? previous.source[previous.value] : untracked(this.firstId);
      const found = ids.indexOf(id ?? '');
      return found >= 0 ? found : Math.min(previous?.value ?? 0, ids.length - 1);
    },
  });
  readonly current = computed(() => this.covers()[this.index()]);

  constructor() {
    const element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterNextRender(() => {
      this.swiper = new Swiper(element, {
        modules: [Keyboard, Zoom],
        initialSlide: this.index(),
        speed: matchMedia('(prefers-reduced-motion: reduce)').matches ? 0 : SLIDE_MS,
        zoom: true,
        keyboard: true,
        on: {
          slideChange: ({ activeIndex, zoom }) => {
            zoom.out();
            this.index.set(activeIndex);
          },
        },
      });
    });
    afterRenderEffect(() => {
      this.ids();
      untracked(() => this.followImages());
    });
    afterRenderEffect(() => {
      if (this.isStill()) this.swiper?.keyboard.disable();
      else this.swiper?.keyboard.enable();
    });
    inject(DestroyRef).onDestroy(() => this.swiper?.destroy());
  }

  move(steps: number): void {
    this.swiper?.slideTo(Math.max(0, this.index() + steps));
  }

  private followImages(): void {
    const index = this.index();
    this.swiper?.zoom.out();
    this.swiper?.update();
    this.swiper?.slideTo(index, 0);
  }
}
