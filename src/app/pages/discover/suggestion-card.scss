// Every card of a row has its reason and its buttons at the same height.
:host {
  display: grid;
  grid-row: span 4;
  grid-template: subgrid / minmax(0, 1fr);
  gap: 0;
}

.reason {
  margin: 2px 0 8px;
  font-size: 0.8125rem;
  overflow-wrap: anywhere;
}

// The place that a dismissed book leaves on the board.
.gap {
  display: grid;
  grid-row: span 2;
  place-content: center;
  align-self: start;
  aspect-ratio: 2 / 3;
  margin-bottom: 8px;
  padding: 8px;
  border: 1px dashed var(--outline);
  text-align: center;
}

.chip {
  padding-inline: 6px;
  font-size: 0.875rem;
  text-align: center;
  text-decoration: none;
}

.main {
  border-color: var(--accent);
  color: var(--accent);
  font-weight: 600;
}

// Its room stays when a card has been dealt with, so that the rows below do not move.
.quiet,
:host::after {
  grid-area: 4 / 1;
  min-height: 44px;
  margin-bottom: 20px;
}

:host::after {
  content: '';
}

.quiet {
  border: 0;
  background: none;
  color: var(--ink-soft);
}
