@use 'swiper/swiper.css';
@use 'swiper/modules/zoom.css';

app-slides.swiper {
  width: 100%;
  background: var(--wash);
  // Every gesture here is Swiper's.
  touch-action: none;

  .swiper-slide {
    overflow: hidden;
    container-type: size;
  }

  app-book-cover {
    flex: none;
    width: min(100cqw - 24px, (100cqh - 24px) * var(--shape));
    aspect-ratio: var(--shape);
    border-radius: 0;
    box-shadow: 2px 2px 10px var(--shadow);
  }
}
