.screens {
  position: relative;
  flex: 1;
}

ion-split-pane {
  --side-min-width: 240px;
  --side-max-width: 240px;
  --border: 1px solid var(--rule);
}

ion-menu {
  --background: var(--wash);
}

.menu {
  height: 100%;
  overflow-y: auto;
  padding: calc(var(--ion-safe-area-top, 0px) + 12px) 12px 12px
    calc(var(--ion-safe-area-left, 0px) + 12px);
  background: var(--wash);
  overflow-wrap: anywhere;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 4px 0 24px 8px;
  font: 600 min(1.125rem, 22px) / 1.2 var(--serif);

  img {
    width: 36px;
    border-radius: var(--radius);
  }

  p {
    flex: 1;
  }

  .fold {
    display: none;
  }

  // On an upright tablet, the button needs the icon's room.
  @media (orientation: portrait) and (min-width: 768px) {
    .fold {
      display: grid;
    }

    img {
      display: none;
    }
  }
}

.preparing {
  position: absolute;
  inset: 0;
  z-index: 10;
  display: grid;
  place-content: center;
  gap: 16px;
  padding: 24px;
  background: var(--paper);
  font: 600 1.1875rem var(--serif);
  text-align: center;

  progress {
    width: 100%;
  }
}

.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: 8px 16px;
  max-height: 50%;
  overflow-y: auto;
  padding: 12px var(--gutter-right) calc(var(--ion-safe-area-bottom, 0px) + 12px) var(--gutter-left);
  background: var(--ink);
  color: var(--paper);

  p {
    flex: 1 1 14rem;
    margin: 0;
  }

  // A message with Undo is short, and leaves room for both buttons.
  &:has(button + button) {
    column-gap: 8px;

    p {
      flex-basis: 4.5rem;
    }

    button {
      padding-inline: 16px;
    }
  }

  button {
    min-height: 44px;
    padding: 0 20px;
    border-radius: var(--radius);
    background: var(--paper);
    color: var(--ink);
    font-weight: 600;
  }
}
