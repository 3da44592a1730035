ion-content {
  container-type: inline-size;
}

.sheet {
  max-width: 28rem;

  @media (max-height: 44em) {
    --gap: 8px;
    padding-top: 12px;
  }
}

.terms {
  --gap: 12px;

  > .hint {
    text-align: center;
  }
}

.price {
  display: grid;
  justify-items: center;
  text-align: center;

  > :first-child {
    display: grid;
    align-items: center;
    min-height: 2.25rem;
  }

  strong {
    font: 600 1.75rem / 1.2 var(--serif);
  }
}

.actions > * {
  flex: 1 1 8rem;
  font-size: min(1rem, 26px);
}

@container (min-width: 46rem) {
  .sheet {
    grid-template-columns: minmax(0, 6fr) minmax(0, 5fr);
    gap: 48px;
    max-width: 54rem;
    padding-top: 48px;
    padding-inline: max(32px, var(--gutter-left)) max(32px, var(--gutter-right));
  }

  .terms {
    padding-top: 6rem;
  }
}
