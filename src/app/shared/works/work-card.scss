a,
button {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  width: 100%;
  padding: 0;
  background: none;
  color: inherit;
  text-align: start;
  text-decoration: none;

  &:active .stand > * {
    opacity: 0.7;
  }
}

.stand {
  position: relative;

  // The board runs on to the edge, however few books stand on it.
  &::after {
    content: '';
    position: absolute;
    top: 100%;
    left: -6px;
    width: var(--board-width, 100vw);
    height: 7px;
    background: linear-gradient(var(--board) 5px, var(--board-edge) 0);
    pointer-events: none;
  }
}

.title {
  display: -webkit-box;
  margin-top: 14px;
  overflow: hidden;
  font: 500 0.875rem / 1.3 var(--serif);
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.mark {
  justify-self: start;
  margin-top: 4px;
  padding: 1px 4px;
  border: 1px solid var(--accent);
  border-radius: 3px;
  color: var(--accent);
  font-size: 0.6875rem;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.doubt {
  border: 1px dashed var(--ink-soft);
  color: var(--ink-soft);
}
