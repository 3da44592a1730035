.sheet {
  --gap: 28px;
}

.intro {
  color: var(--ink-soft);
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;

  ion-button {
    --padding-start: 8px;
    --padding-end: 8px;
    margin-inline: -8px;
  }
}

.changes {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

// Off the shelf, a book is pale.
app-book-cover {
  flex: none;
  width: 48px;
  filter: saturate(0.55);
  opacity: 0.85;
}

.more {
  margin-top: 8px;
}

.empty {
  justify-self: center;
}
