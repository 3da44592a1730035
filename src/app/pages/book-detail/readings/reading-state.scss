@use '../quiet';

:host {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

.bookmark {
  display: grid;
  gap: 8px;
  margin-top: 12px;

  p {
    font: 600 1.0625rem / 1.3 var(--serif);
  }
}

progress {
  width: 100%;
  margin-bottom: 4px;
}

.stopped progress {
  --accent: var(--outline);
}

.choices {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
}

.dates {
  display: flex;
  flex-wrap: wrap;
  align-content: center;
  justify-self: start;
  column-gap: 16px;
  min-height: 44px;
  margin-bottom: -12px;
  padding: 0;
  background: none;
  line-height: 1.4;
  text-align: start;
  text-decoration: underline dotted 1px;
  text-underline-offset: 0.25em;

  &:active {
    opacity: 0.7;
  }
}
