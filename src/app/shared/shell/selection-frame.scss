:host {
  display: block;
  max-height: 45%;
  overflow-y: auto;
  padding: 6px var(--gutter-right) calc(var(--ion-safe-area-bottom, 0px) + 8px) var(--gutter-left);
  border-top: 3px double var(--accent);
  background: var(--wash);
}

.state,
fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  max-width: 44rem;
  margin-inline: auto;
}

.state {
  margin-bottom: 6px;

  > :first-child {
    margin-left: -10px;
  }
}

p {
  flex: 1;
  font: 600 1rem / 1.2 var(--serif);
}

.chip {
  padding-inline: 10px;
  font-size: 0.875rem;
}

fieldset .chip {
  flex: 1 1 auto;
  padding-inline: 2px;
}

.delete {
  color: var(--danger);
}

.chip:disabled,
.chip[aria-disabled] {
  opacity: 0.5;
}
