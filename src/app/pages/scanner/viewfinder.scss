:host {
  display: block;
}

.camera,
.fault {
  overflow: hidden;
  border: 1px solid var(--rule);
  border-radius: var(--radius);
  background: var(--leaf);
}

.picture {
  position: relative;
  height: var(--picture-height);
  overflow: hidden;
  background: var(--cloth-8);
}

video {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

// Gilt corners, like those on a binding.
.frame {
  position: absolute;
  inset: 0;
  width: min(100% - 124px, 340px);
  height: min(70%, 190px);
  margin: auto;
  box-shadow: 0 0 0 100vmax #1d181366;

  &::before {
    content: '';
    position: absolute;
    inset: -5px;
    border: 5px double var(--gilt);
    mask: conic-gradient(at 32px 32px, #0000 75%, #000 0) 0 0 / calc(100% - 32px) calc(100% - 32px);
  }
}

.picture button {
  position: absolute;
  bottom: 6px;
  background: var(--leaf);

  &.lens {
    left: 6px;
  }

  &.torch {
    right: 6px;
  }

  &[aria-pressed='true'] {
    background: var(--accent);
    color: var(--on-accent);
  }
}

// Two lines high, so that the list beneath stays still as the text changes.
.caption {
  display: grid;
  place-items: center;
  min-height: calc(2.6em + 12px);
  padding: 6px 12px;
  font: 500 min(0.9375rem, 22px) / 1.3 var(--serif);
  text-align: center;
  overflow-wrap: anywhere;
}

.fault {
  padding: 28px 20px 20px;

  > p {
    text-align: center;
  }

  svg {
    justify-self: center;
    width: 96px;
    fill: none;
    stroke-width: 2;
  }

  .actions > * {
    font-size: min(1rem, 26px);
  }
}
