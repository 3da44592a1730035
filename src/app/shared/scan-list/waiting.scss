:host {
  display: contents;
}

.waiting {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  border-color: var(--accent);

  p {
    flex: 1 1 9rem;
  }
}
