ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  padding: 10px 0;
  border-bottom: 1px solid var(--rule);
}

app-name-form {
  flex: 1;
  min-width: 0;
}

.open {
  display: grid;
  flex: 1 1 9.5rem;
  grid-template-columns: 40px minmax(0, 1fr);
  align-items: center;
  column-gap: 12px;
  padding: 0;
  background: none;
  color: inherit;
  line-height: 1.3;
  text-align: start;

  &:active {
    background: var(--wash);
  }

  app-book-cover {
    grid-row: span 2;
  }

  .hint {
    align-self: start;
    min-height: 1.3em;
  }
}

.name {
  align-self: end;
  font: 600 1rem / 1.25 var(--serif);
  overflow-wrap: anywhere;
}

.tools {
  display: flex;
  margin-right: -8px;
}
