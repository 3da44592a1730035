// Dresses Ionic's components in the theme.

:root {
  --ion-background-color: var(--paper);
  --ion-text-color: var(--ink);
  --ion-border-color: var(--rule);
  --ion-toolbar-background: var(--paper);
  --ion-overlay-background-color: var(--leaf);
  --ion-color-primary: var(--accent);
  --ion-color-primary-shade: color-mix(in srgb, var(--accent) 85%, var(--ink));
  --ion-color-primary-tint: color-mix(in srgb, var(--accent) 85%, var(--ink));
  --ion-color-primary-contrast: var(--on-accent);
  --ion-color-danger: var(--danger);
}

ion-header {
  border-bottom: 1px solid var(--rule);
  background: var(--paper);
}

ion-toolbar {
  --min-height: 56px;
  --padding-top: 0;
  --padding-bottom: 0;
}

ion-button {
  --border-radius: var(--radius);
  --box-shadow: none;
  max-width: 100%;
  min-height: 44px;
  margin: 0;
  font-size: 1rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
  white-space: normal;
  overflow-wrap: anywhere;

  &.button-outline {
    --border-width: 1px;
  }

  &.button {
    --padding-top: 8px;
    --padding-bottom: 8px;
  }
}

ion-alert.ios,
ion-alert.md {
  --background: var(--leaf);
  --max-width: min(92vw, 22rem);
  --max-height: 94%;

  .alert-wrapper {
    max-height: var(--max-height);
    overflow-y: auto;
    outline: none;
  }

  .alert-head .alert-title {
    font-family: var(--serif);
    overflow-wrap: anywhere;
  }

  .alert-wrapper .alert-message {
    min-height: 4em;
    max-height: none;
    color: var(--ink);
    white-space: pre-line;
    overflow-wrap: anywhere;
  }

  .alert-button-group .alert-button {
    height: auto;
    min-height: 44px;
    text-transform: none;
  }
}

ion-action-sheet.ios,
ion-action-sheet.md {
  --background: var(--leaf);
  --button-color: var(--ink);
  --color: var(--ink);

  .action-sheet-group .action-sheet-title {
    font: 600 1.125rem var(--serif);
    overflow-wrap: anywhere;
  }

  .action-sheet-group .action-sheet-destructive {
    color: var(--danger);
  }
}

// A notice that asks for nothing, so taps go through it.
ion-toast {
  --background: var(--leaf);
  --color: var(--ink);
  --border-color: var(--accent);
  --border-style: double;
  --border-width: 4px;
  --border-radius: 3px;
  --max-width: 24rem;
  font-family: var(--serif);

  &::part(container) {
    pointer-events: none;
  }
}

// The title bar keeps its height, so its text grows only so far.
ion-button.bar-action {
  flex: none;
  font-size: min(1rem, 19px);
}
