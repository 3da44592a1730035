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
  gap: 8px;
  padding: 0 var(--gutter-right) 10px var(--gutter-left);
}

app-search-box {
  flex: 1;
}

.sort {
  position: relative;

  > app-icon {
    position: absolute;
    top: calc(50% - 10px);
    left: 12px;
    color: var(--ink-soft);
    font-size: 20px;
    pointer-events: none;
  }

  .control {
    height: 100%;
    min-height: 44px;
    padding-block: 4px;
    padding-left: 40px;
    text-overflow: ellipsis;
  }
}

// A phone has room only for the icon of the sort menu.
@media (max-width: 40em) {
  .sort .control {
    width: 44px;
    padding: 0;
    background-image: none;
    -webkit-text-fill-color: transparent;
  }
}

app-filter-chips {
  flex: 1 0 100%;
}

// A phone on its side has height to spare for one row of tools only.
@media (max-height: 480px) and (min-width: 560px) {
  app-filter-chips {
    flex: 1.4 1 0;
    margin-left: 0;
    padding-left: 4px;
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
