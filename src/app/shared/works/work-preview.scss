:host {
  display: contents;
}

.settling {
  animation: untouchable 0.5s;
}

// The red line at the head of a catalogue card.
.summary {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px;
  padding-top: 16px;
  border-top: 4px double var(--accent);
}

app-work-cover {
  width: 120px;
}

.facts {
  display: grid;
  flex: 1 1 8rem;
  gap: 4px;
  overflow-wrap: anywhere;
}

.subtitle {
  font-family: var(--serif);
}

app-outcome {
  background: var(--paper);
}
