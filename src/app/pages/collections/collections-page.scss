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

button {
  padding: 0;
  border-radius: var(--radius);
  background: none;
  color: inherit;

  &:active {
    background: var(--wash);
  }
}

.open {
  display: grid;
  flex: 1 1 9.5rem;
  grid-template-columns: 40px minmax(0, 1fr);
  align-items: center;
  column-gap: 12px;
  line-height: 1.3;
  text-align: start;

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

  button {
    width: 44px;
    height: 44px;
    color: var(--ink-soft);
    font-size: 20px;
  }

  [aria-disabled='true'] {
    opacity: 0.35;
  }
}
