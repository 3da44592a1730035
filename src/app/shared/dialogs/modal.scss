:host {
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
:host,
:host::backdrop {
  animation: untouchable 0.5s;
}

.card {
  position: relative;
  padding: 44px 20px 20px;
}

button {
  position: absolute;
  top: 0;
  right: 6px;
}
