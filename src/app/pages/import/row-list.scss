:host {
  display: grid;
  gap: 12px;
  overflow-wrap: anywhere;
}

ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

li {
  padding-block: 8px;

  + li {
    border-top: 1px solid var(--rule);
  }
}

.row {
  margin-right: 4px;
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 600;
}

.title {
  font-family: var(--serif);
  font-weight: 500;
}
