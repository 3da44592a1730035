// A button that reads as a link, for what the page offers without pressing it on the reader.
.quiet {
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  background: none;
  color: var(--accent);
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: start;

  &:active {
    opacity: 0.7;
  }
}
