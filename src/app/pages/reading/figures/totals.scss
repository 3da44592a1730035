@use '../almanac';

:host {
  display: flex;
  flex-wrap: wrap;
  row-gap: 12px;
  padding-bottom: 16px;
  border-bottom: 1px solid var(--rule);
}

button {
  @include almanac.figure;
  flex: 1 1 auto;
  padding: 2px 6px;
  font-family: var(--serif);
  text-align: center;

  & + & {
    border-left: 1px solid var(--rule);
  }
}

strong {
  display: block;
  color: var(--accent);
  font-size: clamp(1.5rem, 8vw, 2.75rem);
  font-weight: 600;
  line-height: 1.2;
}

span {
  color: var(--ink-soft);
  font-size: 0.9375rem;
}
