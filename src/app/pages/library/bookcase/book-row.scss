a {
  display: grid;
  grid-template-columns: 48px minmax(0, 1fr);
  align-content: center;
  align-items: center;
  column-gap: 14px;
  height: var(--row-height);
  border-bottom: 1px solid var(--rule);
  color: inherit;
  text-decoration: none;

  &:active {
    background: var(--wash);
  }

  &:focus-visible {
    outline-offset: -2px !important;
  }
}

.cover {
  position: relative;
  grid-area: 1 / 1 / span 3;
}

// Unlike `hidden`, `clip` makes no scroll container, and a row would have five.
.line {
  min-width: 0;
  overflow: clip;
  text-overflow: ellipsis;
  white-space: pre;
}

.parts {
  display: flex;
  justify-content: space-between;
  min-width: 0;
}

.imprint {
  flex: 0 1000 auto;
  min-width: 4.2em;
  padding-left: 0.75em;
}

.first {
  align-items: baseline;
}

// The series' name takes what the title leaves, and its number always shows.
.series {
  flex: 1 0 0;
  text-align: end;
  text-indent: 0.75em;
}

.number {
  flex: none;
  max-width: 35%;
  color: var(--ink);
}

.last-word {
  flex: none;
  max-width: 100%;
}

.title {
  font-family: var(--serif);
  font-weight: 600;
}

.facts {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 3px;
}

app-stars {
  font-size: min(1rem, 18px);
}

.unrated {
  display: none;
}

.shelf {
  flex: 1;
  justify-content: end;
  color: var(--accent);
  font-size: 0.8125rem;
}

app-loan-line {
  padding-inline: 0.5em;
  border: 1px solid var(--accent);
  border-radius: 1px;
  background: var(--leaf);
  color: var(--ink);
  font: 600 0.75rem var(--serif);
}

// Who has the book matters more than its stars.
@media (max-width: 23em) {
  .facts:has(app-loan-line) app-stars {
    display: none;
  }
}
