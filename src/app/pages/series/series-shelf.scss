@use '../../shared/series/boards';

ol {
  @include boards.grid;
  margin-block: 0;
  list-style: none;
}

li:not(:has(*)) {
  aspect-ratio: 1 / 2;
}

// A second tap would open the book that the first has made.
.just-wished {
  animation: untouchable 0.5s;
}
