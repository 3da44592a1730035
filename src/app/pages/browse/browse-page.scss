.kinds {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding-block: 0 8px;
}

.chip {
  flex: 1 1 28%;
  min-width: max-content;
  padding-inline: 8px;
  font-size: min(0.9375rem, 17px);
}

select {
  flex: 0 1 auto;
  width: auto;
  max-width: 48%;
  min-height: 44px;
  padding-block: 4px;
}

.names {
  padding-top: 0;
}

// One row, on a tablet and on a phone that is turned.
@media (min-width: 560px) {
  .chip {
    flex-basis: auto;
  }
}
