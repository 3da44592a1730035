:host {
  display: grid;
  gap: 12px;
}

nav {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  column-gap: 12px;
  border-block: 1px solid var(--rule);
}

a {
  align-content: center;
  min-height: 44px;
  padding-block: 4px;
  overflow-wrap: anywhere;

  &:active {
    background: var(--wash);
  }
}

.name {
  grid-column: 1 / -1;
  color: var(--accent);
  font: 600 1.0625rem / 1.25 var(--serif);
  text-align: center;
  text-underline-offset: 3px;
}

.side {
  align-content: start;
  padding-bottom: 8px;
  color: inherit;
  text-align: start;
  text-decoration: none;
}

[rel='prev'] .hint::before {
  content: '‹ ' / '';
}

[rel='next'] {
  grid-column: 2;
  text-align: end;

  .hint::after {
    content: ' ›' / '';
  }
}

.title {
  display: -webkit-box;
  overflow: hidden;
  font: 500 0.9375rem / 1.3 var(--serif);
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
