// The track of the handle's middle. It ends above the add button.
:host {
  position: absolute;
  inset: 32px var(--ion-safe-area-right, 0px) calc(var(--ion-safe-area-bottom, 0px) + 112px) auto;
  width: 44px;
  container-type: size;
  pointer-events: none;
}

.handle {
  position: absolute;
  top: -26px;
  width: 44px;
  height: 52px;
  opacity: 0;
  cursor: grab;
  touch-action: none;
  // Moving it must not repaint the list beneath.
  will-change: translate;

  &::before {
    content: '';
    position: absolute;
    inset: 2px 0 2px auto;
    width: 22px;
    border-radius: var(--radius) 0 0 var(--radius);
    background: repeating-linear-gradient(var(--on-accent) 0 1.5px, #0000 0 5px) center / 10px 12px
      no-repeat var(--accent);
  }
}

.shown,
.held,
.handle:focus-visible {
  opacity: 1;
  pointer-events: auto;
}

.held,
.handle:focus-visible {
  &::after {
    content: attr(data-label);
    position: absolute;
    top: 0;
    right: 60px;
    padding: 6px 16px;
    border: 4px double var(--accent);
    border-radius: 3px;
    background: var(--leaf);
    font: 600 24px / 32px var(--serif);
    white-space: nowrap;
  }
}
