details {
  margin-top: 8px;
  border-top: 1px solid var(--rule);
}

summary {
  padding-block: 13px;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;

  &:active {
    background: var(--wash);
  }
}

.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(var(--column, 10rem), 100%), 1fr));
  gap: 16px 12px;

  &.wide {
    --column: 13rem;
  }
}
