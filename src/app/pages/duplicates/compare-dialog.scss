// Two columns need more room than other dialogs.
:host dialog[open] {
  width: min(100vw - 16px, 40rem);
}

.covers {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin-bottom: -6px;
}

app-book-cover {
  width: 64px;
}
