.count {
  color: var(--ink-soft);
  font-size: min(0.875rem, 17px);
  white-space: nowrap;

  // The word goes under the number, so that the title keeps its line.
  @media (max-width: 25em) {
    width: min-content;
    font-size: min(0.75rem, 14px);
    line-height: 1.15;
    text-align: end;
    white-space: normal;
  }
}

.tools {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 4px;
  padding: 0 var(--gutter-right) 4px var(--gutter-left);
}

.finding {
  display: flex;
  flex: 1 1 100%;
  gap: 4px;
  min-width: 0;

  // A phone on its side has height to spare for one row of tools only.
  @media (max-height: 480px) and (min-width: 560px) {
    flex: 20 1 14rem;
  }
}

app-search-box {
  flex: 1;
}

.sort {
  position: relative;
  max-width: 42%;
  margin-left: auto;

  @media (max-height: 480px) {
    max-width: 8rem;
  }

  > app-icon {
    position: absolute;
    top: calc(50% - 8px);
    left: 4px;
    color: var(--accent);
    font-size: 16px;
    pointer-events: none;
  }

  .control {
    height: 100%;
    min-height: 44px;
    padding: 4px 2px 4px 24px;
    border: 0;
    background: var(--paper);
    color: var(--accent);
    font-size: min(0.875rem, 18px);
    field-sizing: content;

    // iOS zooms the page for a field with smaller type.
    @supports (-webkit-touch-callout: none) {
      font-size: clamp(16px, 0.875rem, 18px);
    }

    &:active {
      background: var(--wash);
    }
  }
}

// The selection bar and Undo leave a small screen little room for books.
@media (max-height: 600px) {
  .crowded {
    display: none;
  }
}

.near {
  padding: 8px var(--gutter-right) 8px var(--gutter-left);
}

.loading {
  padding: 48px 16px;
  color: var(--ink-soft);
  text-align: center;
}

.add {
  right: calc(var(--gutter-right) + 4px);
  bottom: calc(var(--ion-safe-area-bottom, 0px) + 20px);
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--accent);
  box-shadow:
    0 0 0 3px var(--paper),
    0 4px 12px 2px var(--shadow);
  color: var(--on-accent);
  font-size: 28px;

  &.away {
    display: none;
  }

  &:active {
    scale: 0.94;
  }
}
