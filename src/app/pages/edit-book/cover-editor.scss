.covers {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(6rem, 45%), 1fr));
  gap: 16px 12px;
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

.actions > * {
  --padding-start: 6px;
  --padding-end: 6px;
  flex: 1 1 auto;
  font-size: 0.875rem;
}
