:host {
  display: contents;
}

// A few lines of an account book.
section {
  display: flex;
  flex-wrap: wrap;
  margin-block: 4px 8px;
  border: 1px solid var(--rule);
  border-bottom: 4px double var(--accent);
  border-radius: 3px;
  background: var(--leaf);
}

button {
  display: grid;
  flex: 1 1 8rem;
  align-content: center;
  min-height: 44px;
  padding: 8px 14px;
  background: none;
  color: var(--ink-soft);
  font-size: 0.875rem;
  line-height: 1.3;
  text-align: start;
  overflow-wrap: anywhere;

  &:active {
    background: var(--wash);
  }
}

strong {
  color: var(--ink);
  font: 600 1.1875rem / 1.3 var(--serif);
}
