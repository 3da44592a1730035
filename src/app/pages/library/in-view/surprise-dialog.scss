h2 {
  margin-top: -28px;
  padding-right: 32px;
}

.board {
  margin-inline: -20px;
  padding-bottom: 13px;
  background: linear-gradient(var(--board) 5px, var(--board-edge) 5px 7px, #0002 7px, #0000)
    bottom / 100% 13px no-repeat;
}

app-book-cover {
  width: min(140px, 18vh);
  margin-inline: auto;
}

// As high for every book, so that the buttons stay under the thumb.
.about {
  height: 6.6rem;
  text-align: center;

  > * {
    overflow: hidden;
    text-overflow: ellipsis;
  }
}

h3 {
  display: -webkit-box;
  margin: 0;
  font: 600 1.125rem / 1.3 var(--serif);
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

p {
  white-space: nowrap;
}

.facts {
  display: flex;
  align-items: baseline;
  justify-content: center;
  gap: 10px;
  margin-top: 8px;
}

.where {
  overflow: hidden;
  color: var(--accent);
  text-overflow: ellipsis;

  &:empty {
    display: none;
  }
}
