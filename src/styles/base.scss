body {
  background: var(--paper);
  color: var(--ink);
  line-height: 1.4;
}

h1,
h2,
h3 {
  margin: 0;
  font-family: var(--serif);
  font-weight: 600;
  overflow-wrap: anywhere;
}

h2 {
  font-size: 1.1875rem;
}

p {
  margin: 0;
}

// With :root, this outweighs Ionic's reset of the outline.
:root :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

:root [tabindex='-1']:focus {
  outline: none;
}

// Shows only when the start is slow.
.starting {
  position: absolute;
  inset: 0;
  margin: auto;
  animation: hidden 1.5s step-end;
}

@keyframes hidden {
  from {
    opacity: 0;
  }
}

.sheet {
  max-width: 44rem;
  margin: 0 auto;
  padding: 20px var(--gutter-right) calc(var(--ion-safe-area-bottom, 0px) + 32px) var(--gutter-left);
  overflow-wrap: break-word;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--gap, 16px);

  > * {
    --gap: 16px;
  }
}

// Holds a screen's main action beneath what scrolls.
.foot {
  display: grid;
  grid-template-columns: minmax(0, 42rem);
  justify-content: center;
  gap: 10px;
  padding: 10px var(--gutter-right) calc(var(--ion-safe-area-bottom, 0px) + 10px) var(--gutter-left);
  border-top: 1px solid var(--rule);
  background: var(--paper);

  > * {
    font-size: min(1rem, 22px);
  }
}

.ruled {
  padding-top: 20px;
  border-top: 1px solid var(--rule);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;

  &.wide > * {
    flex: 1 1 auto;
  }
}

.hint {
  color: var(--ink-soft);
  font-size: 0.875rem;
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 500;
}

.callout {
  padding: 12px 14px;
  border-left: 3px solid currentColor;
  background: var(--leaf);
  font-size: 1rem;
  overflow-wrap: anywhere;
}

.busy {
  display: flex;
  align-items: center;
  gap: 10px;
  color: var(--ink-soft);

  ion-spinner {
    flex: none;
  }
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@keyframes untouchable {
  from,
  to {
    pointer-events: none;
  }
}
