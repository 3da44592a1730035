:host {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: center;
}

.shelf {
  position: relative;
  z-index: 1;
  display: grid;
  min-width: min(11rem, 100%);
  max-width: 100%;
  margin-top: -6px;
  padding: 5px 18px 6px;
  border: 4px double var(--accent);
  border-radius: 3px;
  background: var(--leaf);
  text-align: center;
  overflow-wrap: anywhere;

  &:has(:active) {
    background: var(--wash);
  }
}

.caption {
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

button {
  min-height: 24px;
  padding: 0;
  background: none;
  color: inherit;
  font: 600 1.1875rem / 1.25 var(--serif);

  // The whole label takes the tap.
  &::after {
    content: '';
    position: absolute;
    inset: -4px;
  }
}

.unset {
  color: var(--ink-soft);
  font-size: 1rem;
  font-weight: 400;
  text-decoration: underline dotted 1px;
  text-underline-offset: 0.25em;
}

strong {
  margin-top: 5px;
  padding-top: 4px;
  border-top: 1px solid var(--rule);
  color: var(--accent);
  font: 600 1rem / 1.3 var(--serif);
}
