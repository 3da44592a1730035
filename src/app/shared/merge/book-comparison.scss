:host {
  display: grid;
  gap: 12px;
}

.sides {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px;
  overflow-wrap: anywhere;
}

.headings {
  padding-bottom: 4px;
  border-bottom: 3px double var(--rule);
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 600;
}

.whole {
  grid-column: 1 / -1;
}

.value {
  position: relative;
  display: flex;
  align-items: flex-start;
  gap: 8px;
  font-size: 0.9375rem;
}

.option {
  min-height: 44px;
  padding: 10px;
  border: 1px solid var(--rule);
  border-radius: var(--radius);
  cursor: pointer;

  &:has(:checked) {
    border-color: var(--accent);
    background: var(--leaf);
    box-shadow: inset 0 0 0 1px var(--accent);
  }

  &:active {
    background: var(--wash);
  }

  @media (max-width: 22em) {
    &:not(.whole) {
      flex-direction: column;
      gap: 4px;
    }
  }
}

input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 2px 0 0;
  accent-color: var(--accent);
}

.lines {
  display: grid;
  gap: 2px;
  min-width: 0;
  font-family: var(--serif);
  white-space: pre-line;
  hyphens: auto;
}

.blank {
  color: var(--ink-soft);
  font-style: italic;
}
