ion-content {
  container-type: inline-size;
}

article {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 18px 5cqw;
  max-width: 62rem;
}

.display {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: center;
}

a:active {
  opacity: 0.7;
}

.cover {
  width: min(86%, var(--cover-height, 37vh) * var(--shape));
}

app-book-cover {
  aspect-ratio: var(--shape);
  box-shadow: 3px 3px 12px var(--shadow);
}

.board {
  width: 100%;
  height: 12px;
  border-bottom: 3px solid var(--board-edge);
  border-radius: 2px;
  background: var(--board);
  z-index: 1;
}

.shelf {
  position: relative;
  z-index: 1;
  display: grid;
  min-width: min(11rem, 100%);
  max-width: 100%;
  margin-top: -6px;
  padding: 8px 18px 9px;
  border: 4px double var(--accent);
  border-radius: 3px;
  background: var(--leaf);
  text-align: center;
  overflow-wrap: anywhere;

  &:has(:active) {
    background: var(--wash);
  }

  button {
    padding: 0;
    background: none;
    color: inherit;
    font: 600 1.1875rem / 1.25 var(--serif);

    // The whole label leads to the shelf.
    &::after {
      content: '';
      position: absolute;
      inset: -4px;
    }
  }
}

.caption {
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.names {
  display: grid;
  gap: 4px;
  text-align: center;
  overflow-wrap: anywhere;
}

h1 {
  font-size: min(1.75rem, 10vw);
}

.subtitle {
  font: 1.125rem / 1.3 var(--serif);
}

.authors {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 18px;
  font-size: 1.0625rem;

  a {
    align-content: center;
    min-width: 44px;
    min-height: 44px;
    color: var(--accent);
    text-decoration-thickness: 1px;
    text-underline-offset: 0.2em;
  }
}

.dates:not(:empty) {
  display: flex;
  flex-wrap: wrap;
  column-gap: 16px;
  margin-top: 8px;
}

.prose {
  font-family: var(--serif);
  line-height: 1.55;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

@container (min-width: 520px) {
  article {
    grid-template-columns: minmax(0, 2fr) minmax(276px, 3fr);
    padding: 32px max(4cqw, var(--gutter-right)) 48px max(4cqw, var(--gutter-left));
  }

  .display {
    --cover-height: calc(85vh - 160px);
    position: sticky;
    top: 32px;
  }

  .names {
    text-align: start;
  }

  .authors {
    justify-content: start;
  }

  h1 {
    font-size: 2.125rem;
  }
}
