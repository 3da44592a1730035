@use '../quiet';

figure {
  margin: 0;
  padding-left: 14px;
  border-left: 4px double var(--accent);
}

blockquote {
  margin: 0;
}

figcaption {
  display: flex;
  align-items: center;
  margin-block: -2px -8px;

  span {
    flex: 1;
  }
}

.page {
  width: 7em;
}

.delete {
  margin-left: auto;
}
