:host {
  display: contents;
}

dialog {
  width: min(100vw - 24px, 28rem);
  max-width: none;
  max-height: calc(
    100% - 24px - 2 * max(var(--ion-safe-area-top, 0px), var(--ion-safe-area-bottom, 0px))
  );
  padding: 0;
  border: 1px solid var(--rule);
  border-radius: var(--radius);
  background: var(--leaf);
  color: var(--ink);

  &::backdrop {
    background: #0008;
  }
}

// A modal dialog lies above the app's guard against second taps, so it needs its own.
dialog,
dialog::backdrop,
.settling {
  animation: untouchable 0.5s;
}

@keyframes untouchable {
  from,
  to {
    pointer-events: none;
  }
}

.card {
  position: relative;
  padding: 44px 20px 20px;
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

button {
  position: absolute;
  top: 0;
  right: 6px;
}
