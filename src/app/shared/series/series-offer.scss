:host {
  display: contents;
}

div.callout {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  border-color: var(--accent);

  p {
    flex: 1 1 10rem;
  }
}

ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

li {
  display: grid;
  padding-block: 8px;
  border-top: 1px solid var(--rule);
  overflow-wrap: anywhere;
}

.title {
  font: 500 1rem / 1.3 var(--serif);
}
