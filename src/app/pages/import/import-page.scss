.sheet {
  --gap: 20px;
}

.file {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;

  p {
    flex: 1 1 8rem;
    overflow-wrap: anywhere;
  }
}

app-empty-state {
  padding: 20px 0 8px;
}

.sources {
  display: grid;
  grid-template-columns: minmax(0, 26rem);
  justify-content: center;
  gap: 10px;
  text-align: center;
}

.apps {
  font: 500 1rem / 1.6 var(--serif);
  overflow-wrap: anywhere;
  text-wrap: balance;
}
