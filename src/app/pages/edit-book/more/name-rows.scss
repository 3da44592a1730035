.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
}

.name {
  flex: 999 1 11rem;
  min-width: 0;
}

.detail {
  display: grid;
  flex: 1 1 8.5rem;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: start;

  &.chosen {
    flex-basis: 12.5rem;
  }

  // Beside the control, beneath its label.
  button {
    height: max(48px, 1.4rem + 22px);
    margin-top: calc(1rem + 6px);
  }
}

ion-button {
  justify-self: start;
}
