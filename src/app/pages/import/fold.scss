details {
  border-top: 1px solid var(--rule);

  &[open] {
    padding-bottom: 16px;
  }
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
