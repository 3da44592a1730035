.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 14px 12px;
  border: 4px double var(--accent);
  border-radius: 3px;
  background: var(--leaf);
  text-align: center;
}

h2 {
  padding-bottom: 10px;
  border-bottom: 1px solid var(--rule);
  font-size: 1.375rem;
}

.counts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  color: var(--ink-soft);
  font-size: 0.875rem;

  span {
    flex: 1 1 5.5rem;
  }

  strong {
    display: block;
    font: 600 1.625rem / 1.2 var(--serif);
  }
}

.tally {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 2px 16px;
  padding-top: 10px;
  border-top: 1px solid var(--rule);
  font: 500 0.9375rem / 1.4 var(--serif);
}

.fresh {
  color: var(--accent);
}

ul {
  display: flex;
  flex-wrap: wrap;
  row-gap: 16px;
  margin: 4px 0 0;
  padding: 0;
  list-style: none;
}

li {
  flex: 1 1 5.5rem;
  min-width: 0;
  text-align: center;

  > p {
    padding-inline: 5px;
  }
}

.board {
  margin-bottom: 2px;
  padding: 0 12px 13px;
  background: linear-gradient(var(--board) 5px, var(--board-edge) 5px 7px, #0002 7px, #0000)
    bottom / 100% 13px no-repeat;
}

app-book-cover {
  max-width: 104px;
  margin-inline: auto;
}

.title,
li .hint {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.title {
  font: 500 0.875rem / 1.3 var(--serif);
}

li .hint,
.having {
  font-size: 0.75rem;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 2px 6px;
  margin-top: 4px;
}

.having {
  color: var(--accent);
}
