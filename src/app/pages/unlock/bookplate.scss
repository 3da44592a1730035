:host {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: center;
  gap: 8px;
  padding: 24px 26px 18px;
  border: 1px solid var(--rule);
  border-radius: 3px;
  outline: 4px double var(--accent);
  outline-offset: -11px;
  background: var(--leaf);
  overflow-wrap: anywhere;
  hyphens: auto;
}

.motto {
  color: var(--accent);
  font: 600 0.8125rem var(--serif);
  letter-spacing: 0.3em;
  text-indent: 0.3em;
  text-transform: uppercase;
}

svg {
  width: 180px;
  fill: none;
  stroke: var(--accent);
  stroke-width: 1.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.fine {
  stroke-width: 0.8;
}

.solid {
  fill: var(--accent);
  stroke: none;
}

h2 {
  text-align: center;
  text-wrap: balance;
}

ul {
  margin: 4px 0 0;
  padding: 0;
}

li {
  display: grid;
  grid-template-columns: 24px minmax(0, 1fr);
  column-gap: 14px;
  padding: 9px 0;
  border-top: 1px solid var(--rule);
}

app-icon {
  grid-row: span 2;
  color: var(--accent);
  font-size: 24px;
}

h3 {
  font-size: 1rem;
}

// Leaves room for the price and Buy on a small phone.
@media (max-height: 44em) {
  :host {
    gap: 4px;
    padding-block: 20px 14px;
  }

  svg {
    width: 130px;
  }

  li {
    padding: 5px 0;
  }
}
