@use './slip';

:host {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

.slip {
  @include slip.card;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  padding: 12px 14px 14px;

  p,
  ion-button {
    overflow-wrap: anywhere;
  }

  .actions {
    margin-top: 8px;
  }
}
