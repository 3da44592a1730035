// Room for the banner with Undo.
.sheet {
  padding-bottom: calc(var(--ion-safe-area-bottom, 0px) + 120px);
}

progress {
  width: 100%;
}

ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

// A catalogue card for each pair.
li {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  gap: 12px 20px;
  padding: 14px;
  border: 1px solid var(--rule);
  border-top: 4px double var(--accent);
  border-radius: 3px;
  background: var(--leaf);
}

.verdict {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  align-items: center;
  gap: 8px 16px;
  padding-top: 12px;
  border-top: 1px solid var(--rule);

  p {
    flex: 1 1 6rem;
  }
}
