:host {
  display: contents;
}

:host dialog[open] {
  width: min(100vw - 16px, 40rem);
  background: var(--paper);
}

h2 {
  margin: -24px 32px 0 0;
}

h3 {
  font-size: 1.0625rem;
}

h4 {
  margin: 0 0 8px;
  font-size: 1rem;
}

// A library label: a double rule around large serif type.
dl {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0;
  padding: 12px 8px;
  border: 3px double var(--outline);
  background: var(--leaf);
  text-align: center;

  div {
    display: flex;
    flex: 1;
    flex-direction: column-reverse;
  }
}

dt {
  color: var(--ink-soft);
  font-size: 0.875rem;
}

dd {
  margin: 0;
  font-family: var(--serif);
  font-size: 1.625rem;
  font-weight: 600;
  line-height: 1.2;
}

section + section {
  margin-top: 8px;
}

footer :last-child {
  flex: 1 1 9rem;
}
