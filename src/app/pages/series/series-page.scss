.sheet {
  --gap: 20px;
  max-width: 56rem;
  padding-top: 16px;
}

header {
  display: grid;
  gap: 4px;
  overflow-wrap: anywhere;
}

h1 {
  font-size: min(1.75rem, 10vw);
  line-height: 1.2;
}

.author {
  color: var(--ink-soft);
  font: 1.0625rem / 1.4 var(--serif);
}

app-series-standing {
  display: flex;
  flex-wrap: wrap;
  column-gap: 16px;
  font-size: 1rem;
}

dl {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(8rem, 100%), 1fr));
  gap: 0 16px;
  margin: 0;
  padding-top: 10px;
  border-top: 3px double var(--accent);
  border-bottom: 1px solid var(--rule);
}

dd {
  margin: 0;
  font: 600 1rem / 1.25 var(--serif);
  overflow-wrap: anywhere;

  &:not(:has(a)),
  a {
    min-height: 44px;
    padding-block: 4px 10px;
  }
}

a {
  display: block;
  color: var(--accent);
  text-underline-offset: 3px;

  &:active {
    background: var(--wash);
  }
}

.namesake {
  align-content: center;
  min-height: 44px;
}
