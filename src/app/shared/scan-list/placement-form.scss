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
    align-content: center;
    padding: calc(1.225rem + 6px) 0 0;
    white-space: nowrap;

    .label {
      margin-inline: 0;
    }
  }

  .names {
    display: block;
    overflow: hidden;
    font-size: 0.875rem;
    text-overflow: ellipsis;
  }

  app-collection-picker {
    clear: both;
    padding-block: 12px;
  }
}
