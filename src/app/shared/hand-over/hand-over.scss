:host {
  display: contents;
}

fieldset {
  position: relative;

  label {
    cursor: pointer;

    &:active {
      background: var(--wash);
    }
  }
}

input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--accent);
}

.forms {
  border-top: 1px solid var(--rule);
}

.choice {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  column-gap: 12px;
  padding-block: 10px;
  border-bottom: 1px solid var(--rule);
  overflow-wrap: anywhere;

  input {
    grid-row: span 2;
  }

  strong {
    font: 600 1.0625rem / 1.35 var(--serif);
  }
}

.parts {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;

  label {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 44px;
    overflow-wrap: anywhere;
  }
}

footer {
  --gap: 10px;
}

progress {
  display: block;
  width: 100%;
  margin-top: 6px;
}
