// A heading between two rules, as over a table in an almanac.
@mixin heading {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 4px;
  color: var(--accent);
  font-size: 0.875rem;
  letter-spacing: 0.14em;
  text-align: center;
  text-transform: uppercase;

  &::before,
  &::after {
    content: '';
    flex: 1;
    border-top: 3px double var(--outline);
  }
}

// A figure that opens its books.
@mixin figure {
  min-height: 44px;
  padding: 0;
  border-radius: 3px;
  background: none;
  color: inherit;
  font: inherit;
  font-variant-numeric: lining-nums tabular-nums;
  text-align: inherit;
  text-decoration: none;

  &:active:not(:disabled) {
    background: var(--wash);
  }
}

@mixin list {
  margin: 0;
  padding: 0;
  list-style: none;
}
