.row {
  position: relative;
  display: flex;
  align-items: center;
  // That of a filled row with a short name.
  min-height: 81px;
  padding: 10px 0;
  border-bottom: 1px solid var(--rule);
  background: var(--paper);
  scroll-margin-bottom: calc(var(--ion-safe-area-bottom, 0px) + 32px);
}

app-name-form {
  flex: 1;
  min-width: 0;
}

.open {
  display: grid;
  flex: 1;
  min-width: 0;
  grid-template-columns: 40px minmax(0, 1fr);
  align-items: center;
  column-gap: 12px;
  padding: 0;
  background: none;
  color: inherit;
  line-height: 1.3;
  text-align: start;

  &:active {
    background: var(--wash);
  }

  app-book-cover {
    grid-row: span 2;
  }

  .hint {
    align-self: start;
    min-height: 1.3em;
  }
}

.name {
  align-self: end;
  font: 600 1rem / 1.25 var(--serif);
  overflow-wrap: anywhere;
}

// It takes its room before Ionic draws it, or the name would wrap anew and move the rows below.
ion-reorder {
  display: block;
  flex: none;
  width: 44px;
  margin-left: -10px;
}

.away {
  visibility: hidden;
}

// It covers its whole row, and shows as a seal in the handle's place.
input {
  position: absolute;
  inset: 0;
  z-index: 1;
  width: 100%;
  height: 100%;
  margin: 0;
  appearance: none;
  cursor: pointer;

  &::before {
    content: '';
    position: absolute;
    top: calc(50% - 13px);
    width: 26px;
    height: 26px;
    border: 2px solid var(--outline);
    border-radius: 50%;
    color: var(--on-accent);
    font: 700 15px / 22px sans-serif;
    text-align: center;
    box-sizing: border-box;
  }

  &:checked::before {
    content: '✓';
    border-color: var(--gilt);
    background: var(--accent);
  }

  + .open {
    margin-left: 34px;
  }
}
