@use '../../shared/series/boards';

.on-boards {
  @include boards.grid;
}

h3,
a {
  align-content: center;
  min-height: 44px;
}

h3 {
  margin-bottom: -10px;
  font-size: 1.0625rem;
}

a {
  display: block;
  color: var(--accent);
  text-underline-offset: 3px;

  &:active {
    background: var(--wash);
  }
}

ion-button {
  justify-self: center;
}
