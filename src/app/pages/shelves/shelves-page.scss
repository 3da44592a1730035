ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

// Each shelf is a board, with its label standing on it.
li {
  display: flex;
  align-items: end;
  // That of a filled row with a short name.
  min-height: 61px;
  padding: 10px 0 7px;
  background: linear-gradient(var(--board) 5px, var(--board-edge) 0) bottom / 100% 7px no-repeat;
}

app-name-form {
  flex: 1;
  min-width: 0;
  margin-bottom: 10px;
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

.name {
  padding: 4px 12px;
  border: 3px double var(--accent);
  border-radius: 3px;
  background: var(--leaf);
  font: 600 1rem / 1.25 var(--serif);
  overflow-wrap: anywhere;
}

.unshelved {
  padding-right: 44px;
  background: none;
  border-bottom: 1px dashed var(--outline);

  .name {
    border: 1px dashed var(--outline);
    background: none;
    font-weight: 400;
  }
}
