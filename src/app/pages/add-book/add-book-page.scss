.scan {
  min-height: 64px;
  margin-bottom: 4px;
  font-size: 1.125rem;
}

form .hint {
  margin-top: 10px;
}

.ways {
  margin: 8px 0 0;
  padding: 0;
  list-style: none;

  li {
    position: relative;
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    align-items: center;
    column-gap: 16px;
    padding: 12px 4px;
    border-top: 1px solid var(--rule);

    &:active {
      background: var(--wash);
    }

    &:has(:focus-visible) {
      outline: 2px solid var(--accent);
    }
  }

  app-icon {
    grid-row: span 2;
    color: var(--accent);
    font-size: 24px;
  }

  :is(a, button) {
    display: flex;
    align-items: center;
    padding: 0;
    outline: none;
    background: none;
    color: var(--ink);
    font: 600 1.0625rem / 1.4 var(--serif);
    text-align: start;
    text-decoration: none;

    // The whole row takes the tap.
    &::after {
      content: '';
      position: absolute;
      inset: 0;
    }
  }
}
