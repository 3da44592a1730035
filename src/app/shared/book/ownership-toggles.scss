:host {
  display: grid;
}

.switch {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 48px;

  &::after {
    content: '';
    flex: none;
    width: 48px;
    height: 28px;
    border-radius: 14px;
    background: radial-gradient(circle, var(--leaf) 10.5px, #0000 11.5px) left / 28px no-repeat
      var(--outline);
    transition: background 0.15s;
  }

  &:has(:checked)::after {
    background-color: var(--accent);
    background-position: right;
  }

  &:has(:focus-visible)::after {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
}
