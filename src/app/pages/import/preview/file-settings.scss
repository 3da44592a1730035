// The choice that it points to comes into view with it.
:host app-outcome {
  scroll-margin-bottom: 7rem;
}

h3 {
  font-family: inherit;
}

.names {
  font-size: 0.9375rem;
}

.chip {
  margin-bottom: 14px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(10rem, 100%), 1fr));
  align-items: end;
  gap: 14px 12px;
  overflow-wrap: anywhere;

  .hint {
    margin-top: 4px;
    overflow: hidden;
    font-family: var(--serif);
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
