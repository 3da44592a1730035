a {
  display: grid;
  grid-template-columns: 48px minmax(0, 1fr);
  align-content: center;
  align-items: center;
  column-gap: 14px;
  height: var(--row-height);
  border-bottom: 1px solid var(--rule);
  color: inherit;
  text-decoration: none;

  &:active {
    background: var(--wash);
  }

  &:focus-visible {
    outline-offset: -2px !important;
  }
}

app-book-cover {
  grid-row: span 3;
}

.line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.title {
  font-family: var(--serif);
  font-weight: 600;
}

.facts {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 3px;
}

app-stars {
  font-size: min(1rem, 18px);
}

.unrated {
  display: none;
}

.shelf {
  flex: 1;
  color: var(--accent);
  font-size: 0.8125rem;
  text-align: right;
}
