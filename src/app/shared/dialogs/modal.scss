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

.end:empty {
  display: none;
}

:host([open]:has(footer)) {
  display: flex;
  flex-direction: column;

  // On a phone on its side, the buttons then share one row.
  @media (max-height: 480px) {
    width: min(100vw - 24px, 36rem);
  }

  .card {
    min-height: 88px;
    overflow-y: auto;
  }
}

.end {
  flex: none;
  padding: 12px 20px;
  border-top: 1px solid var(--rule);
}

button {
  position: absolute;
  top: 0;
  right: 6px;
}
