@use '../almanac';

h2 {
  @include almanac.heading;
}

ul {
  @include almanac.list;
}

// A line is underscored as far as its share of the books.
button {
  @include almanac.figure;
  display: flex;
  align-items: center;
  gap: 8px;
  width: 100%;
  padding-block: 4px 10px;
  border-radius: 0;
  background: linear-gradient(var(--accent) 0 0) 0 calc(100% - 4px) / var(--share) 3px no-repeat;
  font-family: var(--serif);
}

.name {
  overflow-wrap: anywhere;
}

app-stars {
  font-size: 1.125rem;
}

.leader {
  flex: 1 0 16px;
  margin-top: 0.6em;
  border-bottom: 1px dotted var(--outline);
}

strong {
  font-weight: 600;
}

.hint {
  margin-top: 8px;
  text-align: end;
}
