:host {
  position: absolute;
  inset: 0;
}

// As wide as a row and one line of text high, however the system scales text.
.ruler {
  position: absolute;
  inset: 0 var(--gutter-right) auto var(--gutter-left);
  line-height: 1;
  visibility: hidden;

  &::before {
    content: 'M';
  }
}

app-row-scroller {
  --above: 18px;

  &.headed {
    --above: calc(18px + 2em);
  }
}

.row {
  position: relative;
  display: grid;
  grid-template-columns: repeat(var(--columns), minmax(0, 1fr));
  column-gap: var(--column-gap);
  height: var(--row-height);
  padding-inline: var(--gutter-left) var(--gutter-right);
  contain: strict;
}

// The shelf board that the covers stand on.
.grid .row:not(:empty) {
  padding-top: var(--above);
  background: linear-gradient(var(--board) 5px, var(--board-edge) 5px 7px, #0002 7px, #0000) 0
    calc(var(--cover-height) + var(--above)) / 100% 13px no-repeat;
}

h2 {
  position: absolute;
  inset: auto var(--gutter-right) 4px var(--gutter-left);
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  border-bottom: 3px double var(--accent);
  white-space: nowrap;

  .grid & {
    inset-block: 8px auto;
  }

  .hint {
    font: 0.875rem var(--ion-font-family);
  }
}

.cell {
  position: relative;
  user-select: none;
  -webkit-touch-callout: none;
}

// It covers its whole book, and shows as a seal in the corner.
input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  appearance: none;
  cursor: pointer;

  &::before {
    content: '';
    position: absolute;
    top: 6px;
    left: 6px;
    width: 26px;
    height: 26px;
    border: 2px solid var(--gilt);
    border-radius: 50%;
    background: #0005;
    box-shadow: 0 0 0 1px var(--outline);
    color: var(--on-accent);
    font: 700 15px / 22px sans-serif;
    text-align: center;
    box-sizing: border-box;
  }

  &:checked {
    background: color-mix(in srgb, var(--accent) 14%, transparent);

    &::before {
      content: '✓';
      background: var(--accent);
    }
  }

  &:focus-visible {
    outline-offset: -2px !important;
  }
}
