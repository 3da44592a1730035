ion-content {
  container-type: inline-size;
}

.sheet {
  --picture-height: clamp(160px, 52vh, 520px);
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding-top: 8px;
}

.many {
  --picture-height: clamp(140px, 22vh, 260px);
}

.modes {
  flex-wrap: nowrap;

  .chip {
    flex: 1 1 0;
    padding-inline: 6px;
    font-size: min(0.9375rem, 22px);
  }
}

// The picture stays in view over a long list, unless a keyboard or a short screen needs the room.
@media (min-height: 620px) {
  ion-content::part(scroll) {
    scroll-padding-top: calc(22vh + 5rem);
  }

  .many:not(:has(input[type='text']:focus)) .working {
    position: sticky;
    top: 0;
    z-index: 2;
    background: var(--paper);
    box-shadow: 0 0 0 8px var(--paper);
  }
}

@mixin side-by-side {
  .many {
    display: grid;
    grid-template: auto 1fr / repeat(2, minmax(0, 1fr));
    align-items: start;
    column-gap: clamp(20px, 3vw, 32px);
    max-width: 62rem;

    .working {
      position: sticky;
      top: 8px;
    }
  }

  app-scan-sheet {
    grid-area: 1 / 2 / span 2;
  }
}

@container (min-width: 44rem) {
  @include side-by-side;

  .many {
    --picture-height: clamp(140px, 44vh, 400px);
  }
}

// A phone on its side.
@media (max-height: 480px) and (min-width: 540px) {
  @include side-by-side;

  .sheet {
    --picture-height: max(120px, 100vh - 190px);
  }
}
