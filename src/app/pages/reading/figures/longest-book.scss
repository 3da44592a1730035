@use '../almanac';

:host(:empty) {
  display: none;
}

h2 {
  @include almanac.heading;
}

a {
  @include almanac.figure;
  display: grid;
  grid-template-columns: 76px minmax(0, 1fr);
  align-items: center;
  gap: 16px;
  padding-block: 10px;
}

.title {
  font: 600 1.125rem / 1.25 var(--serif);
}

.length {
  margin-top: 4px;
  color: var(--accent);
  font: 600 1rem var(--serif);
}
