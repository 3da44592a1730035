:host {
  display: block;
  container-type: inline-size;
}

summary {
  padding: 12px 0;
  color: var(--accent);
  overflow-wrap: anywhere;
  cursor: pointer;

  .label {
    display: inline;
    margin-inline: 4px 8px;
  }
}

// Side by side, they leave the room to the rows. A grid cannot reach into a `details`.
@container (min-width: 17.5rem) {
  app-text-field {
    float: left;
    width: 54%;
  }

  summary {
    box-sizing: border-box;
    min-height: calc(1.225rem + 54px);
    margin-left: calc(54% + 10px);
    padding: calc(1.225rem + 18px) 0 12px;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  app-collection-picker {
    clear: both;
    padding-block: 12px;
  }
}
