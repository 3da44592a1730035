.sheet {
  max-width: 56rem;
  padding-top: 4px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  gap: 28px 40px;
  margin-block: 8px 12px;

  > * {
    --gap: 28px;
  }
}

// Stands in for what is drawn later, so that a return can scroll as far as the reader had.
.room {
  height: 100vh;
  overflow-anchor: none;
}
