:host {
  display: contents;
}

h2 {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.number {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 4px 12px;
  color: var(--ink-soft);
  font: 1.25rem var(--serif);

  .control {
    width: 5em;
    font: 600 1.75rem var(--serif);
    text-align: center;
  }
}

::selection {
  background: var(--wash);
  color: var(--ink);
}

// They appear under the finger that has just tapped Save.
.following {
  animation: untouchable 0.5s;
}
