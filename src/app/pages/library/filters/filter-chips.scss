// The chips share their rows with the other tools.
:host {
  display: contents;
}

.chip {
  font-size: min(0.875rem, 18px);
}

// On a phone the six fill one row, and a name of two words takes two lines before the row breaks.
@media (max-width: 36em) {
  .fixed {
    flex: 1 1 min-content;
    padding-inline: 3px;
    font-size: min(0.8125rem, 15px);
    line-height: 1.1;
    overflow-wrap: normal;
  }
}

.places {
  position: relative;
  display: flex;
  flex: 1 1 6rem;
  gap: 4px;
  min-width: 0;
  margin: -4px;
  padding: 4px;
  overflow-x: auto;

  @media (pointer: coarse) {
    scrollbar-width: none;
  }
}

.place {
  display: block;
  flex: none;
  max-width: min(18rem, 100%);
  padding-inline: 10px;
  overflow: hidden;
  font-family: var(--serif);
  text-overflow: ellipsis;
  white-space: nowrap;

  // What is set stands first.
  &[aria-pressed='true'] {
    order: -1;
  }
}
