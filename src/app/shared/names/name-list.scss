:host {
  display: block;
}

ul {
  // The first row's margin stands for the rows above it.
  display: flow-root;
  margin: 0;
  padding: 0;
  list-style: none;
}

li {
  display: flex;
  align-items: center;
  min-height: var(--row-height);
}

p {
  padding: 16px 8px;
  text-align: center;
}

app-name-form {
  flex: 1;
  min-width: 0;
  margin-block: 10px;
}

.open {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 12px;
  min-width: 0;
  min-height: 44px;
  padding: 0 8px;
  background: none;
  color: inherit;
  text-align: start;

  &:active {
    background: var(--wash);
  }
}

.names {
  display: grid;
  gap: 2px;
  overflow-wrap: anywhere;
}

.name {
  font: 600 1rem / 1.25 var(--serif);
}

// The index of a book: a name, a hairline and a number.
:host(.index) {
  li {
    border-bottom: 1px solid var(--rule);
  }

  .open {
    align-self: stretch;
    align-content: center;
    padding-block: 6px;
  }

  .names {
    flex: 1 1 6.5rem;
  }

  .names + .hint {
    margin-left: auto;
  }
}

// Each shelf is a board, with its label standing on it.
:host(.boards) {
  li {
    align-items: end;
    padding: 10px 0 7px;
    background: linear-gradient(var(--board) 5px, var(--board-edge) 0) bottom / 100% 7px no-repeat;
  }

  app-name-form {
    margin-top: 0;
  }

  .name {
    padding: 4px 12px;
    border: 3px double var(--accent);
    border-radius: 3px;
    background: var(--leaf);
  }

  .rest {
    padding-right: 44px;
    background: none;
    border-bottom: 1px dashed var(--outline);

    .name {
      border: 1px dashed var(--outline);
      background: none;
      font-weight: 400;
    }
  }
}
