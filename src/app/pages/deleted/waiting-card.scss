:host {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
  padding: 14px 0;
  border-bottom: 1px solid var(--rule);
}

// A slip from the back of a library book.
:host(.slip) {
  padding: 16px;
  border: 1px solid var(--rule);
  border-top: 3px double var(--outline);
  border-radius: 2px;
  background: var(--leaf);
}

.body {
  display: flex;
  flex: 1 1 20rem;
  align-items: start;
  gap: 14px;
  min-width: 0;
}

.about {
  min-width: 0;
  overflow-wrap: anywhere;
}

h3 {
  font-size: 1.0625rem;
  line-height: 1.25;
}

ul {
  display: grid;
  gap: 2px;
  margin: 6px 0 0;
  padding: 0;
  font-size: 0.9375rem;
  list-style: none;
}

// The due date's stamp.
.due {
  width: fit-content;
  margin-top: 6px;
  padding: 0 0.5em;
  border: 1px solid var(--outline);
  border-radius: 1px;
  color: var(--ink-soft);
  font: 600 0.75rem / 1.6 var(--serif);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  min-width: 0;
}

button {
  max-width: 100%;
  min-height: 44px;
  padding: 4px 10px;
  border: 1px solid transparent;
  border-radius: var(--radius);
  background: none;
  color: var(--ink-soft);
  font-size: 0.9375rem;
  overflow-wrap: anywhere;

  &:active {
    background: var(--wash);
  }

  &.back {
    padding-inline: 14px;
    border-color: var(--accent);
    color: var(--accent);
    font-weight: 600;
  }
}
