@use '../../shared/loans/slip';

.sheet {
  padding-top: 8px;
}

section {
  @include slip.card;
  container-type: inline-size;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
  padding: 12px 14px 10px;
}

ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

li {
  position: relative;
  display: grid;
  grid-template-columns: 52px minmax(0, 1fr);
  align-items: start;
  gap: 8px 14px;
  padding: 12px 14px;
  border-top: 1px solid var(--rule);

  &:has(a:active) {
    background: var(--wash);
  }
}

app-book-cover {
  grid-row: span 2;
  box-shadow: 1px 1px 4px var(--shadow);
}

.names {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;
  overflow-wrap: anywhere;
}

a {
  color: var(--ink);
  font: 600 1.0625rem / 1.25 var(--serif);
  text-decoration: none;

  // The whole row leads to the book.
  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}

.authors {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.chip {
  justify-self: start;
  border-color: var(--accent);
  color: var(--accent);
  font-weight: 600;
}

@container (min-width: 28rem) {
  li {
    grid-template-columns: 52px minmax(0, 1fr) auto;
    align-items: center;
  }

  app-book-cover {
    grid-row: auto;
  }
}
