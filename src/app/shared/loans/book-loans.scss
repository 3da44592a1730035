:host {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

// The card in the pocket of a library book.
.slip {
  display: grid;
  gap: 4px;
  padding: 12px 14px 14px;
  border: 1px solid var(--rule);
  border-top: 4px double var(--accent);
  border-radius: 3px;
  background: var(--leaf);

  p {
    overflow-wrap: anywhere;
  }

  .actions {
    margin-top: 8px;
  }
}
