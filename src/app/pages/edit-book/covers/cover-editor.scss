:host {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px 12px;
}

// The buttons stand beside the covers where there is room, so that the title stays in view.
.covers {
  display: contents;

  > * {
    width: min(6.25rem, 45%);
  }
}

.actions {
  flex: 1 1 11rem;

  > * {
    --padding-start: 6px;
    --padding-end: 6px;
    font-size: 0.875rem;
  }
}

app-outcome {
  flex-basis: 100%;
  order: 1;
}

.cover {
  position: relative;
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
  gap: 8px;
}

// As tall as a cover with its button, so that the fields below do not jump when it arrives.
.awaited {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  aspect-ratio: 2 / 3;
  margin-bottom: 52px;
  border: 1px dashed var(--outline);
  text-align: center;
  overflow-wrap: anywhere;
}

.chip {
  padding-inline: 4px;
  font-size: 0.8125rem;
}

.cover .remove {
  position: absolute;
  top: 0;
  right: 0;
  background: radial-gradient(circle, var(--ink) 14px, transparent 15px);
  color: var(--paper);
}
