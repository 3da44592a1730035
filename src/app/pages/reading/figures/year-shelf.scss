@use '../almanac';

h2 {
  @include almanac.heading;
}

ul {
  @include almanac.list;
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(60px, 10%), 1fr));
  gap: 24px 8px;
  margin: 16px -6px 24px;
  padding-inline: 6px;
  overflow-x: clip;
}

// The board runs on to the edge.
li {
  position: relative;

  &::after {
    content: '';
    position: absolute;
    top: 100%;
    left: -6px;
    width: 100vw;
    height: 7px;
    background: linear-gradient(var(--board) 5px, var(--board-edge) 0);
  }
}

a {
  display: block;

  &:active {
    opacity: 0.7;
  }
}
