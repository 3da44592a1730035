// Native form controls, which bring the platform's keyboards and pickers with them.

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.label {
  display: block;
  margin-bottom: 6px;
  padding: 0;
  color: var(--ink-soft);
  font-size: 0.875rem;
  font-weight: 600;
}

.control {
  display: block;
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 10px 12px;
  border: 1px solid var(--outline);
  border-radius: var(--radius);
  background-color: var(--leaf);
  color: var(--ink);
  // iOS zooms the page for a field with smaller type.
  font-size: max(1rem, 16px);
  line-height: 1.4;
  appearance: none;
  scroll-margin-block: 48px;

  &::placeholder {
    color: var(--ink-soft);
    opacity: 1;
  }

  :root &:focus-visible {
    outline-offset: -2px;
  }

  &[aria-invalid='true'] {
    border-color: var(--danger);
  }
}

textarea.control {
  min-height: 7rem;
  max-height: 24rem;
  field-sizing: content;
  resize: vertical;
}

select.control {
  padding-right: 36px;
  background-image:
    linear-gradient(45deg, transparent 50%, var(--ink-soft) 50%),
    linear-gradient(135deg, var(--ink-soft) 50%, transparent 50%);
  background-position:
    right 20px center,
    right 14px center;
  background-size: 6px 6px;
  background-repeat: no-repeat;
  text-overflow: ellipsis;
}

// A field with a button beside it.
.with-button {
  display: flex;
  gap: 8px;

  &.wrapping {
    flex-wrap: wrap;

    > .control {
      flex: 999 1 11rem;
      width: auto;
    }

    > ion-button {
      flex: 1 1 auto;
    }
  }
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.chip {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 44px;
  max-width: 100%;
  min-height: 44px;
  padding: 4px 14px;
  border: 1px solid var(--rule);
  border-radius: var(--radius);
  background: var(--leaf);
  color: var(--ink);
  font-size: 0.9375rem;
  line-height: 1.25;
  overflow-wrap: anywhere;
  cursor: pointer;

  &:active {
    background: var(--wash);
  }

  &[aria-pressed='true'],
  &:has(:checked) {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--on-accent);
  }
}

.overlay-host {
  position: relative;
}

// A real input that lies, invisible, over the thing that stands for it.
.overlay-input {
  position: absolute;
  inset: 0;
  z-index: 1;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.chip:has(> :focus-visible),
.overlay-host:has(> :focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

progress {
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  accent-color: var(--accent);

  // One without a value keeps the system's moving bar.
  &[value] {
    background: var(--rule);
    appearance: none;

    &::-webkit-progress-bar {
      background: none;
    }

    &::-webkit-progress-value {
      background: var(--accent);
    }

    &::-moz-progress-bar {
      background: var(--accent);
    }
  }
}

app-icon {
  display: block;
  flex: none;
  width: 1em;
  height: 1em;
  fill: currentColor;
  stroke: currentColor;

  svg {
    display: block;
  }

  &[slot='start'] {
    margin-inline: -0.3em 0.3em;
    font-size: 1.35em;
  }

  .ionicon-fill-none {
    fill: none;
  }

  .ionicon-stroke-width {
    stroke-width: 32px;
  }
}
