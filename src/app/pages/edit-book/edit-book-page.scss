ion-content {
  container-type: inline-size;
}

form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px 48px;
}

section {
  margin-top: 8px;
}

.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(7rem, 100%), 1fr));
  gap: 16px 12px;
}

footer {
  display: grid;
  grid-template-columns: minmax(0, 24rem);
  justify-content: center;
  padding: 6px var(--gutter-right) calc(var(--ion-safe-area-bottom, 0px) + 6px) var(--gutter-left);
  border-top: 1px solid var(--rule);
  background: var(--paper);

  ion-button {
    font-size: min(1rem, 19px);
  }
}

@container (min-width: 46rem) {
  form {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    max-width: 62rem;
    padding-inline: max(32px, var(--gutter-left)) max(32px, var(--gutter-right));
  }

  .second > :first-child {
    margin: 0;
    padding: 0;
    border: 0;
  }
}
