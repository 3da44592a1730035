// The chips share their rows with the other tools.
:host {
  display: contents;
}

.chip {
  font-size: min(0.875rem, 18px);
}

// On a phone the six fill one row, and a name of two words takes two lines before the row breaks.
@media (max-width: 36em), (max-height: 480px) {
  .fixed {
    flex: 1 1 min-content;
    padding-inline: 2px;
    font-size: clamp(min(0.75rem, 17px), 3.33vw, min(0.8125rem, 17px));
    line-height: 1.1;
    overflow-wrap: normal;
  }

  // The choices for one part are joined.
  .ownership + .ownership,
  .status + .status {
    margin-left: -5px;
    border-top-left-radius: 0;
    border-bottom-left-radius: 0;
  }

  .ownership:has(+ .ownership),
  .status:has(+ .status) {
    border-top-right-radius: 0;
    border-bottom-right-radius: 0;
  }
}

.places {
  position: relative;
  display: flex;
  flex: 20 1 96px;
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
