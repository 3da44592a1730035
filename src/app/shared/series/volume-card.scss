:host {
  display: block;
}

.place {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  width: 100%;
  padding: 0;
  background: none;
  color: inherit;
  text-align: center;
  text-decoration: none;

  &:active:not(:disabled) .stand > :not(.number) {
    opacity: 0.7;
  }
}

// The board runs on to the edge, behind the numbers of the books beside it.
.stand {
  position: relative;

  &::after {
    content: '';
    position: absolute;
    top: 100%;
    left: -6px;
    width: 100vw;
    height: 7px;
    background: linear-gradient(var(--board) 5px, var(--board-edge) 0);
    pointer-events: none;
  }
}

// A library label, fixed to the board.
.number {
  position: absolute;
  top: calc(100% - 0.5em);
  left: 50%;
  z-index: 1;
  min-width: 2.2em;
  max-width: 100%;
  padding: 0 6px;
  overflow: hidden;
  border: 3px double var(--accent);
  border-radius: 3px;
  background: var(--leaf);
  font: 600 0.875rem / 1.3 var(--serif);
  text-overflow: ellipsis;
  white-space: nowrap;
  translate: -50%;

  &:empty {
    display: none;
  }
}

.gap {
  display: grid;
  place-content: center;
  aspect-ratio: 2 / 3;
  border: 1.5px dashed var(--outline);
  border-bottom: 0;
  border-radius: 4px 4px 0 0;
  color: var(--ink-soft);
  font: italic 0.9375rem / 1.25 var(--serif);
  overflow-wrap: anywhere;
}

.title {
  display: -webkit-box;
  margin-top: calc(0.875rem + 10px);
  overflow: hidden;
  font: 500 0.875rem / 1.3 var(--serif);
  overflow-wrap: anywhere;
  hyphens: auto;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.action {
  color: var(--accent);
  font: 600 0.8125rem / 1.3 var(--ion-font-family);
}

.marks {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 3px;
  margin-top: 4px;

  > * {
    padding-inline: 4px;
    font-size: 0.6875rem;
    white-space: normal;
    overflow-wrap: anywhere;
  }
}

.mark {
  border: 1px solid var(--rule);
  border-radius: 3px;
  color: var(--ink-soft);
  font-weight: 600;
}

.wish {
  border-color: var(--accent);
  color: var(--accent);
}
