// The slip inside a library book, on which each stamp has its line.
ul {
  margin: 0;
  padding: 4px 16px;
  border: 1px solid var(--rule);
  border-top: 4px double var(--accent);
  border-radius: 3px;
  background: var(--leaf);
  list-style: none;
}

li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 18px;
  padding: 16px 0;
  --tilt: -7deg;

  & + & {
    border-top: 1px solid var(--rule);
  }

  &:nth-child(even) {
    --tilt: 5deg;
  }
}

app-stamp {
  width: clamp(76px, 22%, 108px);
}

.entry {
  flex: 1 1 9rem;
  min-width: 0;
}

progress {
  display: block;
  width: 100%;
  margin: 8px 0 6px;
}

.day {
  color: var(--accent);
  font: 600 0.875rem var(--serif);
}
