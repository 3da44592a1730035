:host,
section {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.caption {
  padding: 6px var(--gutter-right) 0 var(--gutter-left);
  color: var(--ink-soft);
  font: italic 0.8125rem / 1.3 var(--serif);
}

ul {
  display: flex;
  flex: 1;
  gap: 8px;
  min-height: 0;
  margin: 0;
  padding: 4px var(--gutter-right) 4px var(--gutter-left);
  overflow: auto hidden;
  list-style: none;
  scrollbar-width: thin;

  @media (pointer: coarse) {
    scrollbar-width: none;
  }
}

// The next card peeps in at the edge, which shows that the row goes on.
li {
  position: relative;
  display: flex;
  flex: 1 0 min(15rem, 72%);
  min-width: 0;
  max-width: 26rem;
  border: 1px solid var(--rule);
  border-radius: var(--radius);
  background: var(--leaf);
}

a {
  flex: none;
  align-content: center;
  padding: 0 6px;
}

app-book-cover {
  width: 36px;
}

button {
  display: grid;
  flex: 1;
  align-content: center;
  gap: 1px;
  min-width: 0;
  padding: 0 12px 0 4px;
  border-radius: var(--radius);
  background: none;
  color: inherit;
  text-align: start;
}

:is(a, button):active {
  background: var(--wash);
}

:is(a, button):focus-visible {
  outline-offset: -2px !important;
}

.name,
.place {
  min-width: 0;
  overflow: clip;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.name {
  font: 600 0.9375rem / 1.3 var(--serif);
}

.place {
  color: var(--accent);
  font-size: 0.8125rem;
  line-height: 1.3;
}

.ribbon {
  height: 3px;
  margin-top: 4px;
  background: linear-gradient(90deg, var(--accent) calc(var(--share) * 100%), var(--rule) 0);
}

.rest {
  flex: none;

  button {
    padding-inline: 16px;
    color: var(--accent);
    font-size: 0.875rem;
  }
}
