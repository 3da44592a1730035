.sheet {
  max-width: 56rem;
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(max(8.25rem, 17%), 100%), 1fr));
  column-gap: 18px;
  // Room for a focus ring, and for the board to pass the covers.
  margin-inline: -6px;
  padding-inline: 6px;
  overflow-x: clip;
}

footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 8px 12px;
  max-height: 45%;
  overflow-y: auto;
  padding: 10px var(--gutter-right) calc(var(--ion-safe-area-bottom, 0px) + 10px) var(--gutter-left);
  border-top: 1px solid var(--rule);
  background: var(--paper);

  p,
  label {
    flex: 999 1 18rem;
  }

  ion-button {
    flex: 1 1 auto;
    max-width: 24rem;
  }
}

progress {
  display: block;
  width: 100%;
  margin-top: 4px;
}

a {
  padding-block: 12px;
  color: var(--accent);
}
