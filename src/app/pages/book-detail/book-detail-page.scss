@use 'prose';

ion-content {
  container-type: inline-size;
}

// The cover and the names stand side by side on one board.
article {
  display: grid;
  grid-template:
    'cover names'
    'board board'
    'label label'
    'body body' / auto minmax(0, 1fr);
  column-gap: clamp(14px, 4.5cqw, 32px);
  padding-top: clamp(16px, 4cqw, 32px);
}

.display {
  display: contents;
}

a:active {
  opacity: 0.7;
}

.cover {
  grid-area: cover;
  align-self: end;
  width: min(40cqw, min(50cqw, 30vh) * var(--shape));
  margin-left: 2cqw;
}

app-book-cover {
  aspect-ratio: var(--shape);
  box-shadow: 3px 3px 12px var(--shadow);
}

.board {
  z-index: 1;
  grid-area: board;
  width: 100%;
  height: 12px;
  border-bottom: 3px solid var(--board-edge);
  border-radius: 2px;
  background: var(--board);
}

app-shelf-label {
  grid-area: label;
}

.names {
  display: grid;
  grid-area: names;
  align-content: end;
  gap: 4px;
  padding-bottom: 4px;
  overflow-wrap: anywhere;
  hyphens: auto;
}

h1 {
  font-size: min(2.125rem, 6.4cqw);
  line-height: 1.18;

  &.long {
    font-size: min(1.625rem, max(1rem, 4.8cqw));
  }
}

.subtitle {
  font: min(1.125rem, max(0.9375rem, 3cqw)) / 1.3 var(--serif);
}

.authors {
  display: flex;
  flex-wrap: wrap;
  column-gap: 18px;
  min-height: 8px;
  font-size: 1.0625rem;
  line-height: 1.25;

  a {
    align-content: center;
    min-width: 44px;
    min-height: 44px;
    color: var(--accent);
    text-decoration-thickness: 1px;
    text-underline-offset: 0.2em;
  }
}

.body {
  grid-area: body;
  margin-top: 10px;
}

// Many names, or large type, need the whole width.
@mixin names-beneath {
  grid-template: 'cover' 'board' 'label' 'names' 'body' / minmax(0, 1fr);

  .cover {
    justify-self: center;
    margin: 0;
  }

  .names {
    margin-top: 12px;
  }
}

@media not all and (min-aspect-ratio: 5/4) {
  .crowded {
    @include names-beneath;
  }
}

@container (max-width: 16rem) {
  article {
    @include names-beneath;

    h1 {
      font-size: min(1.75rem, 10cqw);
    }
  }
}

// Only a screen on its side has no room for the cover above the text.
@media (min-aspect-ratio: 5/4) {
  @container (min-width: 32.5rem) {
    article {
      grid-template:
        'display names' auto
        'display body' 1fr / minmax(0, 2fr) minmax(276px, 3fr);
      max-width: 62rem;
      padding-inline: max(4cqw, var(--gutter-left)) max(4cqw, var(--gutter-right));
    }

    .display {
      position: sticky;
      top: 32px;
      display: flex;
      flex-direction: column;
      grid-area: display;
      align-self: start;
    }

    .cover {
      align-self: center;
      width: min(86%, (85vh - 160px) * var(--shape));
      margin: 0;
    }

    h1 {
      font-size: min(2.125rem, max(1.375rem, 7vh));
    }
  }
}
