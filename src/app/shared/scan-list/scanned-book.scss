:host {
  display: grid;
  grid-template-columns: 48px minmax(0, 1fr) 44px;
  align-items: start;
  gap: 6px 12px;
  padding: 12px 0;
  border-top: 1px solid var(--rule);
}

app-book-cover,
.gap {
  grid-row: span 2;
}

// The place of a book that is not known yet.
.gap {
  display: grid;
  place-items: center;
  aspect-ratio: 2 / 3;
  border: 1px dashed var(--outline);
  border-radius: 2px;
  color: var(--ink-soft);
}

.text {
  font-size: 0.875rem;
  overflow-wrap: anywhere;
}

h3 {
  font-size: 1rem;
}

.copies {
  color: var(--accent);
  font-weight: 600;
  text-wrap: pretty;
}

.place {
  font-family: var(--serif);
}

.chips {
  grid-column: 2 / -1;
}

.chip:not([aria-pressed='true']) {
  color: var(--accent);
}

// Clear of the Save bar.
button {
  scroll-margin-bottom: 6rem;
}

app-edition-card {
  grid-column: 1 / -1;
  margin-top: 4px;
}
