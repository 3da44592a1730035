:host {
  display: flex;
  flex-direction: column;
  gap: 4px;
}

.count {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 8px;
  min-height: 44px;

  h2 {
    margin-inline-end: auto;
  }

  ion-button {
    --padding-start: 4px;
    --padding-end: 4px;
    font-size: 0.9375rem;
  }
}

.backlog {
  margin-bottom: 8px;
}

.actions > * {
  scroll-margin-bottom: 6rem;
}

.foot {
  position: sticky;
  bottom: 0;
  z-index: 2;
  grid-template-columns: minmax(0, 1fr);
  margin: 8px -8px 0;
  padding-inline: 8px;
}
