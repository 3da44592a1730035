ion-content {
  container-type: inline-size;
}

.sheet {
  --picture-height: clamp(160px, 52vh, 520px);
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding-top: 12px;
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

section {
  --gap: 4px;
}

.count {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 8px;
  min-height: 44px;

  ion-button {
    --padding-start: 4px;
    --padding-end: 4px;
    font-size: 0.9375rem;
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

@container (min-width: 44rem) {
  .many {
    --picture-height: clamp(140px, 44vh, 400px);
    display: grid;
    grid-template: auto 1fr / repeat(2, minmax(0, 1fr));
    align-items: start;
    column-gap: 32px;
    max-width: 62rem;
  }

  section {
    grid-area: 1 / 2 / span 2;
  }
}
