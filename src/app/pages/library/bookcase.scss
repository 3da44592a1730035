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

cdk-virtual-scroll-viewport {
  height: 100%;
  overflow-x: hidden;
  overflow-anchor: none;
}

.row {
  display: grid;
  grid-template-columns: repeat(var(--columns), minmax(0, 1fr));
  column-gap: var(--column-gap);
  height: var(--row-height);
  padding-inline: var(--gutter-left) var(--gutter-right);
  contain: strict;
}

// The shelf board that the covers stand on.
.grid .row:not(:empty) {
  padding-top: 18px;
  background: linear-gradient(var(--board) 5px, var(--board-edge) 5px 7px, #0002 7px, #0000) 0
    calc(var(--cover-height) + 18px) / 100% 13px no-repeat;
}
